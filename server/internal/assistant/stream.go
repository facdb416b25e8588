package assistant

import (
	"bufio"
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"
)

const (
	initialLineBufferSize = 512
	maxLineSize           = 256 * 1024
	// maxReplySize truncates the reply of a server that ignores max_tokens.
	maxReplySize = 64 * 1024
)

type chunk struct {
	Error   any `json:"error"`
	Choices []struct {
		Delta struct {
			Content string `json:"content"`
		} `json:"delta"`
		FinishReason string `json:"finish_reason"`
	} `json:"choices"`
}

// readStream passes the reply text of a chat completions event stream to onText, without reasoning.
// Success needs a finish_reason of "stop" or "length" and some text; [DONE] alone proves nothing.
// Errors quote nothing that the model wrote.
func readStream(stream io.Reader, onText func(string) error) (Completion, error) {
	scanner := bufio.NewScanner(stream)
	scanner.Buffer(make([]byte, initialLineBufferSize), maxLineSize)
	var filter reasoningFilter
	replySize := 0

	for scanner.Scan() {
		data, isData := bytes.CutPrefix(scanner.Bytes(), []byte("data:"))
		data = bytes.TrimSpace(data)
		if !isData || len(data) == 0 {
			continue
		}
		if string(data) == "[DONE]" {
			return Completion{}, errors.New("model sent [DONE] without a finish_reason")
		}
		text, finishReason, err := parseChunk(data)
		if err != nil {
			return Completion{}, err
		}
		if text = filter.removeReasoning(text); text != "" {
			replySize += len(text)
			if err := onText(text); err != nil {
				return Completion{}, err
			}
		}
		if finishReason != "" {
			return createCompletion(finishReason, replySize)
		}
		if replySize >= maxReplySize {
			return Completion{IsTruncated: true}, nil
		}
	}
	if err := scanner.Err(); err != nil {
		return Completion{}, transientError{fmt.Errorf("read model stream: %w", err)}
	}
	return Completion{}, transientError{errors.New("model stream ended without a finish_reason")}
}

func parseChunk(data []byte) (text, finishReason string, err error) {
	var parsed chunk
	if json.Unmarshal(data, &parsed) != nil {
		return "", "", fmt.Errorf("model sent a malformed chunk of %d bytes", len(data))
	}
	if parsed.Error != nil {
		return "", "", errors.New("model sent an error frame")
	}
	if len(parsed.Choices) == 0 {
		return "", "", nil
	}
	choice := parsed.Choices[0]
	return strings.ReplaceAll(choice.Delta.Content, "\x00", ""), choice.FinishReason, nil
}

func createCompletion(finishReason string, replySize int) (Completion, error) {
	if finishReason != "stop" && finishReason != "length" {
		return Completion{}, fmt.Errorf("model stopped with finish_reason %.32q", finishReason)
	}
	if replySize == 0 {
		return Completion{}, fmt.Errorf("model stopped with finish_reason %q and no text", finishReason)
	}
	return Completion{IsTruncated: finishReason == "length"}, nil
}
