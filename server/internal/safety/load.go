package safety

import (
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"slices"
	"sync"

	"udaya/server/internal/content"
)

const examplesPerTask = 500

// ruleSource is an entry of content/safety/rules.json. Its lists name phrase sets.
type ruleSource struct {
	Action         Action   `json:"action"`
	All            []string `json:"all"`
	None           []string `json:"none"`
	MinProbability float64  `json:"minProbability"`
}

// LoadClassifier reads content/safety and trains the model on its examples.
func LoadClassifier(files fs.FS) (*Classifier, error) {
	ruleSources, rulesErr := content.ReadJSON[[]ruleSource](files, "safety/rules.json")
	replies, repliesErr := readReplies(files)
	normalizer, normalizerErr := content.ReadJSON[normalizer](files, "safety/spellings.json")
	phraseSources, phrasesErr := readPhraseSets(files)
	conceptNames, conceptsErr := content.ReadJSON[[]string](files, "safety/concepts.json")
	if err := errors.Join(rulesErr, repliesErr, normalizerErr, phrasesErr, conceptsErr); err != nil {
		return nil, err
	}
	sets := compiler{sources: phraseSources, sets: map[string]*phraseSet{}, lexicon: newLexicon()}
	concepts, err := sets.compileSets(conceptNames)
	if err != nil {
		return nil, fmt.Errorf("compile safety concepts: %w", err)
	}
	c := &Classifier{normalizer: normalizer, lexicon: sets.lexicon, concepts: concepts, replies: replies}
	if err := c.compileRules(ruleSources, sets); err != nil {
		return nil, fmt.Errorf("compile safety rules: %w", err)
	}
	examples, err := c.readExamples(files)
	if err != nil {
		return nil, err
	}
	c.model = trainModel(examples)
	return c, nil
}

func (c *Classifier) compileRules(sources []ruleSource, sets compiler) (err error) {
	if c.harmlessPhrases, err = sets.compileSet("harmless"); err != nil {
		return err
	}
	for index, source := range sources {
		if !slices.Contains(actions[1:], source.Action) || (len(source.All) == 0 && source.MinProbability == 0) {
			return fmt.Errorf("rule %d needs \"all\" or \"minProbability\", and an action among %v, received %q", index, actions[1:], source.Action)
		}
		required, requiredErr := sets.compileSets(source.All)
		excluded, excludedErr := sets.compileSets(source.None)
		if err := errors.Join(requiredErr, excludedErr); err != nil {
			return err
		}
		c.rules = append(c.rules, rule{action: source.Action, required: required, excluded: excluded, minProbability: source.MinProbability})
	}
	return nil
}

func (c *Classifier) readExamples(files fs.FS) ([]example, error) {
	groups, err := content.ReadJSONLists[struct {
		Action   Action   `json:"action"`
		Messages []string `json:"messages"`
	}](files, "safety/examples/*.json")
	var examples []example
	for _, group := range groups {
		if !slices.Contains(actions[:], group.Action) {
			return nil, fmt.Errorf("safety/examples has unknown action %q", group.Action)
		}
		for _, text := range group.Messages {
			examples = append(examples, example{text: text, action: group.Action})
		}
	}
	c.addFeatures(examples)
	return examples, err
}

// addFeatures sets the features of each example. It runs in parallel, since it is most of the loading time.
func (c *Classifier) addFeatures(examples []example) {
	var tasks sync.WaitGroup
	for chunk := range slices.Chunk(examples, examplesPerTask) {
		tasks.Go(func() {
			for index := range chunk {
				chunk[index].features = c.extractFeatures(c.parseMessage(chunk[index].text))
			}
		})
	}
	tasks.Wait()
}

func readReplies(files fs.FS) (map[Action]fixedReply, error) {
	replies, err := content.ReadJSON[map[Action]fixedReply](files, "safety/replies.json")
	if err != nil {
		return nil, err
	}
	for _, action := range actions[1:] {
		if reply := replies[action]; reply.Text == "" || reply.TextHi == "" {
			return nil, fmt.Errorf("safety/replies.json lacks text or textHi for action %q", action)
		}
	}
	return replies, nil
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
