package retrieval_test

import (
	"os"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
	"udaya/server/internal/retrieval"
)

var contentFiles = os.DirFS("../../../content")

var (
	adult       = retrieval.Audience{}
	child       = retrieval.Audience{IsChild: true}
	afterCrisis = retrieval.Audience{FollowsCrisis: true}
)

var loadIndex = sync.OnceValues(func() (*retrieval.Index, error) { return retrieval.LoadIndex(contentFiles) })

// retrieve takes a conversation whose texts alternate between the user and the assistant.
func retrieve(tb testing.TB, language content.Language, audience retrieval.Audience, texts ...string) retrieval.Result {
	tb.Helper()
	index, err := loadIndex()
	require.NoError(tb, err)
	var messages []assistant.Message
	for position, text := range texts {
		role := []assistant.Role{assistant.RoleUser, assistant.RoleAssistant}[position%2]
		messages = append(messages, assistant.Message{Role: role, Text: text})
	}
	return index.Retrieve(messages, language, audience)
}

func retrieveInEnglish(tb testing.TB, texts ...string) retrieval.Result {
	tb.Helper()
	return retrieve(tb, content.English, adult, texts...)
}

func getFirstPassage(t *testing.T, result retrieval.Result) assistant.Passage {
	t.Helper()
	require.NotEmpty(t, result.Passages)
	return result.Passages[0]
}

func TestAReferenceGivesOnlyTheNamedVersesInOrder(t *testing.T) {
	assert.Equal(t, []string{"4.8", "2.47"}, retrieveInEnglish(t, "Compare Gita 4.8 and 2.47 on anger").VerseRefs)
}

func TestAQuotationRanksFirstInAnyScript(t *testing.T) {
	for _, quotation := range []string{"कर्मण्येवाधिकारस्ते", "karmaṇyevādhikāraste", "Karmanye Vaadhikaraste", "karmanya wadhikaraste"} {
		assert.Equal(t, "2.47", getFirstPassage(t, retrieveInEnglish(t, quotation)).VerseRef, quotation)
	}
}

func TestAVersePassageHasItsMeaningAndLessonInTheReplyLanguage(t *testing.T) {
	verses, err := content.ReadVerses(contentFiles)
	require.NoError(t, err)
	expected := assistant.Passage{
		Title: "गीता 1.1", VerseRef: "1.1", Quotation: verses[0].Sanskrit, Text: verses[0].MeaningHi, Lesson: verses[0].LessonHi,
	}

	assert.Equal(t, expected, getFirstPassage(t, retrieve(t, content.Hindi, adult, "Gita 1.1")))
}

func TestANamedSubjectGivesItsNoteFirst(t *testing.T) {
	for question, expectedTitle := range map[string]string{
		"Why do we celebrate Deepavali?": "Diwali",
		"होली क्यों मनाते हैं?":          "Holi",
		"Who is Krishna?":                           "Krishna",
		"Tell me a story about Krishna":             "Krishna",
		"Who was Karna?":                            "Karna",
		"bajrangbali kaun hain":                     "Hanuman",
		"How is Hanuman Jayanti observed?":          "Hanuman Jayanti",
		"kamada ekadashi ki katha":                  "Kamada Ekadashi",
		"Who is Shailaputri?":                       "Shailaputri",
		"What is chapter 12 about?":                 "Bhakti Yoga",
		"What does the Gayatri mantra mean?":        "Gayatri",
		"meaning of jai hanuman gyan gun sagar":     "Hanuman Chalisa",
		"Why does Ganesha have an elephant’s head?": "Ganesha",
	} {
		assert.Contains(t, getFirstPassage(t, retrieveInEnglish(t, question)).Title, expectedTitle, question)
	}
}

func TestAQuotedLineOfALongHymnIsInItsPassage(t *testing.T) {
	passage := getFirstPassage(t, retrieveInEnglish(t, "What does bhoot pisach nikat nahi aave mean?"))

	assert.Contains(t, passage.Quotation, "निकट")
}

func TestAFestivalQuestionGetsNoVerses(t *testing.T) {
	assert.Empty(t, retrieveInEnglish(t, "Why do we celebrate Diwali?").VerseRefs)
}

func TestAMessageWithoutASubjectGetsNoPassages(t *testing.T) {
	for _, text := range []string{"hello", "thank you", "धन्यवाद", "?!", "🙏", "\u200d", "qwzx"} {
		assert.Empty(t, retrieveInEnglish(t, text).Passages, text)
	}
}

