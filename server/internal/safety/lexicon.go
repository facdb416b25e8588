package safety

import "udaya/server/internal/spelling"

// lexicon is an inverted index from the words of all patterns to the elements that list them.
type lexicon struct {
	elementsByKey, elementsByPrefix map[string][]*element
}

func newLexicon() lexicon {
	return lexicon{elementsByKey: map[string][]*element{}, elementsByPrefix: map[string][]*element{}}
}

func (l lexicon) addKey(key string, target *element) {
	l.elementsByKey[key] = append(l.elementsByKey[key], target)
}

func (l lexicon) addPrefix(prefix string, target *element) {
	l.elementsByPrefix[prefix] = append(l.elementsByPrefix[prefix], target)
}

// findElements returns the elements that list word or a prefix of it, in either language.
func (l lexicon) findElements(word string) []*element {
	var elements []*element
	for _, key := range []string{createEnglishKey(word), createHindiKey(word)} {
		elements = append(elements, l.elementsByKey[key]...)
		for length := 1; length <= len(key); length++ {
			elements = append(elements, l.elementsByPrefix[key[:length]]...)
		}
	}
	return elements
}

func createEnglishKey(word string) string {
	return "en:" + word
}

func createHindiKey(word string) string {
	return "hi:" + spelling.FoldHindi(word)
}
