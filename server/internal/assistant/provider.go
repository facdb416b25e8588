package assistant

import (
	"context"
	"strings"

	"udaya/server/internal/content"
)

// Role is the author of a Message.
type Role string

// The roles of a conversation.
const (
	RoleUser      Role = "user"
	RoleAssistant Role = "assistant"
)

// Message is one turn of a conversation.
type Message struct {
	Role Role
	Text string
}

// Passage is text from content/ that a reply is grounded in, already in the reply's language.
type Passage struct {
	// Title is how a reply names the passage, such as "Gita 2.47" or "Diwali".
	Title string
	// VerseRef is set for a Gita verse only.
	VerseRef string
	// Source is the book and section of a note.
	Source string
	// Quotation is the original wording of a verse or hymn.
	Quotation string
	// Text is the meaning or explanation.
	Text string
	// Lesson is the application to daily life.
	Lesson string
}

// Request asks for one reply.
type Request struct {
	// Instructions are the rules for the reply. They never hold user text.
	Instructions string
	Passages     []Passage
	// Messages alternate between the roles, and begin and end with the user.
	Messages  []Message
	Language  content.Language
	ChildMode bool
	// IsChat is true when a user wrote Messages, and false for a horoscope or Kundli text.
	IsChat bool
}

// Completion describes a reply that ended successfully.
type Completion struct {
	// IsTruncated is true when the reply reached the length limit.
	IsTruncated bool
}

// Provider is the AssistantProvider: the only way in which the server reaches a model.
type Provider interface {
	// StreamReply calls onText with each part of a non-empty reply, in order and on the calling goroutine.
	// It stops with an error when onText fails or ctx is cancelled.
	StreamReply(ctx context.Context, request Request, onText func(text string) error) (Completion, error)
}

// CollectReply returns a whole reply, for callers that do not stream.
func CollectReply(ctx context.Context, provider Provider, request Request) (string, Completion, error) {
	var reply strings.Builder
	completion, err := provider.StreamReply(ctx, request, func(text string) error {
		reply.WriteString(text)
		return nil
	})
	if err != nil {
		return "", Completion{}, err
	}
	return strings.TrimSpace(reply.String()), completion, nil
}

// FormatSystemPrompt returns the instructions followed by the passages.
func (r Request) FormatSystemPrompt() string {
	lines := []string{r.Instructions}
	for _, passage := range r.Passages {
		lines = append(lines, "", "## "+passage.Title)
		for _, field := range []struct{ label, value string }{
			{"Source: ", passage.Source},
			{"Original: ", passage.Quotation},
			{"", passage.Text},
			{"Lesson: ", passage.Lesson},
		} {
			if field.value != "" {
				lines = append(lines, field.label+field.value)
			}
		}
	}
	return strings.Join(lines, "\n")
}
