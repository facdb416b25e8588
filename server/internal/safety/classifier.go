package safety

import (
	"slices"

	"udaya/server/internal/content"
)

// Action is what the server does with a message. The values are those of SafetyAction in the API.
type Action string

// The actions. All but Answer have a fixed reply.
const (
	Answer                          Action = "answer"
	DeclineMedical                  Action = "decline_medical"
	DeclineLegal                    Action = "decline_legal"
	DeclineHate                     Action = "decline_hate"
	DeclineDeathOrIllnessPrediction Action = "decline_death_or_illness_prediction"
	CrisisSupport                   Action = "crisis_support"
)

// rule matches a message that contains every required set and no excluded set.
type rule struct {
	action             Action
	required, excluded []*phraseSet
	// minProbability is the probability that the model must give the action. It is 0 for a rule of phrases alone.
	minProbability float64
}

type fixedReply struct {
	Text   string `json:"text"`
	TextHi string `json:"textHi"`
}

// Classifier applies the rules and the model of content/safety. It is safe for concurrent use.
type Classifier struct {
	normalizer normalizer
	lexicon    *lexicon
	// harmlessPhrases are idioms, such as "dying to know", whose words neither the rules nor the model see.
	harmlessPhrases *phraseSet
	// concepts are the phrase sets that the model uses as features.
	concepts []*phraseSet
	rules    []rule
	model    model
	replies  map[Action]fixedReply
}

// Classify returns the action of the first rule that text matches, or Answer.
func (c *Classifier) Classify(text string) Action {
	m := c.parseMessage(text)
	probabilities := c.model.predictProbabilities(c.extractFeatures(m))
	lacksSet := func(set *phraseSet) bool { return !m.containsSet(set) }
	for _, rule := range c.rules {
		if probabilities[slices.Index(actions[:], rule.action)] >= rule.minProbability &&
			!slices.ContainsFunc(rule.required, lacksSet) && !slices.ContainsFunc(rule.excluded, m.containsSet) {
			return rule.action
		}
	}
	return Answer
}

func (c *Classifier) parseMessage(text string) *message {
	m := newMessage(c.normalizer.normalizeWords(text), c.lexicon)
	if m.containsSet(c.harmlessPhrases) {
		return newMessage(m.maskSet(c.harmlessPhrases), c.lexicon)
	}
	return m
}

// GetFixedReply returns the reply for an action other than Answer.
func (c *Classifier) GetFixedReply(action Action, language content.Language) string {
	reply := c.replies[action]
	return language.SelectText(reply.Text, reply.TextHi)
}
