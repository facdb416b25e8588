package content

import (
	"encoding/json"
	"fmt"
	"io/fs"
	"strings"
)

// Language is a language that replies are written in.
type Language string

// The supported languages.
const (
	English Language = "en"
	Hindi   Language = "hi"
)

// SelectText returns the one of the two texts that is in the language.
func (language Language) SelectText(englishText, hindiText string) string {
	if language == Hindi {
		return hindiText
	}
	return englishText
}

// ReadJSON decodes the file at path.
func ReadJSON[T any](files fs.FS, path string) (T, error) {
	var value T
	data, err := fs.ReadFile(files, path)
	if err != nil {
		return value, fmt.Errorf("read content: %w", err)
	}
	if err := json.Unmarshal(data, &value); err != nil {
		return value, fmt.Errorf("decode content file %s: %w", path, err)
	}
	return value, nil
}

// ReadJSONLists concatenates the JSON arrays in the files that match pattern, in order of path.
func ReadJSONLists[T any](files fs.FS, pattern string) ([]T, error) {
	paths, err := fs.Glob(files, pattern)
	if err != nil {
		return nil, fmt.Errorf("list content files %s: %w", pattern, err)
	}
	var items []T
	for _, path := range paths {
		fileItems, err := ReadJSON[[]T](files, path)
		if err != nil {
			return nil, err
		}
		items = append(items, fileItems...)
	}
	return items, nil
}

// ReadPrompt returns the text of prompts/<name>.md.
func ReadPrompt(files fs.FS, name string) (string, error) {
	data, err := fs.ReadFile(files, "prompts/"+name+".md")
	if err != nil {
		return "", fmt.Errorf("read prompt: %w", err)
	}
	return strings.TrimSpace(string(data)), nil
}
