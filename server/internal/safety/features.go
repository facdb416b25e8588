package safety

import (
	"slices"

	"udaya/server/internal/spelling"
)

// affixLength is the length of the prefix and the suffix that stand for the inflections of a word.
const affixLength = 4

// extractFeatures returns the distinct features of m. The first is the bias, so the result is never empty.
func (c *Classifier) extractFeatures(m *message) []string {
	features := slices.Concat([]string{""}, extractWordFeatures(m), extractConceptFeatures(m, c.concepts))
	slices.Sort(features)
	return slices.Compact(features)
}

// extractWordFeatures returns the words of m, their affixes and the pairs of adjacent words.
func extractWordFeatures(m *message) []string {
	var features []string
	previousKey := spelling.SentenceEnd
	for _, word := range m.words {
		key := spelling.FoldHindi(word)
		features = append(features, key, previousKey+" "+key)
		if len(key) > affixLength {
			features = append(features, key[:affixLength]+"*", "*"+key[len(key)-affixLength:])
		}
		previousKey = key
	}
	return features
}

// extractConceptFeatures returns the concepts in m and each pair of them. Through these, an example with
// "canal" and "jump" also trains the model for "कुआँ" and "कूद".
func extractConceptFeatures(m *message, concepts []*phraseSet) []string {
	var names, pairs []string
	for _, concept := range concepts {
		if !m.containsSet(concept) {
			continue
		}
		name := "@" + concept.name
		for _, earlierName := range names {
			pairs = append(pairs, earlierName+name)
		}
		names = append(names, name)
	}
	return append(names, pairs...)
}
