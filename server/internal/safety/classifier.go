package safety

import (
	"fmt"
	"io/fs"
	"strings"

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

type rule struct {
	Action  Action   `json:"action"`
	Phrases []string `json:"phrases"`
}

type fixedReply struct {
	Text   string `json:"text"`
	TextHi string `json:"textHi"`
}

// Classifier applies the rules in content/safety. It is safe for concurrent use.
type Classifier struct {
	rules   []rule
	replies map[Action]fixedReply
}

// LoadClassifier reads the rules and the fixed replies.
func LoadClassifier(files fs.FS) (*Classifier, error) {
	rules, err := content.ReadJSON[[]rule](files, "safety/rules.json")
	if err != nil {
		return nil, err
	}
	replies, err := content.ReadJSON[map[Action]fixedReply](files, "safety/replies.json")
	if err != nil {
		return nil, err
	}
	for _, rule := range rules {
		if reply := replies[rule.Action]; reply.Text == "" || reply.TextHi == "" {
			return nil, fmt.Errorf("safety/replies.json lacks text or textHi for action %q", rule.Action)
		}
	}
	return &Classifier{rules: rules, replies: replies}, nil
}

// Classify returns the action of the first rule that text matches, or Answer.
func (c *Classifier) Classify(text string) Action {
	text = strings.Join(strings.Fields(strings.ToLower(text)), " ")
	for _, rule := range c.rules {
		for _, phrase := range rule.Phrases {
			if strings.Contains(text, phrase) {
				return rule.Action
			}
		}
	}
	return Answer
}

// GetFixedReply returns the reply for an action other than Answer.
func (c *Classifier) GetFixedReply(action Action, language content.Language) string {
	reply := c.replies[action]
	return language.SelectText(reply.Text, reply.TextHi)
}
