package retrieval

import (
	"math"
	"slices"
)

// The BM25 parameters k1 and b.
const (
	termSaturation      = 1.0
	lengthNormalization = 0.3
)

// proseField is text of a document, with the frequency that one occurrence of a term in it counts as.
type proseField struct {
	text   string
	weight float32
}

type posting struct {
	documentIndex int32
	frequency     float32
}

// proseIndex ranks documents by BM25. Scores are absolute, so thresholds apply and other evidence can be added.
type proseIndex struct {
	postingsByTerm  map[string][]posting
	documentLengths []float64
	totalLength     float64
}

func (p *proseIndex) addDocument(a *analyzer, fields ...proseField) {
	frequencies := map[string]float32{}
	length := 0.0
	for _, field := range fields {
		for _, token := range a.analyzeContent(field.text, false) {
			if token.isStopWord {
				continue
			}
			length += float64(field.weight)
			for _, term := range token.terms {
				frequencies[term] += field.weight
			}
		}
	}
	if p.postingsByTerm == nil {
		p.postingsByTerm = map[string][]posting{}
	}
	documentIndex := int32(len(p.documentLengths)) //nolint:gosec // The content has about 1,000 documents.
	for term, frequency := range frequencies {
		p.postingsByTerm[term] = append(p.postingsByTerm[term], posting{documentIndex, frequency})
	}
	p.documentLengths = append(p.documentLengths, length)
	p.totalLength += length
}

// scoreDocuments returns a score for each document. A token counts once, by its best reading.
func (p *proseIndex) scoreDocuments(tokens []token) []float64 {
	documentCount := float64(len(p.documentLengths))
	scores := make([]float64, len(p.documentLengths))
	tokenScores := make([]float64, len(scores))
	for _, token := range tokens {
		clear(tokenScores)
		for _, term := range token.terms {
			postings := p.postingsByTerm[term]
			inverseFrequency := math.Log(1 + (documentCount-float64(len(postings)))/(float64(len(postings))+1))
			for _, posting := range postings {
				relativeLength := p.documentLengths[posting.documentIndex] * documentCount / p.totalLength
				frequency := float64(posting.frequency)
				score := inverseFrequency * frequency * (termSaturation + 1) /
					(frequency + termSaturation*(1-lengthNormalization+lengthNormalization*relativeLength))
				tokenScores[posting.documentIndex] = max(tokenScores[posting.documentIndex], score)
			}
		}
		for index, score := range tokenScores {
			scores[index] += score
		}
	}
	return scores
}

// findDocuments returns the index of each document that has one of terms, once per term.
func (p *proseIndex) findDocuments(terms stringSet) []int {
	var documentIndexes []int
	for term := range terms {
		for _, posting := range p.postingsByTerm[term] {
			documentIndexes = append(documentIndexes, int(posting.documentIndex))
		}
	}
	return documentIndexes
}

// selectKeywords returns the distinct tokens that are neither stop words nor among excludedTerms.
func selectKeywords(tokens []token, excludedTerms stringSet) []token {
	var keywords []token
	for _, candidate := range tokens {
		isRepeat := slices.ContainsFunc(keywords, func(keyword token) bool { return keyword.terms[0] == candidate.terms[0] })
		if !candidate.isStopWord && !isRepeat && !excludedTerms.containsAny(candidate.terms) {
			keywords = append(keywords, candidate)
		}
	}
	return keywords
}
