package safety

import (
	"errors"
	"fmt"
	"io/fs"
	"maps"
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

// ruleSource is an entry of content/safety/rules.json. Its lists name phrase sets.
type ruleSource struct {
	Action Action   `json:"action"`
	All    []string `json:"all"`
	None   []string `json:"none"`
}

// rule matches a message that contains every required set and no excluded set.
type rule struct {
	action             Action
	required, excluded []*phraseSet
}

type fixedReply struct {
	Text   string `json:"text"`
	TextHi string `json:"textHi"`
}

// Classifier applies the rules in content/safety. It is safe for concurrent use.
type Classifier struct {
	normalizer normalizer
	// harmlessPhrases are idioms, such as "dying to know", whose words no rule sees.
	harmlessPhrases *phraseSet
	rules           []rule
	replies         map[Action]fixedReply
}

// LoadClassifier reads the rules, their phrases and the fixed replies.
func LoadClassifier(files fs.FS) (*Classifier, error) {
	ruleSources, rulesErr := content.ReadJSON[[]ruleSource](files, "safety/rules.json")
	replies, repliesErr := content.ReadJSON[map[Action]fixedReply](files, "safety/replies.json")
	normalizer, normalizerErr := content.ReadJSON[normalizer](files, "safety/spellings.json")
	sources, sourcesErr := readPhraseSets(files)
	if err := errors.Join(rulesErr, repliesErr, normalizerErr, sourcesErr); err != nil {
		return nil, err
	}

	c := compiler{sources: sources, sets: map[string]*phraseSet{}}
	harmlessPhrases, err := c.compileSet("harmless")
	if err != nil {
		return nil, err
	}
	classifier := &Classifier{normalizer: normalizer, harmlessPhrases: harmlessPhrases, replies: replies}
	for _, source := range ruleSources {
		if reply := replies[source.Action]; reply.Text == "" || reply.TextHi == "" {
			return nil, fmt.Errorf("safety/replies.json lacks text or textHi for action %q", source.Action)
		}
		if len(source.All) == 0 {
			return nil, fmt.Errorf("safety/rules.json has a rule for action %q with an empty \"all\"", source.Action)
		}
		required, requiredErr := c.compileSets(source.All)
		excluded, excludedErr := c.compileSets(source.None)
		if err := errors.Join(requiredErr, excludedErr); err != nil {
			return nil, err
		}
		classifier.rules = append(classifier.rules, rule{action: source.Action, required: required, excluded: excluded})
	}
	return classifier, nil
}

func readPhraseSets(files fs.FS) (map[string]phraseSetSource, error) {
	paths, err := fs.Glob(files, "safety/phrases/*.json")
	if err != nil {
		return nil, fmt.Errorf("list safety phrases: %w", err)
	}
	sources := map[string]phraseSetSource{}
	for _, path := range paths {
		fileSources, err := content.ReadJSON[map[string]phraseSetSource](files, path)
		if err != nil {
			return nil, err
		}
		for name := range fileSources {
			if _, exists := sources[name]; exists {
				return nil, fmt.Errorf("%s defines phrase set %q a second time", path, name)
			}
		}
		maps.Copy(sources, fileSources)
	}
	return sources, nil
}

// Classify returns the action of the first rule that text matches, or Answer.
func (c *Classifier) Classify(text string) Action {
	m := newMessage(c.normalizer.normalizeWords(text)).maskSet(c.harmlessPhrases)
	lacksSet := func(set *phraseSet) bool { return !m.containsSet(set) }
	for _, rule := range c.rules {
		if !slices.ContainsFunc(rule.required, lacksSet) && !slices.ContainsFunc(rule.excluded, m.containsSet) {
			return rule.action
		}
	}
	return Answer
}

// GetFixedReply returns the reply for an action other than Answer.
func (c *Classifier) GetFixedReply(action Action, language content.Language) string {
	reply := c.replies[action]
	return language.SelectText(reply.Text, reply.TextHi)
}
