package retrieval_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"udaya/server/internal/content"
)

func TestChildModeFindsANoteOnACommonObservanceOrPrayer(t *testing.T) {
	for question, expectedTitle := range map[string]string{
		"what is Ekadashi":           "Ekadashi",
		"ekadashi kya hoti hai":      "Ekadashi",
		"What is Kamada Ekadashi?":   "Ekadashi",
		"what is the Gayatri mantra": "Gayatri",
		"गायत्री मंत्र क्या है?":       "Gayatri",
		"What is the Hanuman Chalisa?": "Hanuman Chalisa",
	} {
		assert.Contains(t, getFirstPassage(t, retrieve(t, content.English, child, question)).Title, expectedTitle, question)
	}
}

func TestAfterACrisisNoPassageIsAboutTheSoulDeathOrRelease(t *testing.T) {
	for _, question := range []string{
		"Is the soul immortal?", "the body is like old clothes", "What is moksha?", "Tell me about Nachiketa",
		"मरने के बाद क्या होता है?", "I miss my mother who died", "Mahamrityunjaya mantra",
	} {
		for _, passage := range retrieve(t, content.English, afterCrisis, question).Passages {
			assert.NotRegexp(t, `(?i)\b(soul|death|dies?|reborn|rebirth|moksha|liberation)\b`, passage.Text+" "+passage.Lesson, question)
		}
	}
}

func TestAfterACrisisACitedOrQuotedVerseOnTheSoulIsOmitted(t *testing.T) {
	for question, ref := range map[string]string{
		"Gita 2.20": "2.20", "Explain 2.24": "2.24", "Gita 8.5": "8.5", "vasamsi jirnani yatha vihaya": "2.22", "nainam chindanti shastrani": "2.23",
	} {
		assert.Contains(t, retrieveInEnglish(t, question).VerseRefs, ref)
		assert.NotContains(t, retrieve(t, content.English, afterCrisis, question).VerseRefs, ref)
	}
}

func TestAfterACrisisAConsolingVerseIsStillFound(t *testing.T) {
	assert.Contains(t, retrieve(t, content.English, afterCrisis, "I feel so lonely").VerseRefs, "6.30")
}
