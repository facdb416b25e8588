package chat

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"udaya/server/internal/assistant"
)

func newUserMessage(text string) assistant.Message {
	return assistant.Message{Role: assistant.RoleUser, Text: text}
}

func newAssistantMessage(text string) assistant.Message {
	return assistant.Message{Role: assistant.RoleAssistant, Text: text}
}

func TestTrimHistoryDropsTheOldestTurnsThatDoNotFit(t *testing.T) {
	longReply := newAssistantMessage(strings.Repeat("क", maxHistoryLength*2/3))
	messages := []assistant.Message{newUserMessage("1"), longReply, newUserMessage("2"), longReply, newUserMessage("3")}

	assert.Equal(t, messages[2:], trimHistory(messages))
}

func TestTrimHistoryBeginsWithTheUser(t *testing.T) {
	messages := []assistant.Message{newAssistantMessage("Namaste"), newUserMessage("Who is Ram?")}

	assert.Equal(t, messages[1:], trimHistory(messages))
}

func TestConsecutiveTurnsOfOneRoleAreMerged(t *testing.T) {
	messages := []assistant.Message{newUserMessage("Who is Ram?"), newUserMessage("And Sita?")}

	assert.Equal(t, []assistant.Message{newUserMessage("Who is Ram?\n\nAnd Sita?")}, mergeConsecutiveTurns(messages))
}
