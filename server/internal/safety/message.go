package safety

import (
	"cmp"
	"slices"

	"udaya/server/internal/spelling"
)

// span is the range of words from start up to, but excluding, end.
type span struct{ start, end int }

// message is a text that is being matched against phrase sets.
type message struct {
	words []string
	// wordMatches is sorted by elementID.
	wordMatches []wordMatch
	spansBySet  map[*phraseSet][]span
}

func newMessage(words []string, patternWords *lexicon) *message {
	return &message{words: words, wordMatches: patternWords.findMatches(words), spansBySet: map[*phraseSet][]span{}}
}

// maskSet returns the words of m with every word of a match of set blanked, so that no pattern can use it.
func (m *message) maskSet(set *phraseSet) []string {
	words := slices.Clone(m.words)
	for _, match := range m.findSet(set) {
		for position := match.start; position < match.end; position++ {
			if words[position] != spelling.SentenceEnd {
				words[position] = ""
			}
		}
	}
	return words
}

func (m *message) containsSet(set *phraseSet) bool {
	return len(m.findSet(set)) > 0
}

func (m *message) findSet(set *phraseSet) []span {
	spans, isCached := m.spansBySet[set]
	if !isCached {
		for _, pattern := range set.patterns {
			spans = append(spans, m.findPattern(pattern)...)
		}
		spans = removeDuplicateSpans(spans)
		m.spansBySet[set] = spans
	}
	return spans
}

func (m *message) findPattern(pattern []*element) []span {
	matches := m.findElement(pattern[0])
	for _, next := range pattern[1:] {
		if len(matches) == 0 {
			return nil
		}
		var extended []span
		if next.isOptional {
			extended = slices.Clone(matches)
		}
		candidates := m.findElement(next)
		for _, match := range matches {
			index, _ := slices.BinarySearchFunc(candidates, match.end, func(s span, start int) int { return s.start - start })
			for _, candidate := range candidates[index:] {
				if candidate.start-match.end > next.maxGap || slices.Contains(m.words[match.end:candidate.start], spelling.SentenceEnd) {
					break
				}
				extended = append(extended, span{match.start, candidate.end})
			}
		}
		matches = removeDuplicateSpans(extended)
	}
	return matches
}

// findElement returns the matches of target in order of position.
func (m *message) findElement(target *element) []span {
	var spans []span
	index, _ := slices.BinarySearchFunc(m.wordMatches, target.id, func(match wordMatch, id int) int { return match.elementID - id })
	for _, match := range m.wordMatches[index:] {
		if match.elementID != target.id {
			break
		}
		spans = append(spans, span{match.position, match.position + 1})
	}
	for _, set := range target.sets {
		spans = append(spans, m.findSet(set)...)
	}
	return removeDuplicateSpans(spans)
}

func removeDuplicateSpans(spans []span) []span {
	slices.SortFunc(spans, func(first, second span) int { return cmp.Or(first.start-second.start, first.end-second.end) })
	return slices.Compact(spans)
}
