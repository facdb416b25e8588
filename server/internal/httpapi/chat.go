package httpapi

import (
	"context"
	"net/http"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"udaya/server/api"
	"udaya/server/internal/assistant"
	"udaya/server/internal/chat"
	"udaya/server/internal/content"
	"udaya/server/internal/database"
)

const maxUserTextLength = 1000

// CreateChatReply streams the reply to the last message.
func (s *Server) CreateChatReply(ctx context.Context, request api.CreateChatReplyRequestObject) (api.CreateChatReplyResponseObject, error) {
	body := request.Body
	messages, err := convertMessages(body.Messages)
	if err != nil {
		return nil, err
	}
	account, err := s.getChatAccount(ctx, body.TimeZone)
	if err != nil {
		return nil, err
	}
	if body.MessageID == nil {
		body.MessageID = new(uuid.New())
	}
	reply, err := s.Chat.StartReply(ctx, chat.Request{
		Account:        account,
		ConversationID: body.ConversationID,
		MessageID:      *body.MessageID,
		Language:       content.Language(body.Language),
		ChildMode:      body.ChildMode,
		Messages:       messages,
	})
	if err != nil {
		return nil, err
	}
	return chatResponse(func(writer http.ResponseWriter) { streamReply(ctx, writer, reply) }), nil
}

// DeleteConversation deletes one of the install's conversations.
func (s *Server) DeleteConversation(ctx context.Context, request api.DeleteConversationRequestObject) (api.DeleteConversationResponseObject, error) {
	return api.DeleteConversation204Response{}, s.Chat.Store.DeleteConversation(ctx, getInstallID(ctx), request.ConversationID)
}

func (s *Server) getChatAccount(ctx context.Context, timeZone *string) (chat.Account, error) {
	localDate, err := getLocalDate(timeZone)
	if err != nil {
		return chat.Account{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, lookupTimeout)
	defer cancel()
	installID := getInstallID(ctx)
	isPremium, err := s.Subscriptions.HasPremium(ctx, installID)
	return chat.Account{InstallID: installID, LocalDate: localDate, IsPremium: isPremium}, err
}

// convertMessages applies the rules that depend on a message's role, and drops earlier messages that are blank.
func convertMessages(apiMessages []api.ChatMessage) ([]assistant.Message, error) {
	lastMessage := apiMessages[len(apiMessages)-1]
	if lastMessage.Role != api.ChatMessageRoleUser {
		return nil, newInvalidRequestError("the last of messages must have the role user")
	}
	if isBlank(lastMessage.Text) {
		return nil, newInvalidRequestError("the last of messages must have a visible character in its text")
	}
	var messages []assistant.Message
	for index, message := range apiMessages {
		if length := utf8.RuneCountInString(message.Text); message.Role == api.ChatMessageRoleUser && length > maxUserTextLength {
			return nil, newInvalidRequestError(
				"messages[%d].text must have at most %d code points, received %d", index, maxUserTextLength, length)
		}
		if !isBlank(message.Text) {
			text := strings.TrimSpace(database.RemoveNULCharacters(message.Text))
			messages = append(messages, assistant.Message{Role: assistant.Role(message.Role), Text: text})
		}
	}
	return messages, nil
}

// isBlank reports whether text has only whitespace, control and zero-width characters.
func isBlank(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool {
		return !unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf)
	})
}

// chatResponse writes straight to the connection, where the generated response type would need a pipe.
type chatResponse func(writer http.ResponseWriter)

func (writeResponse chatResponse) VisitCreateChatReplyResponse(writer http.ResponseWriter) error {
	writeResponse(writer)
	return nil
}

// streamReply ignores a failure to write the last event, which means that the client has left.
func streamReply(ctx context.Context, writer http.ResponseWriter, reply chat.Reply) {
	stream := openEventStream(writer)
	defer stream.stopHeartbeats()

	outcome, err := reply.StreamText(ctx, func(text string) error {
		return stream.writeEvent("delta", api.ChatDeltaEvent{Text: text})
	})
	stream.stopHeartbeats()
	if err != nil {
		_ = stream.writeEvent("error", api.ChatErrorEvent{Code: api.ChatErrorEventCodeUnavailable, Message: unavailableMessage})
		return
	}
	_ = stream.writeEvent("done", api.ChatDoneEvent{
		SafetyAction: api.SafetyAction(outcome.SafetyAction),
		// Appending to an empty slice encodes a nil list as [].
		Citations:             append([]string{}, outcome.Citations...),
		RelatedVerseRefs:      append([]string{}, outcome.RelatedVerseRefs...),
		RemainingMessageCount: outcome.RemainingMessageCount,
		IsTruncated:           outcome.IsTruncated,
	})
}
