package chat

import (
	"unicode/utf8"

	"udaya/server/internal/assistant"
	"udaya/server/internal/safety"
)

// maxHistoryLength, in code points, leaves room for the system prompt and the reply in a small context window.
const maxHistoryLength = 6000

// removeDeclinedTurns drops each earlier user message that got a fixed reply, together with that reply.
// followsCrisis reports whether one of them got crisis support.
func removeDeclinedTurns(messages []assistant.Message, classifier *safety.Classifier) (kept []assistant.Message, followsCrisis bool) {
	lastIndex := len(messages) - 1
	action := safety.Answer
	for _, message := range messages[:lastIndex] {
		if message.Role == assistant.RoleUser {
			action = classifier.Classify(message.Text)
			followsCrisis = followsCrisis || action == safety.CrisisSupport
		}
		if action == safety.Answer {
			kept = append(kept, message)
		}
	}
	return append(kept, messages[lastIndex]), followsCrisis
}

// trimHistory keeps the newest messages that fit in maxHistoryLength, beginning with one from the user.
func trimHistory(messages []assistant.Message) []assistant.Message {
	startIndex := len(messages) - 1
	totalLength := 0
	for index := startIndex; index >= 0; index-- {
		totalLength += utf8.RuneCountInString(messages[index].Text)
		if totalLength > maxHistoryLength {
			break
		}
		if messages[index].Role == assistant.RoleUser {
			startIndex = index
		}
	}
	return messages[startIndex:]
}

// mergeConsecutiveTurns makes the roles alternate, which many chat templates require. A failed send
// leaves two user messages in a row.
func mergeConsecutiveTurns(messages []assistant.Message) []assistant.Message {
	var merged []assistant.Message
	for _, message := range messages {
		if lastIndex := len(merged) - 1; lastIndex >= 0 && merged[lastIndex].Role == message.Role {
			merged[lastIndex].Text += "\n\n" + message.Text
		} else {
			merged = append(merged, message)
		}
	}
	return merged
}
