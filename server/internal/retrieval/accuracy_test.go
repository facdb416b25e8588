package retrieval_test

import (
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const minHitRate = 0.9

func TestFindsAnAcceptedVerseForNineInTenQuestions(t *testing.T) {
	paths, err := filepath.Glob("testdata/questions-*.txt")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		t.Run(filepath.Base(path), func(t *testing.T) {
			data, err := os.ReadFile(path)
			require.NoError(t, err)
			hitCount, questionCount := 0, 0
			for line := range strings.Lines(string(data)) {
				acceptedRefs, question, isCase := strings.Cut(strings.TrimSpace(line), " | ")
				if !isCase || strings.HasPrefix(line, "#") {
					continue
				}
				questionCount++
				refs := retrieveInEnglish(t, question).VerseRefs
				if slices.ContainsFunc(strings.Fields(acceptedRefs), func(ref string) bool { return slices.Contains(refs, ref) }) {
					hitCount++
				} else {
					t.Logf("miss %q: received %v, expected one of [%s]", question, refs, acceptedRefs)
				}
			}
			t.Logf("%d of %d", hitCount, questionCount)
			assert.GreaterOrEqual(t, float64(hitCount)/float64(questionCount), minHitRate)
		})
	}
}
