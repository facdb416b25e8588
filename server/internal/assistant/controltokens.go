package assistant

import "regexp"

// controlTokenPattern matches the turn markers of common chat templates: ChatML, Llama, DeepSeek, Gemma and Mistral.
var controlTokenPattern = regexp.MustCompile(`<[|｜]|</?s>|<(?:start|end)_of_turn>|<</?SYS>>|\[/?(?:INST|SYSTEM_PROMPT)\]`)

// escapeControlTokens inserts a space after the first character of each turn marker in text. Model servers
// tokenise the rendered template as a whole, so an intact marker in a message could start a system turn.
func escapeControlTokens(text string) string {
	return controlTokenPattern.ReplaceAllStringFunc(text, func(token string) string {
		return token[:1] + " " + token[1:]
	})
}
