package safety

import (
	"slices"

	"udaya/server/internal/spelling"
)

// lexicon is an inverted index from the words of all patterns to the elements that list them.
type lexicon struct {
	elementIDsByKey, elementIDsByPrefix map[string][]int
	elementCount                        int
}

// wordMatch records that an element lists the word at position.
type wordMatch struct{ elementID, position int }

func newLexicon() *lexicon {
	return &lexicon{elementIDsByKey: map[string][]int{}, elementIDsByPrefix: map[string][]int{}}
}

func (l *lexicon) createElementID() int {
	l.elementCount++
	return l.elementCount
}

func (l *lexicon) addKey(key string, target *element) {
	l.elementIDsByKey[key] = append(l.elementIDsByKey[key], target.id)
}

func (l *lexicon) addPrefix(prefix string, target *element) {
	l.elementIDsByPrefix[prefix] = append(l.elementIDsByPrefix[prefix], target.id)
}

// findMatches returns the elements that list one of words or a prefix of it, in either language, sorted by ID.
func (l *lexicon) findMatches(words []string) []wordMatch {
	const typicalMatchesPerWord = 32
	matches := make([]wordMatch, 0, typicalMatchesPerWord*len(words))
	addMatches := func(elementIDs []int, position int) {
		for _, elementID := range elementIDs {
			matches = append(matches, wordMatch{elementID, position})
		}
	}
	for position, word := range words {
		for _, key := range []string{createEnglishKey(word), createHindiKey(word)} {
			addMatches(l.elementIDsByKey[key], position)
			for length := 1; length <= len(key); length++ {
				addMatches(l.elementIDsByPrefix[key[:length]], position)
			}
		}
	}
	slices.SortFunc(matches, func(first, second wordMatch) int { return first.elementID - second.elementID })
	return matches
}

func createEnglishKey(word string) string {
	return "en:" + word
}

func createHindiKey(word string) string {
	return "hi:" + spelling.FoldHindi(word)
}
