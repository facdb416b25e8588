package retrieval

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"udaya/server/internal/spelling"
)

var (
	wordPattern         = regexp.MustCompile(`(?:twenty|thirty|forty|fifty|sixty|seventy)[ -](?:one|two|three|four|fi|six|seven|eigh|nin|second|third)\pL*|[\pL\pM]+`)
	labelBeforePattern  = regexp.MustCompile(`(?:chapter|ch|adhyaa?ya?|अध्याय|verse|sh?loka?|श्लोक)[ .]*(?:number |no\.? |संख्या )?$`)
	labelAfterPattern   = regexp.MustCompile(`^ (?:chapter|adhyaa?y|अध्याय|verse|sh?lok|श्लोक)`)
	dottedNumberPattern = regexp.MustCompile(`^[.:] ?\d`)
	hindiOrdinalPattern = regexp.MustCompile(`v[aein]$`)
	digitOrdinalPattern = regexp.MustCompile(`(\d)(?:st|nd|rd|th|वां|वाँ|वें)`)
)

// numberNames holds data/numbers.json. In each space-separated list, the word at index i names the number i+1.
type numberNames struct {
	Cardinals   string `json:"cardinals"`
	Ordinals    string `json:"ordinals"`
	Numerals    string `json:"numerals"`
	CardinalsHi string `json:"cardinalsHi"`
	OrdinalsHi  string `json:"ordinalsHi"`
}

// numberReader finds chapter and verse numbers that are written as words or Roman numerals.
type numberReader struct {
	numerals []string
	// The maps give digits, with "th" for an ordinal.
	digitsByWord, digitsByHindiKey map[string]string
}

func newNumberReader(names numberNames) numberReader {
	r := numberReader{numerals: strings.Fields(names.Numerals), digitsByWord: map[string]string{}, digitsByHindiKey: map[string]string{}}
	ordinals, hindiCardinals := strings.Fields(names.Ordinals), strings.Fields(names.CardinalsHi)
	for index, cardinal := range strings.Fields(names.Cardinals) {
		digits := strconv.Itoa(index + 1)
		r.digitsByWord[cardinal] = digits
		r.digitsByWord[ordinals[index]] = digits + "th"
		r.digitsByHindiKey[foldNumberWord(hindiCardinals[index])] = digits
	}
	for index, word := range strings.Fields(names.OrdinalsHi) {
		stem := strings.TrimSuffix(foldNumberWord(word), "a")
		for _, ending := range []string{"a", "e", "i"} {
			r.digitsByHindiKey[stem+ending] = strconv.Itoa(index+1) + "th"
		}
	}
	return r
}

// replaceNumberWords returns text in lower case, with "ninth chapter" as "9th chapter" and "XI.32" as "11.32".
func (r numberReader) replaceNumberWords(text string) string {
	text = strings.ToLower(text)
	var result strings.Builder
	copiedEnd := 0
	for _, match := range wordPattern.FindAllStringIndex(text, -1) {
		const contextSize = 48
		word, before, after := text[match[0]:match[1]], text[max(0, match[0]-contextSize):match[0]], text[match[1]:]
		digits := r.readNumber(word)
		isNumber := digits != "" && word != "no" && (labelAfterPattern.MatchString(after) || labelBeforePattern.MatchString(before))
		if index := slices.Index(r.numerals, word); index >= 0 {
			digits = strconv.Itoa(index + 1)
			// "Verse I like" has no numeral, and the "v" of "v.47" stands for "verse".
			isNumber = (dottedNumberPattern.MatchString(after) && (word != "v" || !strings.ContainsAny(before, "0123456789"))) ||
				(len(word) > 1 && labelBeforePattern.MatchString(before))
		}
		if isNumber {
			result.WriteString(text[copiedEnd:match[0]] + digits)
			copiedEnd = match[1]
		}
	}
	return result.String() + text[copiedEnd:]
}

// readNumber returns the digits that word names, or "".
func (r numberReader) readNumber(word string) string {
	if digits, exists := r.digitsByWord[strings.ReplaceAll(word, " ", "-")]; exists {
		return digits
	}
	key := foldNumberWord(word)
	if digits, exists := r.digitsByHindiKey[key]; exists {
		return digits
	}
	if hindiOrdinalPattern.MatchString(key) {
		if digits, exists := r.digitsByHindiKey[key[:len(key)-2]]; exists {
			return digits + "th"
		}
	}
	return ""
}

func foldNumberWord(word string) string {
	return spelling.FoldHindi(strings.TrimSuffix(strings.Join(spelling.SplitWords(word), ""), spelling.SentenceEnd))
}
