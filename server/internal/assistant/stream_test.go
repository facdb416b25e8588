package assistant

import (
	"encoding/json"
	"io"
	"strings"
	"testing"
	"testing/iotest"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	stopChunk = `data: {"choices":[{"delta":{},"finish_reason":"stop"}]}` + "\n\n"
	doneLine  = "data: [DONE]\n\n"
)

func formatChunks(texts ...string) string {
	var stream strings.Builder
	for _, text := range texts {
		encodedText, _ := json.Marshal(text)
		stream.WriteString(`data: {"choices":[{"delta":{"content":` + string(encodedText) + `},"finish_reason":null}]}` + "\n\n")
	}
	return stream.String()
}

func readText(stream io.Reader) (string, Completion, error) {
	var text strings.Builder
	completion, err := readStream(stream, func(part string) error {
		text.WriteString(part)
		return nil
	})
	return text.String(), completion, err
}

var completeStreams = map[string]struct{ stream, expectedText string }{
	"text in several chunks":  {formatChunks("कर्म ", "करो 🙏") + stopChunk + doneLine, "कर्म करो 🙏"},
	"text in the last chunk":  {`data:{"choices":[{"delta":{"content":"Om"},"finish_reason":"stop"}]}`, "Om"},
	"CRLF line ends":          {strings.ReplaceAll(formatChunks("Om")+stopChunk, "\n", "\r\n"), "Om"},
	"comment and usage chunk": {": ping\n\n" + `data: {"choices":[],"usage":{}}` + "\n\n" + formatChunks("Om") + stopChunk, "Om"},
	"reasoning fields": {
		`data: {"choices":[{"delta":{"content":null,"reasoning":"a","reasoning_content":"b"}}]}` + "\n\n" + formatChunks("Om") + stopChunk, "Om",
	},
	"think block across chunks":   {formatChunks("\n<th", "ink>private</", "think>\n\n", "Om") + stopChunk, "Om"},
	"text that starts like a tag": {formatChunks("<th", "ree> gunas") + stopChunk, "<three> gunas"},
	"think tag inside the reply":  {formatChunks("Write ", "<think>") + stopChunk, "Write <think>"},
	"NUL character":               {formatChunks("O\x00m") + stopChunk, "Om"},
}

var failedStreams = map[string]string{
	"no finish_reason":         formatChunks("private"),
	"[DONE] alone":             formatChunks("private") + doneLine,
	"error frame":              formatChunks("Om") + `data: {"error":{"message":"private"}}` + "\n\n" + stopChunk,
	"malformed chunk":          "data: {private\n\n" + stopChunk,
	"aborted":                  formatChunks("private") + strings.Replace(stopChunk, "stop", "abort", 1),
	"no text":                  formatChunks(" \n") + stopChunk,
	"unclosed think block":     formatChunks("<think>private") + stopChunk,
	"a body that is no stream": `{"choices":[{"message":{"content":"private"}}]}`,
}

func TestCompleteStreamGivesItsText(t *testing.T) {
	for name, testCase := range completeStreams {
		t.Run(name, func(t *testing.T) {
			text, completion, err := readText(iotest.OneByteReader(strings.NewReader(testCase.stream)))

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedText, text)
			assert.False(t, completion.IsTruncated)
		})
	}
}

func TestFailedStreamGivesAnErrorThatQuotesNoText(t *testing.T) {
	for name, stream := range failedStreams {
		t.Run(name, func(t *testing.T) {
			_, _, err := readText(strings.NewReader(stream))

			require.Error(t, err)
			assert.NotContains(t, err.Error(), "private")
		})
	}
}

func TestEndlessReplyIsTruncated(t *testing.T) {
	text, completion, err := readText(strings.NewReader(strings.Repeat(formatChunks(strings.Repeat("a", 1024)), 100)))

	require.NoError(t, err)
	assert.Len(t, text, maxReplySize)
	assert.True(t, completion.IsTruncated)
}

func FuzzReadStream(f *testing.F) {
	for _, testCase := range completeStreams {
		f.Add(testCase.stream)
	}
	for _, stream := range failedStreams {
		f.Add(stream)
	}

	f.Fuzz(func(t *testing.T, stream string) {
		text, _, err := readText(strings.NewReader(stream))

		assert.True(t, utf8.ValidString(text))
		assert.NotContains(t, text, "\x00")
		if err == nil {
			assert.NotEmpty(t, strings.TrimSpace(text))
		}
	})
}

func FuzzReasoningFilterIgnoresChunkBoundaries(f *testing.F) {
	f.Add(" <think>a</think> <think>b</think> Om")
	f.Add("<think>कर्म</thin</think>ॐ")
	f.Add("<thin")

	f.Fuzz(func(t *testing.T, reply string) {
		if !utf8.ValidString(reply) {
			t.Skip()
		}
		var wholeFilter, splitFilter reasoningFilter
		var splitText strings.Builder
		for _, character := range reply {
			splitText.WriteString(splitFilter.removeReasoning(string(character)))
		}

		assert.Equal(t, wholeFilter.removeReasoning(reply), splitText.String())
	})
}
