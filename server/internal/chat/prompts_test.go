package chat

import (
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/content"
)

// createPromptFiles returns files whose text is their own name.
func createPromptFiles() fstest.MapFS {
	files := fstest.MapFS{}
	for _, name := range []string{"chat", "language-en", "language-hi", "child-mode", "after-crisis", "with-passages", "without-passages"} {
		files["prompts/"+name+".md"] = &fstest.MapFile{Data: []byte(name + "\n")}
	}
	return files
}

func TestInstructionsAreComposedFromTheFilesThatApply(t *testing.T) {
	prompts, err := LoadPrompts(createPromptFiles())
	require.NoError(t, err)

	for expected, options := range map[string]promptOptions{
		"chat\n\nlanguage-en\n\nwithout-passages":                 {language: content.English},
		"chat\n\nlanguage-hi\n\nchild-mode\n\nwith-passages":      {language: content.Hindi, childMode: true, hasPassages: true},
		"chat\n\nlanguage-en\n\nafter-crisis\n\nwithout-passages": {language: content.English, followsCrisis: true},
	} {
		assert.Equal(t, expected, prompts.composeInstructions(options))
	}
}

func TestMissingPromptFileIsNamed(t *testing.T) {
	files := createPromptFiles()
	delete(files, "prompts/child-mode.md")

	_, err := LoadPrompts(files)

	assert.ErrorContains(t, err, "prompts/child-mode.md")
}
