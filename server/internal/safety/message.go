package safety

import (
	"cmp"
	"slices"
	"strings"

	"udaya/server/internal/spelling"
)

// span is the range of words from start up to, but excluding, end.
type span struct{ start, end int }

// keyedWord is one key of the word at position.
type keyedWord struct {
	key      string
	position int
}

// message is a text that is being matched against phrase sets.
type message struct {
	words []string
	// keyedWords is sorted by key.
	keyedWords []keyedWord
	spansBySet map[*phraseSet][]span
}

func newMessage(words []string) *message {
	m := &message{words: words, spansBySet: map[*phraseSet][]span{}}
	for position, word := range words {
		if word != "" {
			m.keyedWords = append(m.keyedWords, keyedWord{createEnglishKey(word), position}, keyedWord{createHindiKey(word), position})
		}
	}
	slices.SortFunc(m.keyedWords, func(first, second keyedWord) int { return cmp.Compare(first.key, second.key) })
	return m
}

// maskSet returns the message with every word of a match of set blanked, so that no pattern can use it.
func (m *message) maskSet(set *phraseSet) *message {
	spans := m.findSet(set)
	if len(spans) == 0 {
		return m
	}
	words := slices.Clone(m.words)
	for _, match := range spans {
		for position := match.start; position < match.end; position++ {
			if words[position] != spelling.SentenceEnd {
				words[position] = ""
			}
		}
	}
	return newMessage(words)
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

func (m *message) findPattern(pattern []element) []span {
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
func (m *message) findElement(target element) []span {
	var spans []span
	for _, key := range target.keys {
		spans = m.appendWords(spans, key, func(candidate, key string) bool { return candidate == key })
	}
	for _, prefix := range target.prefixes {
		spans = m.appendWords(spans, prefix, strings.HasPrefix)
	}
	for _, set := range target.sets {
		spans = append(spans, m.findSet(set)...)
	}
	return removeDuplicateSpans(spans)
}

func (m *message) appendWords(spans []span, key string, isMatch func(candidate, key string) bool) []span {
	index, _ := slices.BinarySearchFunc(m.keyedWords, key, func(word keyedWord, key string) int { return cmp.Compare(word.key, key) })
	for _, word := range m.keyedWords[index:] {
		if !isMatch(word.key, key) {
			break
		}
		spans = append(spans, span{word.position, word.position + 1})
	}
	return spans
}

func removeDuplicateSpans(spans []span) []span {
	slices.SortFunc(spans, func(first, second span) int { return cmp.Or(first.start-second.start, first.end-second.end) })
	return slices.Compact(spans)
}
