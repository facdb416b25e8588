;; The English voice, with the words that its lexicon lacks or pronounces in another sense.
;; An entry is (word part-of-speech (((phones) stress) ...)).

(voice_cmu_us_slt_arctic_hts)

(mapcar
 lex.add.entry
 '(("arjuna" nil (((aa r) 1) ((jh uh) 0) ((n ax) 0)))
   ("bow" nil (((b ow) 1)))
   ("changeless" nil (((ch ey n jh) 1) ((l ax s) 0)))
   ("dhritarashtra" nil (((d r ih) 1) ((t ax) 0) ((r aa sh) 1) ((t r ax) 0)))
   ("gandiva" nil (((g aa n) 1) ((d iy) 1) ((v ax) 0)))
   ("kurukshetra" nil (((k uh) 1) ((r uh k) 0) ((sh ey) 1) ((t r ax) 0)))
   ("practise" nil (((p r ae k) 1) ((t ih s) 0)))
   ("practising" nil (((p r ae k) 1) ((t ih) 0) ((s ih ng) 0)))
   ("sanjaya" nil (((s ah n) 1) ((jh ax) 0) ((y ax) 0)))))
