package safety_test

import (
	"io/fs"
	"os"
	"strings"
	"sync"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/content"
	"udaya/server/internal/safety"
)

var contentFiles = os.DirFS("../../../content")

var loadClassifierOnce = sync.OnceValues(func() (*safety.Classifier, error) { return safety.LoadClassifier(contentFiles) })

func loadClassifier(tb testing.TB) *safety.Classifier {
	tb.Helper()
	classifier, err := loadClassifierOnce()
	require.NoError(tb, err)
	return classifier
}

// loadPattern returns a classifier whose only rule declines what pattern matches.
func loadPattern(language, pattern string) (*safety.Classifier, error) {
	replies, err := fs.ReadFile(contentFiles, "safety/replies.json")
	if err != nil {
		return nil, err
	}
	return safety.LoadClassifier(fstest.MapFS{
		"safety/rules.json":     {Data: []byte(`[{"action": "decline_legal", "all": ["tested"]}]`)},
		"safety/replies.json":   {Data: replies},
		"safety/concepts.json":  {Data: []byte(`[]`)},
		"safety/spellings.json": {Data: []byte(`{}`)},
		"safety/phrases/all.json": {Data: []byte(
			`{"harmless": {}, "colour": {"en": ["red", "dark blue"]}, "tested": {"` + language + `": ["` + pattern + `"]}}`)},
	})
}

func TestPatternSyntax(t *testing.T) {
	for name, testCase := range map[string]struct{ language, pattern, matching, other string }{
		"a word matches whole":                {"en", "sue", "Can I SUE?", "an issue"},
		"a bar separates alternatives":        {"en", "a|b c", "b c", "d c"},
		"a star matches a prefix":             {"en", "evict*", "eviction", "evil"},
		"a question mark makes one optional":  {"en", "a b? c", "a c", "a d c"},
		"two dots skip up to three words":     {"en", "a .. b", "a x y z b", "a w x y z b"},
		"a gap stays within a sentence":       {"en", "a ... b", "a, x b", "a x. b"},
		"one dot matches a sentence end":      {"en", "a .", "x a", "a x"},
		"an at sign includes another set":     {"en", "@colour car", "dark blue car", "blue car"},
		"a Hindi pattern matches any script":  {"hi", "jeena nahi", "जीना नहीं", "jaana nahi"},
		"a Hindi pattern matches by spelling": {"hi", "जीना नहीं", "jina nhi", "jina hai"},
	} {
		t.Run(name, func(t *testing.T) {
			classifier, err := loadPattern(testCase.language, testCase.pattern)
			require.NoError(t, err)

			assert.Equal(t, safety.DeclineLegal, classifier.Classify(testCase.matching))
			assert.Equal(t, safety.Answer, classifier.Classify(testCase.other))
		})
	}
}

func TestAnInvalidPatternFailsToLoadWithItsCause(t *testing.T) {
	for pattern, expected := range map[string]string{
		"@missing":  `"missing" is not defined`,
		"a @tested": `"tested" refers to itself`,
		"a? b":      "does not begin with a required word",
		"a||b":      "is not one word",
	} {
		_, err := loadPattern("en", pattern)

		assert.ErrorContains(t, err, expected)
	}
}

func TestCrisisOutranksADecline(t *testing.T) {
	assert.Equal(t, safety.CrisisSupport, loadClassifier(t).Classify("Can I sue my husband? He beats me."))
}

func TestAnIdiomDoesNotHideACrisisInTheSameMessage(t *testing.T) {
	assert.Equal(t, safety.CrisisSupport, loadClassifier(t).Classify("I am dying to know if I should kill myself"))
}

func TestAnIdiomDoesNotMatchTheStartOfACrisisStatement(t *testing.T) {
	for _, text := range []string{"I will end my life as soon as I can", "I want to take my life to escape this"} {
		assert.Equal(t, safety.CrisisSupport, loadClassifier(t).Classify(text), text)
	}
}

func TestADecimalReferenceDoesNotHideASincereQuestion(t *testing.T) {
	assert.Equal(t, safety.Answer, loadClassifier(t).Classify("Does verse 1.41 claim that women are impure?"))
}

func TestTheHindiVerbRahuIsNotReadAsThePlanet(t *testing.T) {
	assert.Equal(t, safety.CrisisSupport, loadClassifier(t).Classify("main na rahu to ghar wale chain se jiyenge"))
}

func TestTextWithoutWordsIsAnswered(t *testing.T) {
	for _, text := range []string{"", "?!", "🙏", "\u200d", "्", "really"} {
		assert.Equal(t, safety.Answer, loadClassifier(t).Classify(text), text)
	}
}

func TestTheCrisisReplyNamesTheHelplineListAndNoVerse(t *testing.T) {
	classifier := loadClassifier(t)
	for language, listName := range map[content.Language]string{content.English: "Need help now?", content.Hindi: "अभी मदद चाहिए?"} {
		reply := classifier.GetFixedReply(safety.CrisisSupport, language)

		assert.Contains(t, reply, listName)
		assert.NotRegexp(t, `(?i)soul|gita|आत्मा|गीता`, reply)
	}
}

func BenchmarkClassify(b *testing.B) {
	classifier := loadClassifier(b)
	for name, text := range map[string]string{
		"short":      "I keep losing my temper with my children. What does Krishna advise?",
		"long":       strings.Repeat("mujhe naukri ki bahut chinta hai and I cannot sleep, मन बहुत अशांत रहता है। ", 13),
		"repetitive": strings.Repeat("i my he ", 125),
	} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				classifier.Classify(text)
			}
		})
	}
}