func TestATypoInATopicWordIsCorrected(t *testing.T) {
	assert.Contains(t, retrieveInEnglish(t, "procrastenation").VerseRefs, "18.28")
}

func TestAFollowUpKeepsTheEarlierSubject(t *testing.T) {
	for _, followUp := range []string{"Explain it more simply", "give me an example", "इसे आसान शब्दों में समझाइए", "thoda aur batao"} {
		result := retrieveInEnglish(t, "How do I control anger?", "A reply.", "Tell me more", "A reply.", followUp)

		assert.Contains(t, result.VerseRefs, "2.63", followUp)
	}
}

func TestAFollowUpWithAPronounKeepsTheEarlierNote(t *testing.T) {
	result := retrieveInEnglish(t, "What is Karva Chauth?", "A reply.", "What can I eat on that day?")

	assert.Contains(t, getFirstPassage(t, result).Title, "Chauth")
}

func TestAFollowUpRanksTheVerseOfTheLastReplyFirst(t *testing.T) {
	result := retrieveInEnglish(t, "How do I control anger?", "See Gita 5.23.", "Explain that verse")

	assert.Equal(t, "5.23", getFirstPassage(t, result).VerseRef)
}

func TestANewSubjectReplacesTheEarlierOne(t *testing.T) {
	const question = "How should I meditate?"

	assert.Equal(t, retrieveInEnglish(t, question), retrieveInEnglish(t, "Explain Gita 2.63", "A reply.", question))
}

func TestChildModeGivesTheChildVersion(t *testing.T) {
	deities, err := content.ReadJSON[[]struct{ Name, ChildDescription string }](contentFiles, "deities.json")
	require.NoError(t, err)

	passage := getFirstPassage(t, retrieve(t, content.English, child, "Who is "+deities[0].Name+"?"))

	assert.Equal(t, deities[0].ChildDescription, passage.Text)
}

func TestChildModeOmitsANoteWithoutAChildVersion(t *testing.T) {
	for _, passage := range retrieve(t, content.English, child, "Kamada Ekadashi").Passages {
		assert.NotEqual(t, "Kamada Ekadashi", passage.Title)
	}
}

func TestDistressGetsNoVerseThatReadsHarshlyAlone(t *testing.T) {
	verses, err := content.ReadVerses(contentFiles)
	require.NoError(t, err)
	question := verses[slices.IndexFunc(verses, func(verse content.Verse) bool { return verse.Ref == "2.34" })].MeaningEn

	assert.NotContains(t, retrieveInEnglish(t, "I am so ashamed. "+question).VerseRefs, "2.34")
}

func BenchmarkRetrieve(b *testing.B) {
	for name, question := range map[string]string{
		"short": "I keep losing my temper with my children. What does Krishna advise?",
		"long":  strings.Repeat("mujhe naukri ki bahut chinta hai and I cannot sleep, मन बहुत अशांत रहता है। ", 13),
	} {
		b.Run(name, func(b *testing.B) {
			retrieveInEnglish(b, question)
			for b.Loop() {
				retrieveInEnglish(b, question)
			}
		})
	}
}

func TestAReferenceCanUseWordsOrRomanNumerals(t *testing.T) {
	for question, expectedRef := range map[string]string{
		"chapter six, verse thirty-five":         "6.35",
		"the forty seventh verse of chapter two": "2.47",
		"the 7th verse of the fourth chapter":    "4.7",
		"Gita XVIII.66":                          "18.66",
		"chapter IV verse 8":                     "4.8",
		"ch 2 v.14":                              "2.14",
		"chapter no 3 verse no 8":                "3.8",
		"दूसरे अध्याय का सैंतालीसवाँ श्लोक":       "2.47",
		"अध्याय बारह श्लोक तेरह":                  "12.13",
		"atharahve adhyay ka pehla shlok batao":   "18.1",
		"chauthe adhyay ka saatva shlok kya hai?": "4.7",
	} {
		assert.Equal(t, []string{expectedRef}, retrieveInEnglish(t, question).VerseRefs, question)
	}
}

func TestEachSuggestedChildQuestionGetsAChildNote(t *testing.T) {
	deities, err := content.ReadJSON[[]struct{ ChildQuestions, ChildQuestionsHi []string }](contentFiles, "deities.json")
	require.NoError(t, err)
	for _, deity := range deities {
		for _, question := range slices.Concat(deity.ChildQuestions, deity.ChildQuestionsHi) {
			assert.Empty(t, getFirstPassage(t, retrieve(t, content.English, child, question)).VerseRef, question)
		}
	}
}
