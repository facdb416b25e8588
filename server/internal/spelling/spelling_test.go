package spelling_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"udaya/server/internal/spelling"
)

func foldWord(word string) string {
	return spelling.FoldHindi(spelling.SplitWords(word)[0])
}

func TestSplitWordsMarksSentenceEnds(t *testing.T) {
	assert.Equal(t, []string{"i", "cant", ".", "मन", "शांत", ".", "why", "."}, spelling.SplitWords("I CAN’T... मन, शान्त। Why"))
}

func TestSplitWordsGivesIASTItsPopularSpelling(t *testing.T) {
	assert.Equal(t, []string{"krishna", "gita", "."}, spelling.SplitWords("Kṛṣṇa Gītā"))
}

func TestSplitWordsDropsInvisibleCharacters(t *testing.T) {
	assert.Equal(t, []string{"word", "."}, spelling.SplitWords("wo\u200brd"))
}

func TestSpellingsOfAHindiWordShareAKey(t *testing.T) {
	for _, spellings := range []string{
		"नहीं nahin nahee nhi", "ज़िंदगी जिन्दगी zindagi jindgi", "बताइए बताइये bataiye bataaie", "चाहिए chahiye chaahie",
		"ज्ञान gyan gyaan", "पहले pehle pahle", "हूँ hoon hun hu", "इच्छा iccha ichchha ichha", "गई gayi gai", "जिएँगे jiyenge",
	} {
		words := strings.Fields(spellings)
		for _, word := range words[1:] {
			assert.Equal(t, foldWord(words[0]), foldWord(word), "%s and %s", words[0], word)
		}
	}
}

func TestAnAspirateKeepsHindiWordsApart(t *testing.T) {
	assert.NotEqual(t, foldWord("धन"), foldWord("दान"))
}

func TestSpellingsOfASanskritQuotationShareAKey(t *testing.T) {
	expected := spelling.FoldSanskrit(spelling.SplitWords("कर्मण्येवाधिकारस्ते"))

	assert.Equal(t, expected, spelling.FoldSanskrit(spelling.SplitWords("karmanye waadhikaraste")))
}

func TestDiffersByOneEdit(t *testing.T) {
	for word, expected := range map[string]bool{
		"angr": true, "angers": true, "angar": true, "angre": true, "anger": false, "agnre": false, "ang": false,
	} {
		assert.Equal(t, expected, spelling.DiffersByOneEdit("anger", word), word)
	}
}
