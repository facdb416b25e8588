package safety

import (
	"cmp"
	"slices"

	"udaya/server/internal/spelling"
)

// The initial capacities of the maps of a message. Growing them would take a fifth of the loading time.
const (
	typicalElementCount = 400
	typicalSetCount     = 100
)

// span is the range of words from start up to, but excluding, end.
type span struct{ start, end int }

// message is a text that is being matched against phrase sets.
type message struct {
	words []string
	// wordSpansByElement holds the words that each element lists, in order of position.
	wordSpansByElement map[*element][]span
	spansBySet         map[*phraseSet][]span
}

func newMessage(words []string, patternWords lexicon) *message {
	m := &message{
		words:              words,
		wordSpansByElement: make(map[*element][]span, typicalElementCount),
		spansBySet:         make(map[*phraseSet][]span, typicalSetCount),
	}
	for position, word := range words {
		for _, target := range patternWords.findElements(word) {
			m.wordSpansByElement[target] = append(m.wordSpansByElement[target], span{position, position + 1})
		}
	}
	return m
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
	spans := slices.Clone(m.wordSpansByElement[target])
	for _, set := range target.sets {
		spans = append(spans, m.findSet(set)...)
	}
	return removeDuplicateSpans(spans)
}

func removeDuplicateSpans(spans []span) []span {
	slices.SortFunc(spans, func(first, second span) int { return cmp.Or(first.start-second.start, first.end-second.end) })
	return slices.Compact(spans)
}
