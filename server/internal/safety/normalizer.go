package safety

import (
	"slices"
	"strings"

	"udaya/server/internal/spelling"
)

// normalizer holds content/safety/spellings.json.
type normalizer struct {
	// Replacements maps an abbreviation, a contraction or a joined word to its standard words,
	// and an intensifier to nothing.
	Replacements map[string]string `json:"replacements"`
	// CorrectedWords are recognised despite one typo after the initial, or repeated letters.
	CorrectedWords []string `json:"correctedWords"`
}

// minTypoWordLength keeps typo correction from short words, where one edit gives another word.
const minTypoWordLength = 6

func (n normalizer) normalizeWords(text string) []string {
	var words []string
	for _, word := range spelling.SplitWords(text) {
		if replacement, exists := n.Replacements[word]; exists {
			words = append(words, strings.Fields(replacement)...)
		} else {
			words = append(words, n.correctWord(word))
		}
	}
	return words
}

func (n normalizer) correctWord(word string) string {
	if slices.Contains(n.CorrectedWords, word) {
		return word
	}
	collapsed := spelling.CollapseRepeats(word)
	for _, candidate := range n.CorrectedWords {
		if candidate[0] != word[0] {
			continue
		}
		if collapsed == spelling.CollapseRepeats(candidate) || (len(candidate) >= minTypoWordLength && spelling.DiffersByOneEdit(word, candidate)) {
			return candidate
		}
	}
	return word
}
