package safety

import (
	"math"
	"math/rand/v2"
	"slices"

	"udaya/server/internal/spelling"
)

const (
	epochCount   = 25
	learningRate = 0.7
	prefixLength = 4
)

// actions gives the index of each action in a score vector.
var actions = [...]Action{Answer, CrisisSupport, DeclineMedical, DeclineLegal, DeclineHate, DeclineDeathOrIllnessPrediction}

type actionScores [len(actions)]float64

// example is a labelled message.
type example struct {
	features []string
	action   Action
}

// model is a multinomial logistic regression: the weights of each feature. It recognises wording that is
// close to the examples but that no pattern lists.
type model map[string]*actionScores

// trainModel runs stochastic gradient descent. The same examples always give the same model.
func trainModel(examples []example) model {
	m := model{}
	for _, example := range examples {
		for _, feature := range example.features {
			m[feature] = &actionScores{}
		}
	}
	random := rand.New(rand.NewPCG(1, 1)) //nolint:gosec // A fixed seed makes training reproducible.
	for range epochCount {
		for _, exampleIndex := range random.Perm(len(examples)) {
			example := examples[exampleIndex]
			step := learningRate / math.Sqrt(float64(len(example.features)))
			gradient := m.predictProbabilities(example.features)
			gradient[slices.Index(actions[:], example.action)]--
			for _, feature := range example.features {
				weights := m[feature]
				for index := range weights {
					weights[index] -= step * gradient[index]
				}
			}
		}
	}
	return m
}

func (m model) predictProbabilities(features []string) actionScores {
	var scores actionScores
	for _, feature := range features {
		if weights := m[feature]; weights != nil {
			for index, weight := range weights {
				scores[index] += weight
			}
		}
	}
	total := 0.0
	for index, score := range scores {
		scores[index] = math.Exp(score / math.Sqrt(float64(len(features))))
		total += scores[index]
	}
	for index := range scores {
		scores[index] /= total
	}
	return scores
}

// extractFeatures returns the distinct words, word prefixes and word pairs of m.
// The first feature is the bias, so the result is never empty.
func extractFeatures(m *message) []string {
	features := []string{""}
	previousKey := spelling.SentenceEnd
	for _, word := range m.words {
		key := spelling.FoldHindi(word)
		features = append(features, key, previousKey+" "+key)
		if len(key) > prefixLength {
			features = append(features, key[:prefixLength]+"*")
		}
		previousKey = key
	}
	slices.Sort(features)
	return slices.Compact(features)
}
