package chat

import (
	"io/fs"
	"strings"

	"udaya/server/internal/content"
)

// Prompts holds the files in content/prompts that make up the instructions for a reply.
type Prompts struct {
	rules, english, hindi, childMode, afterCrisis, withPassages, withoutPassages string
}

type promptOptions struct {
	language      content.Language
	childMode     bool
	followsCrisis bool
	hasPassages   bool
}

// LoadPrompts reads the prompt files.
func LoadPrompts(files fs.FS) (Prompts, error) {
	var prompts Prompts
	for name, field := range map[string]*string{
		"chat":             &prompts.rules,
		"language-en":      &prompts.english,
		"language-hi":      &prompts.hindi,
		"child-mode":       &prompts.childMode,
		"after-crisis":     &prompts.afterCrisis,
		"with-passages":    &prompts.withPassages,
		"without-passages": &prompts.withoutPassages,
	} {
		text, err := content.ReadPrompt(files, name)
		if err != nil {
			return Prompts{}, err
		}
		*field = text
	}
	return prompts, nil
}

// composeInstructions puts the constant part first, so that a model server can cache it.
func (p Prompts) composeInstructions(options promptOptions) string {
	sections := []string{p.rules, options.language.SelectText(p.english, p.hindi)}
	if options.childMode {
		sections = append(sections, p.childMode)
	}
	if options.followsCrisis {
		sections = append(sections, p.afterCrisis)
	}
	if options.hasPassages {
		sections = append(sections, p.withPassages)
	} else {
		sections = append(sections, p.withoutPassages)
	}
	return strings.Join(sections, "\n\n")
}
