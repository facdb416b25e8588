package retrieval

import (
	"index/suffixarray"
	"regexp"
	"slices"

	"udaya/server/internal/spelling"
)

const (
	gramLength = 6
	// maxGramGap is the distance between matching n-grams that still continues a quotation, past a misspelling.
	maxGramGap = gramLength + 4
	// letterWeight is the score of each letter of a quotation beyond what matches by chance.
	letterWeight = 0.3
)

// quotationMode adapts matching to a kind of text.
type quotationMode struct {
	foldWords func(words []string) string
	// chanceLength is the number of letters that a message can share with the text without quoting it.
	chanceLength int
}

var (
	verseMode  = quotationMode{foldWords: spelling.FoldSanskrit, chanceLength: 9}
	lyricsMode = quotationMode{foldWords: spelling.FoldLyrics, chanceLength: 10}
)

var speakerLinePattern = regexp.MustCompile(`^.*वाच\n`)

// quotationIndex finds quotations of verses or lyrics by the character n-grams of their folded spelling.
type quotationIndex struct {
	quotationMode
	suffixes *suffixarray.Index
	// endOffsets holds the end of each document in the indexed text.
	endOffsets []int
}

func newQuotationIndex(texts []string, mode quotationMode) quotationIndex {
	var text []byte
	var endOffsets []int
	for _, original := range texts {
		text = append(text, mode.foldWords(spelling.SplitWords(speakerLinePattern.ReplaceAllString(original, "")))...)
		text = append(text, '\n')
		endOffsets = append(endOffsets, len(text))
	}
	return quotationIndex{quotationMode: mode, suffixes: suffixarray.New(text), endOffsets: endOffsets}
}

// addScores adds to each document's score the evidence of a quotation.
func (q quotationIndex) addScores(scores []float64, words []string) {
	for documentIndex, length := range q.measureLengths(words) {
		scores[documentIndex] += letterWeight * float64(max(0, length-q.chanceLength))
	}
}

// measureLengths returns, by document index, how many of its letters the longest quotation in words has.
func (q quotationIndex) measureLengths(words []string) map[int]int {
	type run struct{ queryOffset, textOffset, length int }
	key := []byte(q.foldWords(words))
	runs := map[int][]run{}
	lengths := map[int]int{}
	for queryOffset := 0; queryOffset+gramLength <= len(key); queryOffset++ {
		for _, textOffset := range q.suffixes.Lookup(key[queryOffset:queryOffset+gramLength], -1) {
			documentIndex, _ := slices.BinarySearch(q.endOffsets, textOffset+1)
			current := run{queryOffset, textOffset, gramLength}
			recentRuns := slices.DeleteFunc(runs[documentIndex], func(r run) bool { return queryOffset-r.queryOffset > maxGramGap })
			for _, previous := range recentRuns {
				queryGap, textGap := queryOffset-previous.queryOffset, textOffset-previous.textOffset
				if queryGap > 0 && textGap > 0 && textGap <= maxGramGap {
					current.length = max(current.length, previous.length+min(queryGap, textGap, gramLength))
				}
			}
			runs[documentIndex] = append(recentRuns, current)
			lengths[documentIndex] = max(lengths[documentIndex], current.length)
		}
	}
	return lengths
}
