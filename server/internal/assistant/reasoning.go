package assistant

import (
	"strings"
	"unicode"
)

const (
	openingTag = "<think>"
	closingTag = "</think>"
)

// reasoningFilter removes leading whitespace and <think> blocks from a reply, whose tags may span chunks.
type reasoningFilter struct {
	pendingText     string
	isInBlock       bool
	hasReplyStarted bool
}

// removeReasoning takes the next chunk and returns the text that is now known to belong to the reply.
func (f *reasoningFilter) removeReasoning(text string) string {
	if f.hasReplyStarted {
		return text
	}
	text = f.pendingText + text
	for {
		if f.isInBlock {
			_, remainder, isClosed := strings.Cut(text, closingTag)
			if !isClosed {
				f.pendingText = text[max(0, len(text)-len(closingTag)):]
				return ""
			}
			text = remainder
		}
		text = strings.TrimLeftFunc(text, unicode.IsSpace)
		if text, f.isInBlock = strings.CutPrefix(text, openingTag); !f.isInBlock {
			break
		}
	}
	if strings.HasPrefix(openingTag, text) {
		f.pendingText = text
		return ""
	}
	f.hasReplyStarted = true
	return text
}
