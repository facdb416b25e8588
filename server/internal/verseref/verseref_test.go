package verseref

import (
	"os"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/content"
)

var contentFiles = os.DirFS("../../../content")

type referenceCase struct {
	Text string   `json:"text"`
	Refs []string `json:"refs"`
}

type referenceCases struct {
	Queries   []referenceCase `json:"queries"`
	Questions []referenceCase `json:"questions"`
	Replies   []referenceCase `json:"replies"`
}

func readCases(t testing.TB) referenceCases {
	t.Helper()
	cases, err := content.ReadJSON[referenceCases](contentFiles, "gita/reference-cases.json")
	require.NoError(t, err)
	return cases
}

func TestFindInQueryReadsWhatUsersType(t *testing.T) {
	cases := readCases(t)
	for _, testCase := range slices.Concat(cases.Queries, cases.Questions) {
		assert.Equal(t, testCase.Refs, FindInQuery(testCase.Text), testCase.Text)
	}
}

func TestFindCitationsReadsOnlyNumbersNamedAsVerses(t *testing.T) {
	for _, testCase := range readCases(t).Replies {
		assert.Equal(t, testCase.Refs, FindCitations(testCase.Text), testCase.Text)
	}
}

func TestVerseCountsMatchTheBundledChapters(t *testing.T) {
	chapters, err := content.ReadJSON[[]struct{ VerseCount int }](contentFiles, "gita/chapters.json")
	require.NoError(t, err)

	require.Len(t, chapters, len(verseCounts))
	for index, chapter := range chapters {
		assert.Equal(t, chapter.VerseCount, verseCounts[index], "chapter %d", index+1)
	}
}

func FuzzFindReferences(f *testing.F) {
	cases := readCases(f)
	for _, testCase := range slices.Concat(cases.Queries, cases.Questions, cases.Replies) {
		f.Add(testCase.Text)
	}
	refPattern := regexp.MustCompile(`^([1-9]|1[0-8])\.[1-9]\d?$`)

	f.Fuzz(func(t *testing.T, text string) {
		queryRefs := FindInQuery(text)

		assert.Subset(t, queryRefs, FindCitations(text))
		assert.Len(t, slices.Compact(slices.Sorted(slices.Values(queryRefs))), len(queryRefs))
		for _, ref := range queryRefs {
			assert.Regexp(t, refPattern, ref)
			assert.Equal(t, []string{ref}, FindCitations("Gita "+ref))
		}
	})
}
