package safety

import (
	"fmt"
	"strings"

	"udaya/server/internal/spelling"
)

// gapWordCounts maps each gap marker to the number of words that it can skip.
var gapWordCounts = map[string]int{"_": 1, "..": 3, "...": 8}

// phraseSetSource is a named list of patterns in content/safety/phrases. docs/assistant.md describes their syntax.
type phraseSetSource struct {
	// English patterns match by spelling, and Hindi patterns by spelling.FoldHindi, in either script.
	English []string `json:"en"`
	Hindi   []string `json:"hi"`
}

// phraseSet matches wherever one of its patterns does.
type phraseSet struct {
	name     string
	patterns [][]*element
}

// element is one position of a pattern: any of its sets, or of the words and prefixes that the lexicon has for it.
type element struct {
	id         int
	sets       []*phraseSet
	isOptional bool
	// maxGap is the number of other words that may precede the element.
	maxGap int
}

// compiler resolves the references between phrase sets.
type compiler struct {
	sources map[string]phraseSetSource
	// sets holds nil for a set that is being compiled.
	sets    map[string]*phraseSet
	lexicon *lexicon
}

func (c compiler) compileSets(names []string) ([]*phraseSet, error) {
	var sets []*phraseSet
	for _, name := range names {
		set, err := c.compileSet(name)
		if err != nil {
			return nil, err
		}
		sets = append(sets, set)
	}
	return sets, nil
}

func (c compiler) compileSet(name string) (*phraseSet, error) {
	if set, isStarted := c.sets[name]; isStarted {
		if set == nil {
			return nil, fmt.Errorf("phrase set %q refers to itself", name)
		}
		return set, nil
	}
	source, exists := c.sources[name]
	if !exists {
		return nil, fmt.Errorf("phrase set %q is not defined", name)
	}
	c.sets[name] = nil
	set := &phraseSet{name: name}
	for _, group := range []struct {
		texts     []string
		createKey func(string) string
	}{{source.English, createEnglishKey}, {source.Hindi, createHindiKey}} {
		for _, text := range group.texts {
			pattern, err := c.compilePattern(text, group.createKey)
			if err != nil {
				return nil, fmt.Errorf("pattern %q of phrase set %q: %w", text, name, err)
			}
			set.patterns = append(set.patterns, pattern)
		}
	}
	c.sets[name] = set
	return set, nil
}

func (c compiler) compilePattern(text string, createKey func(string) string) ([]*element, error) {
	var pattern []*element
	maxGap := 0
	for field := range strings.FieldsSeq(text) {
		if wordCount, isGap := gapWordCounts[field]; isGap {
			maxGap = wordCount
			continue
		}
		next := &element{id: c.lexicon.createElementID(), maxGap: maxGap}
		field, next.isOptional = strings.CutSuffix(field, "?")
		for alternative := range strings.SplitSeq(field, "|") {
			if err := c.addAlternative(next, alternative, createKey); err != nil {
				return nil, err
			}
		}
		pattern, maxGap = append(pattern, next), 0
	}
	if len(pattern) == 0 || pattern[0].isOptional {
		return nil, fmt.Errorf("%q does not begin with a required word", text)
	}
	return pattern, nil
}

func (c compiler) addAlternative(target *element, alternative string, createKey func(string) string) error {
	if name, isSet := strings.CutPrefix(alternative, "@"); isSet {
		set, err := c.compileSet(name)
		target.sets = append(target.sets, set)
		return err
	}
	if alternative == spelling.SentenceEnd {
		c.lexicon.addKey(createEnglishKey(spelling.SentenceEnd), target)
		return nil
	}
	word, isPrefix := strings.CutSuffix(alternative, "*")
	words := spelling.SplitWords(word)
	if len(words) != 2 {
		return fmt.Errorf("alternative %q is not one word", alternative)
	}
	if isPrefix {
		c.lexicon.addPrefix(createKey(words[0]), target)
	} else {
		c.lexicon.addKey(createKey(words[0]), target)
	}
	return nil
}
