package retrieval

import (
	"cmp"
	"math"
	"slices"

	"udaya/server/internal/spelling"
	"udaya/server/internal/verseref"
)

// query is an analysed message.
type query struct {
	words  []string
	tokens []token
	// keywords are the tokens that prose ranking uses.
	keywords  []token
	verseRefs []string
	// citedVerseRefs are the verses of the reply that the message follows up.
	citedVerseRefs []string
}

func (index *Index) parseQuery(text string) query {
	text = index.numbers.replaceNumberWords(text)
	words := spelling.SplitWords(digitOrdinalPattern.ReplaceAllString(text, "$1"))
	tokens := index.analyzer.analyzeQuery(words)
	return query{
		words:     words,
		tokens:    tokens,
		keywords:  selectKeywords(tokens, index.negationTerms),
		verseRefs: verseref.FindInQuery(text),
	}
}

// scaleProseScore maps a BM25 score to the scale of phrase weights, where 1 is a clear match. It discounts
// a long message, which matches many documents by chance.
func (q query) scaleProseScore(score float64) float64 {
	const clearMatchScore, typicalKeywordCount = 11, 4
	return score / clearMatchScore / math.Sqrt(max(1, float64(len(q.keywords))/typicalKeywordCount))
}

// hit is a verse or a note with its score.
type hit struct {
	documentIndex int
	score         float64
}

// selectBestHits returns up to maxCount documents that reach minScore, best first.
func selectBestHits(scores []float64, minScore float64, maxCount int) []hit {
	var hits []hit
	for documentIndex, score := range scores {
		if score >= minScore {
			hits = append(hits, hit{documentIndex, score})
		}
	}
	slices.SortStableFunc(hits, func(first, second hit) int { return cmp.Compare(second.score, first.score) })
	return hits[:min(len(hits), maxCount)]
}

func clearScores(scores []float64, documentIndexes []int) {
	for _, documentIndex := range documentIndexes {
		scores[documentIndex] = 0
	}
}
