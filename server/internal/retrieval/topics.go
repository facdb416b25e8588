package retrieval

import (
	"fmt"
	"io/fs"
	"maps"
	"slices"
	"strings"

	"udaya/server/internal/content"
)

// The best verse of a clearly named topic scores 1.
const (
	// topicRankDecay lowers each later verse of a topic, which interleaves the verses of several topics.
	topicRankDecay = 0.45
	// taggedVerseWeight applies to a verse that has the topic's tag but is not among its best verses.
	taggedVerseWeight = 0.15
	// additionalTopicFactor scales each topic of a verse after its strongest.
	additionalTopicFactor = 0.45

	minTopicScore = 0.2
	maxTopicCount = 6
)

type topic struct {
	ID                string   `json:"id"`
	Name              string   `json:"name"`
	NameHi            string   `json:"nameHi"`
	Synonyms          []string `json:"synonyms"`
	SynonymsHi        []string `json:"synonymsHi"`
	SynonymsRomanised []string `json:"synonymsRomanised"`
	VerseRefs         []string `json:"verseRefs"`
}

type indexedTopic struct {
	isDistress bool
	// verseWeights holds the topic's weight for each of its verses, by verse index.
	verseWeights map[int]float64
}

// topicIndex scores verses through the topics that a query names by a synonym or suggests by related words.
type topicIndex struct {
	topics  []indexedTopic
	phrases phraseIndex
	prose   proseIndex
	// listingCounts holds, for each verse, the number of topics that list it among their best.
	listingCounts []int
	// mortalityVerseIndexes lists the verses of vocabulary.MortalityTopicIDs.
	mortalityVerseIndexes []int
}

func loadTopicIndex(files fs.FS, a *analyzer, words vocabulary, verses []content.Verse) (*topicIndex, error) {
	topics, err := content.ReadJSON[[]topic](files, "gita/topics.json")
	if err != nil {
		return nil, err
	}
	t := &topicIndex{phrases: newPhraseIndex(), listingCounts: make([]int, len(verses))}
	distressIDs, mortalityIDs := strings.Fields(words.DistressTopicIDs), strings.Fields(words.MortalityTopicIDs)
	for index, topic := range topics {
		weights, err := t.weighVerses(topic, verses)
		if err != nil {
			return nil, err
		}
		t.topics = append(t.topics, indexedTopic{isDistress: slices.Contains(distressIDs, topic.ID), verseWeights: weights})
		if slices.Contains(mortalityIDs, topic.ID) {
			t.mortalityVerseIndexes = slices.AppendSeq(t.mortalityVerseIndexes, maps.Keys(weights))
		}
		synonyms := slices.Concat([]string{strings.TrimPrefix(topic.Name, "The "), topic.NameHi}, topic.Synonyms, topic.SynonymsHi)
		t.phrases.addPhrases(a, index, synonyms, false)
		t.phrases.addPhrases(a, index, topic.SynonymsRomanised, true)
		t.prose.addDocument(a, proseField{words.keywordsByTopicID[topic.ID], 1}, proseField{strings.Join(synonyms, " "), 0.4})
	}
	return t, nil
}

func (t *topicIndex) weighVerses(source topic, verses []content.Verse) (map[int]float64, error) {
	weights := map[int]float64{}
	for index, verse := range verses {
		if slices.Contains(verse.Topics, source.ID) {
			weights[index] = taggedVerseWeight
		}
	}
	for rank, ref := range source.VerseRefs {
		index := slices.IndexFunc(verses, func(verse content.Verse) bool { return verse.Ref == ref })
		if index < 0 {
			return nil, fmt.Errorf("gita/topics.json: topic %q lists unknown verse %q", source.ID, ref)
		}
		weights[index] = 1 / (1 + topicRankDecay*float64(rank))
		t.listingCounts[index]++
	}
	return weights, nil
}

// scoreVerses returns a score for each verse, and whether one of the query's topics is a topic of distress.
func (t *topicIndex) scoreVerses(q query) (scores []float64, hasDistressTopic bool) {
	topicScores := t.prose.scoreDocuments(q.keywords)
	phraseScores := t.phrases.scoreOwners(q)
	for index, proseScore := range topicScores {
		topicScores[index] = phraseScores[index] + q.scaleProseScore(proseScore)
	}

	scores = make([]float64, len(t.listingCounts))
	bestScores := make([]float64, len(scores))
	for _, hit := range selectBestHits(topicScores, minTopicScore, maxTopicCount) {
		topic := t.topics[hit.documentIndex]
		hasDistressTopic = hasDistressTopic || (topic.isDistress && hit.score >= slices.Max(topicScores)/2)
		for index, weight := range topic.verseWeights {
			scores[index] += additionalTopicFactor * hit.score * weight
			bestScores[index] = max(bestScores[index], hit.score*weight)
		}
	}
	for index, bestScore := range bestScores {
		scores[index] += (1 - additionalTopicFactor) * bestScore
	}
	return scores, hasDistressTopic
}
