package guidance

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"strings"
	"unicode"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
	"udaya/server/internal/database"
	"udaya/server/internal/verseref"
)

// minScriptRatio is the share of a text's letters that must be in the script of its language.
const minScriptRatio = 0.8

// ErrTextRejected means that the model answered with text that must not be shown.
var ErrTextRejected = errors.New("the model's text was rejected")

// Brief is what the model writes one text from.
type Brief struct {
	Language content.Language
	// Facts states the positions that the text is about.
	Facts    string
	Passages []assistant.Passage
}

type blockedWords struct {
	Words    []string `json:"words"`
	Prefixes []string `json:"prefixes"`
}

// Writer asks the model for one kind of text.
type Writer struct {
	provider                        assistant.Provider
	rules, englishRules, hindiRules string
	blockedWords                    blockedWords
}

// LoadWriter returns a Writer that follows prompts/<promptName>.md.
func LoadWriter(files fs.FS, promptName string, provider assistant.Provider) (*Writer, error) {
	rules, rulesErr := content.ReadPrompt(files, promptName)
	englishRules, englishErr := content.ReadPrompt(files, "language-en")
	hindiRules, hindiErr := content.ReadPrompt(files, "language-hi")
	words, wordsErr := content.ReadJSON[blockedWords](files, "guidance/blocked-words.json")
	if err := errors.Join(rulesErr, englishErr, hindiErr, wordsErr); err != nil {
		return nil, err
	}
	return &Writer{provider: provider, rules: rules, englishRules: englishRules, hindiRules: hindiRules, blockedWords: words}, nil
}

// WriteText returns the model's text, or ErrTextRejected when it is truncated or fails ScreenText.
func (w *Writer) WriteText(ctx context.Context, brief Brief) (string, error) {
	text, completion, err := assistant.CollectReply(ctx, w.provider, assistant.Request{
		Instructions: w.rules + "\n\n" + brief.Language.SelectText(w.englishRules, w.hindiRules),
		Passages:     brief.Passages,
		Messages:     []assistant.Message{{Role: assistant.RoleUser, Text: brief.Facts}},
		Language:     brief.Language,
	})
	if err != nil {
		return "", fmt.Errorf("call the model: %w", err)
	}
	if completion.IsTruncated {
		return "", fmt.Errorf("%w: it reached the length limit", ErrTextRejected)
	}
	// The app shows plain text, and models add Markdown emphasis even when told not to.
	text = strings.ReplaceAll(database.RemoveNULCharacters(text), "*", "")
	if err := w.ScreenText(text, brief); err != nil {
		return "", err
	}
	return text, nil
}

// ScreenText returns ErrTextRejected when text has a blocked word, is in the script of another language,
// or names a verse that is not in brief.
func (w *Writer) ScreenText(text string, brief Brief) error {
	words := strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.In(character, unicode.Letter, unicode.Mark)
	})
	if index := slices.IndexFunc(words, w.blockedWords.containsWord); index >= 0 {
		return fmt.Errorf("%w: it has the blocked word %q", ErrTextRejected, words[index])
	}
	if !isInScript([]rune(strings.Join(words, "")), brief.Language) {
		return fmt.Errorf("%w: it is not in the script of language %q", ErrTextRejected, brief.Language)
	}
	for _, ref := range verseref.FindCitations(text) {
		if !slices.ContainsFunc(brief.Passages, func(passage assistant.Passage) bool { return passage.VerseRef == ref }) {
			return fmt.Errorf("%w: it names verse %s, which it was not given", ErrTextRejected, ref)
		}
	}
	return nil
}

func (b blockedWords) containsWord(word string) bool {
	return slices.Contains(b.Words, word) ||
		slices.ContainsFunc(b.Prefixes, func(prefix string) bool { return strings.HasPrefix(word, prefix) })
}

func isInScript(letters []rune, language content.Language) bool {
	script := unicode.Latin
	if language == content.Hindi {
		script = unicode.Devanagari
	}
	matchCount := 0
	for _, letter := range letters {
		if unicode.Is(script, letter) {
			matchCount++
		}
	}
	return matchCount > 0 && float64(matchCount) >= minScriptRatio*float64(len(letters))
}
