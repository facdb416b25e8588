package retrieval

import (
	"slices"
	"strings"

	"udaya/server/internal/spelling"
)

const (
	// maxKeywordDistance is the number of words by which a phrase's other keywords can be away from its first.
	maxKeywordDistance = 4

	minWeakWordWeight = 0.35
	multiWordWeight   = 1.15
	// nestedFactor scales a phrase that lies inside a longer one, as "death" does in "time of death".
	nestedFactor = 0.4
	// repeatFactor scales every match of an owner after its best.
	repeatFactor = 0.2
)

// phrase is a synonym of a topic or a name of a note.
type phrase struct {
	ownerIndex int
	terms      []string
	// isContiguous is set for a phrase with one keyword or none, such as "who am I". Its terms include
	// the stop words and must occur in order. Other phrases match their keywords in any order.
	isContiguous bool
	isWeak       bool
}

type phraseMatch struct {
	*phrase
	positions []int
}

// phraseIndex finds the owners (topics or notes) that a query names.
type phraseIndex struct {
	phrasesByFirstTerm map[string][]*phrase
}

func newPhraseIndex() phraseIndex {
	return phraseIndex{phrasesByFirstTerm: map[string][]*phrase{}}
}

// addPhrases indexes texts for one owner. A Devanagari text is indexed in both scripts.
func (p phraseIndex) addPhrases(a *analyzer, ownerIndex int, texts []string, isRomanized bool) {
	for _, text := range texts {
		tokens := a.analyzeContent(text, isRomanized)
		if len(tokens) == 0 {
			continue
		}
		if len(tokens) == 1 && !spelling.IsDevanagari(text) {
			a.phraseWords = append(a.phraseWords, strings.ToLower(text))
		}
		keywords := slices.DeleteFunc(slices.Clone(tokens), func(t token) bool { return t.isStopWord })
		isContiguous := len(keywords) < 2
		if !isContiguous {
			tokens = keywords
		}
		isWeak := len(tokens) == 1 && a.weakTerms.containsAny(tokens[0].terms)
		for readingIndex := range tokens[0].terms {
			added := &phrase{ownerIndex: ownerIndex, isContiguous: isContiguous, isWeak: isWeak}
			for _, token := range tokens {
				added.terms = append(added.terms, token.terms[min(readingIndex, len(token.terms)-1)])
			}
			p.addPhrase(added)
		}
	}
}

func (p phraseIndex) addPhrase(added *phrase) {
	firstTerm := added.terms[0]
	isDuplicate := slices.ContainsFunc(p.phrasesByFirstTerm[firstTerm], func(existing *phrase) bool {
		return existing.ownerIndex == added.ownerIndex && slices.Equal(existing.terms, added.terms)
	})
	if isDuplicate {
		return
	}
	p.phrasesByFirstTerm[firstTerm] = append(p.phrasesByFirstTerm[firstTerm], added)
}

// scoreOwners returns the strength with which q names each owner, by owner index.
func (p phraseIndex) scoreOwners(q query) map[int]float64 {
	matches := p.findMatches(q.tokens)
	longestLengths := make([]int, len(q.tokens))
	for _, match := range matches {
		for _, position := range match.positions {
			longestLengths[position] = max(longestLengths[position], len(match.positions))
		}
	}
	// Each position keeps the owner's best match that begins there, so two readings of a word count once.
	weightsByOwner := map[int]map[int]float64{}
	for _, match := range matches {
		weight := match.calculateWeight(len(q.keywords))
		if !slices.ContainsFunc(match.positions, func(position int) bool { return longestLengths[position] == len(match.positions) }) {
			weight *= nestedFactor
		}
		if weightsByOwner[match.ownerIndex] == nil {
			weightsByOwner[match.ownerIndex] = map[int]float64{}
		}
		weights := weightsByOwner[match.ownerIndex]
		weights[match.positions[0]] = max(weights[match.positions[0]], weight)
	}
	scores := make(map[int]float64, len(weightsByOwner))
	for ownerIndex, weights := range weightsByOwner {
		best := 0.0
		for _, weight := range weights {
			best = max(best, weight)
		}
		scores[ownerIndex] = best * (1 + repeatFactor*float64(min(len(weights)-1, 2)))
	}
	return scores
}

// calculateWeight discounts a weak word by the length of the query: "Krishna" is the subject of
// "Who is Krishna?", but not of "What does Krishna say about losing a job?".
func (p *phrase) calculateWeight(keywordCount int) float64 {
	switch {
	case p.isWeak:
		return max(minWeakWordWeight, 1/float64(max(1, keywordCount)))
	case p.isContiguous:
		return 1
	default:
		return multiWordWeight
	}
}

func (p phraseIndex) findMatches(tokens []token) []phraseMatch {
	var matches []phraseMatch
	for position, token := range tokens {
		for _, term := range token.terms {
			for _, candidate := range p.phrasesByFirstTerm[term] {
				if positions := candidate.findPositions(tokens, position); positions != nil {
					matches = append(matches, phraseMatch{candidate, positions})
				}
			}
		}
	}
	return matches
}

// findPositions returns the position of each term, given that of the first, or nil if a term is absent.
func (p *phrase) findPositions(tokens []token, firstPosition int) []int {
	positions := []int{firstPosition}
	for offset, term := range p.terms[1:] {
		start, end := firstPosition-maxKeywordDistance, firstPosition+maxKeywordDistance+len(p.terms)-2
		if p.isContiguous {
			start, end = firstPosition+offset+1, firstPosition+offset+1
		}
		position := max(start, 0)
		for ; position <= min(end, len(tokens)-1); position++ {
			if slices.Contains(tokens[position].terms, term) && !slices.Contains(positions, position) {
				break
			}
		}
		if position > min(end, len(tokens)-1) {
			return nil
		}
		positions = append(positions, position)
	}
	return positions
}
