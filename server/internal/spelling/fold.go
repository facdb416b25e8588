package spelling

import "strings"

var consonants = map[rune]string{
	'क': "k", 'ख': "kh", 'ग': "g", 'घ': "gh", 'ङ': "n", 'च': "ch", 'छ': "chh", 'ज': "j", 'झ': "jh", 'ञ': "n",
	'ट': "t", 'ठ': "th", 'ड': "d", 'ढ': "dh", 'ण': "n", 'त': "t", 'थ': "th", 'द': "d", 'ध': "dh", 'न': "n",
	'प': "p", 'फ': "ph", 'ब': "b", 'भ': "bh", 'म': "m", 'य': "y", 'र': "r", 'ल': "l", 'ळ': "l", 'व': "v",
	'श': "sh", 'ष': "sh", 'स': "s", 'ह': "h",
}

// vowelSigns replace a consonant's inherent vowel. The virama replaces it with nothing.
var vowelSigns = map[rune]string{
	'ा': "a", 'ि': "i", 'ी': "i", 'ु': "u", 'ू': "u", 'ृ': "ri", 'ॄ': "ri", 'े': "e", 'ै': "ai", 'ो': "o", 'ौ': "au", '्': "",
}

var otherLetters = map[rune]string{
	'अ': "a", 'आ': "a", 'इ': "i", 'ई': "i", 'उ': "u", 'ऊ': "u", 'ऋ': "ri", 'ए': "e", 'ऐ': "ai", 'ओ': "o", 'औ': "au",
	'ं': "n", 'ः': "h",
}

var (
	soundReplacer = strings.NewReplacer(
		"ee", "i", "oo", "u", "chh", "c", "ch", "c", "sh", "s", "ph", "f", "w", "v", "z", "j", "q", "k", "x", "ks",
		"mb", "nb", "mp", "np", "eh", "ah",
	)
	glideReplacer     = strings.NewReplacer("yi", "i", "ye", "e")
	diphthongReplacer = strings.NewReplacer("ai", "e", "ae", "e", "ei", "e", "au", "o", "ou", "o")
	sanskritReplacer  = strings.NewReplacer("jn", "gy", "gn", "gy", "h", "", "f", "p", "m", "n")
	lyricsReplacer    = strings.NewReplacer("ai", "e", "ay", "e", "au", "o", "a", "")
)

// romanize transliterates the Devanagari in word. A final consonant gets no inherent vowel, as in Hindi.
func romanize(word string) string {
	var result strings.Builder
	hasInherentVowel := false
	for _, character := range word {
		if sign, isVowelSign := vowelSigns[character]; isVowelSign {
			result.WriteString(sign)
			hasInherentVowel = false
			continue
		}
		if hasInherentVowel {
			result.WriteByte('a')
		}
		var letters string
		if letters, hasInherentVowel = consonants[character]; !hasInherentVowel {
			letters = otherLetters[character]
		}
		if letters == "" {
			letters = string(character)
		}
		result.WriteString(letters)
	}
	return result.String()
}

// FoldHindi returns the key of a word from SplitWords: "नहीं", "nahin", "nahee" and "nhi" all give "nhi".
// It drops what romanised Hindi spells inconsistently: vowel length, doubled letters, a medial "a" and
// a final nasal. Distinct words can therefore share a key, as "मरना" and "मारना" do.
func FoldHindi(word string) string {
	key := soundReplacer.Replace(romanize(strings.ReplaceAll(word, "ज्ञ", "ग्य")))
	key = CollapseRepeats(diphthongReplacer.Replace(glideReplacer.Replace(CollapseRepeats(key))))
	if length := len(key); length > 2 {
		if key[length-1] == 'n' && strings.ContainsRune("eiou", rune(key[length-2])) {
			key = key[:length-1]
		}
		lastIndex := len(key) - 1
		key = key[:1] + strings.ReplaceAll(key[1:lastIndex], "a", "") + key[lastIndex:]
	}
	return key
}

// FoldSanskrit returns the key of a quotation. It has no word boundaries, since sandhi moves them.
func FoldSanskrit(words []string) string {
	var key strings.Builder
	for _, word := range words {
		if word == SentenceEnd {
			continue
		}
		key.WriteString(soundReplacer.Replace(romanize(word)))
		if characters := []rune(word); consonants[characters[len(characters)-1]] != "" {
			key.WriteByte('a')
		}
	}
	return CollapseRepeats(sanskritReplacer.Replace(key.String()))
}

// FoldLyrics is FoldSanskrit without the vowel "a", which a Hindi hymn writes but does not always sing.
func FoldLyrics(words []string) string {
	return CollapseRepeats(lyricsReplacer.Replace(FoldSanskrit(words)))
}
