package retrieval

import (
	"io/fs"
	"math"
	"slices"
	"strings"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
)

const (
	verseProseWeight = 1.1
	// prominenceWeight favours a verse that many topics list, where prose matches several equally.
	prominenceWeight = 0.2
	citedVerseWeight = 2
	// referenceScore is high enough that a reference leaves no other verse in the result.
	referenceScore = 1000
)

// verseIndex ranks the verses of the Gita.
type verseIndex struct {
	verses       []content.Verse
	indexesByRef map[string]int
	harshRefs    stringSet
	topics       *topicIndex
	prose        proseIndex
	quotations   quotationIndex
	// mortalityIndexes lists the verses on the soul, death or release.
	mortalityIndexes []int
}

func loadVerseIndex(files fs.FS, a *analyzer, words vocabulary) (*verseIndex, error) {
	verses, err := content.ReadVerses(files)
	if err != nil {
		return nil, err
	}
	topics, err := loadTopicIndex(files, a, words, verses)
	if err != nil {
		return nil, err
	}
	v := &verseIndex{
		verses:       verses,
		indexesByRef: map[string]int{},
		harshRefs:    newStringSet(strings.Fields(words.HarshVerseRefs)),
		topics:       topics,
	}
	var originals []string
	for index, verse := range verses {
		v.indexesByRef[verse.Ref] = index
		originals = append(originals, verse.Sanskrit)
		v.prose.addDocument(a,
			proseField{verse.MeaningEn + " " + verse.MeaningHi + " " + words.keywordsByVerseRef[verse.Ref], 1},
			proseField{verse.Lesson + " " + verse.LessonHi, 0.3})
	}
	v.quotations = newQuotationIndex(originals, verseMode)
	v.mortalityIndexes = slices.Concat(topics.mortalityVerseIndexes, v.prose.findDocuments(a.collectTerms(words.MortalityWords)))
	return v, nil
}

// scoreVerses returns a score for each verse: the sum of the evidence from topics, prose, quotation and reference.
func (v *verseIndex) scoreVerses(q query, audience Audience) []float64 {
	scores, hasDistressTopic := v.topics.scoreVerses(q)
	for index, proseScore := range v.prose.scoreDocuments(q.keywords) {
		prominence := 1 + prominenceWeight*math.Log1p(float64(v.topics.listingCounts[index]))
		scores[index] += verseProseWeight * prominence * q.scaleProseScore(proseScore)
	}
	if hasDistressTopic || audience.IsChild || audience.FollowsCrisis {
		for ref := range v.harshRefs {
			scores[v.indexesByRef[ref]] = 0
		}
	}
	v.quotations.addScores(scores, q.words)
	for _, ref := range q.citedVerseRefs {
		scores[v.indexesByRef[ref]] += citedVerseWeight
	}
	for rank, ref := range q.verseRefs {
		scores[v.indexesByRef[ref]] = referenceScore + 1/float64(rank+1)
	}
	if audience.FollowsCrisis {
		clearScores(scores, v.mortalityIndexes)
	}
	return scores
}

func createVersePassage(verse content.Verse, language content.Language) assistant.Passage {
	return assistant.Passage{
		Title:     language.SelectText("Gita ", "गीता ") + verse.Ref,
		VerseRef:  verse.Ref,
		Quotation: verse.Sanskrit,
		Text:      language.SelectText(verse.MeaningEn, verse.MeaningHi),
		Lesson:    language.SelectText(verse.Lesson, verse.LessonHi),
	}
}
