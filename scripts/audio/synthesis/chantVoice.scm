;; The Hindi diphone voice, adapted to sing.
;;
;; UniSyn stretches a phone evenly, so a held vowel would also slow its transitions to the
;; neighbouring consonants and blur them. This voice holds only the middle of the vowel.

(voice_hindi_NSK_diphone)

;; The share of a recorded vowel that each of its two transitions takes.
(defvar transition_share 0.35)

(define (insert_boundary segment end source_end)
  (let ((part (item.insert segment (list (item.name segment)) 'before)))
    (item.set_feat part "end" end)
    (item.set_feat part "source_end" source_end)))

(define (split_held_vowel segment)
  "Splits a vowel that is longer than its recording into onset, middle and release."
  (let ((start (item.feat segment "p.end"))
        (end (item.feat segment "end"))
        (source_start (item.feat segment "p.source_end"))
        (source_end (item.feat segment "source_end")))
    (let ((transition (* transition_share (- source_end source_start))))
      (if (and (string-equal (item.feat segment "ph_vc") "+")
               (> (- end start) (- source_end source_start)))
          (begin
            (insert_boundary segment (+ start transition) (+ source_start transition))
            ;; The last vowel of a line keeps a stretched release, so that it fades slowly.
            (if (not (string-equal (item.feat segment "n.name") "pau"))
                (insert_boundary segment (- end transition) (- source_end transition))))))))

(defSynthType Chant
  (us_get_diphones utt)
  (us_unit_concat utt)
  (targets_to_f0 utt)
  (us_f0_to_pitchmarks utt 'f0 'TargetCoef
                       (+ (item.feat (utt.relation.last utt 'Segment) "end") 0.02))
  (mapcar split_held_vowel (utt.relation.items utt 'Segment))
  (us_mapping utt 'segment_single)
  (us_generate_wave utt 'lpc 'analysis_period)
  utt)

(Param.set "unisyn.window_name" "hanning")
(Param.set "unisyn.window_factor" 1.0)
(Parameter.set 'Synth_Method 'Chant)
