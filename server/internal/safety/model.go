package safety

import (
	"math"
	"math/rand/v2"
	"slices"
)

const (
	epochCount          = 16
	initialLearningRate = 2.0
)

// actions gives the index of each action in a score vector.
var actions = [...]Action{Answer, CrisisSupport, DeclineMedical, DeclineLegal, DeclineHate, DeclineDeathOrIllnessPrediction}

type actionScores [len(actions)]float64

// example is a labelled message.
type example struct {
	text     string
	features []string
	action   Action
}

// model is a multinomial logistic regression: the weights of each feature. It recognises wording that is
// close to the examples but that no pattern lists.
type model map[string]*actionScores

// trainModel runs stochastic gradient descent. The same examples always give the same model.
func trainModel(examples []example) model {
	m := model{}
	weightsByExample := make([][]*actionScores, len(examples))
	for index, example := range examples {
		for _, feature := range example.features {
			if m[feature] == nil {
				m[feature] = &actionScores{}
			}
		}
		weightsByExample[index] = m.getWeights(example.features)
	}
	random := rand.New(rand.NewPCG(1, 1)) //nolint:gosec // A fixed seed makes training reproducible.
	for epoch := range epochCount {
		// The rate decays linearly, so that the result does not depend on the last few examples.
		learningRate := initialLearningRate * float64(epochCount-epoch) / epochCount
		for _, index := range random.Perm(len(examples)) {
			updateWeights(weightsByExample[index], examples[index].action, learningRate)
		}
	}
	return m
}

// updateWeights takes one gradient step towards expectedAction.
func updateWeights(weights []*actionScores, expectedAction Action, learningRate float64) {
	step := learningRate / math.Sqrt(float64(len(weights)))
	gradient := calculateProbabilities(weights, len(weights))
	gradient[slices.Index(actions[:], expectedAction)]--
	for _, featureWeights := range weights {
		for index := range featureWeights {
			featureWeights[index] -= step * gradient[index]
		}
	}
}

func (m model) predictProbabilities(features []string) actionScores {
	return calculateProbabilities(m.getWeights(features), len(features))
}

// getWeights returns the weights of the features that occur in the examples.
func (m model) getWeights(features []string) []*actionScores {
	var weights []*actionScores
	for _, feature := range features {
		if featureWeights := m[feature]; featureWeights != nil {
			weights = append(weights, featureWeights)
		}
	}
	return weights
}

// calculateProbabilities returns the softmax of the summed weights, normalised for featureCount.
func calculateProbabilities(weights []*actionScores, featureCount int) actionScores {
	var scores actionScores
	for _, featureWeights := range weights {
		for index, weight := range featureWeights {
			scores[index] += weight
		}
	}
	total := 0.0
	for index, score := range scores {
		scores[index] = math.Exp(score / math.Sqrt(float64(featureCount)))
		total += scores[index]
	}
	for index := range scores {
		scores[index] /= total
	}
	return scores
}
