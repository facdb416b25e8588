package retrieval

import (
	"embed"
	"errors"

	"udaya/server/internal/content"
)

//go:embed data/*.json
var dataFiles embed.FS

// vocabulary holds the word lists in data/. A string field is a space-separated list.
type vocabulary struct {
	StopWords          string `json:"stopWords"`
	StopWordsHi        string `json:"stopWordsHi"`
	StopWordsRomanised string `json:"stopWordsRomanised"`
	// UnstemmedWordsHi are nouns that end like a verb, whose stem would be another word: "कामना" is not "काम".
	UnstemmedWordsHi string `json:"unstemmedWordsHi"`
	// Negations count in a phrase, such as "no friends", but not in prose ranking.
	Negations string `json:"negations"`
	// Pronouns refer to the subject of an earlier message.
	Pronouns string `json:"pronouns"`
	// WeakWords name a topic or a note, but usually are only the setting of a question.
	WeakWords string `json:"weakWords"`
	// HarshVerseRefs read harshly without their context. Ranking omits them for a child and for DistressTopicIDs.
	HarshVerseRefs   string `json:"harshVerseRefs"`
	DistressTopicIDs string `json:"distressTopicIds"`
	// MortalityWords and MortalityTopicIDs select the passages that are omitted after a crisis message.
	MortalityWords    string `json:"mortalityWords"`
	MortalityTopicIDs string `json:"mortalityTopicIds"`

	// keywordsByVerseRef holds the words by which well-known verses are asked for.
	keywordsByVerseRef map[string]string
	// keywordsByTopicID holds words that suggest a topic without naming it.
	keywordsByTopicID map[string]string
	numberNames       numberNames
}

func readVocabulary() (vocabulary, error) {
	words, wordsErr := content.ReadJSON[vocabulary](dataFiles, "data/vocabulary.json")
	verseKeywords, verseErr := content.ReadJSON[map[string]string](dataFiles, "data/verse-keywords.json")
	topicKeywords, topicErr := content.ReadJSON[map[string]string](dataFiles, "data/topic-keywords.json")
	numbers, numbersErr := content.ReadJSON[numberNames](dataFiles, "data/numbers.json")
	words.keywordsByVerseRef, words.keywordsByTopicID, words.numberNames = verseKeywords, topicKeywords, numbers
	return words, errors.Join(wordsErr, verseErr, topicErr, numbersErr)
}

type stringSet map[string]bool

func newStringSet(values []string) stringSet {
	set := make(stringSet, len(values))
	for _, value := range values {
		set[value] = true
	}
	return set
}

func (s stringSet) containsAny(values []string) bool {
	for _, value := range values {
		if s[value] {
			return true
		}
	}
	return false
}
