package retrieval

import (
	"cmp"
	"io/fs"
	"maps"
	"math"
	"slices"
	"strings"
	"unicode"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
	"udaya/server/internal/verseref"
)

const maxVerseCount = 5

// Result is what a reply is grounded in.
type Result struct {
	// VerseRefs lists up to five verses, best first.
	VerseRefs []string
	// Passages holds those verses and any matching notes, most relevant first.
	Passages []assistant.Passage
}

type deity struct {
	Name               string   `json:"name"`
	NameHi             string   `json:"nameHi"`
	Aliases            []string `json:"aliases"`
	Description        string   `json:"description"`
	DescriptionHi      string   `json:"descriptionHi"`
	ChildDescription   string   `json:"childDescription"`
	ChildDescriptionHi string   `json:"childDescriptionHi"`
}

// Index searches the content. It is safe for concurrent use.
type Index struct {
	versesByRef map[string]content.Verse
	refsByWord  map[string][]string
	deities     []deity
}

// LoadIndex reads and indexes the content.
func LoadIndex(files fs.FS) (*Index, error) {
	verses, err := content.ReadVerses(files)
	if err != nil {
		return nil, err
	}
	deities, err := content.ReadJSON[[]deity](files, "deities.json")
	if err != nil {
		return nil, err
	}
	index := &Index{versesByRef: map[string]content.Verse{}, refsByWord: map[string][]string{}, deities: deities}
	for _, verse := range verses {
		index.versesByRef[verse.Ref] = verse
		texts := append([]string{verse.Sanskrit, verse.MeaningEn, verse.MeaningHi, verse.Lesson, verse.LessonHi}, verse.Topics...)
		for _, word := range listWords(strings.Join(texts, " ")) {
			index.refsByWord[word] = append(index.refsByWord[word], verse.Ref)
		}
	}
	return index, nil
}

// Retrieve returns the passages for the last of messages, which is the user's, in language.
// With childMode, a note gives only its child version.
func (index *Index) Retrieve(messages []assistant.Message, language content.Language, childMode bool) Result {
	question := messages[len(messages)-1].Text
	words := listWords(question)
	result := Result{Passages: index.findDeityPassages(words, language, childMode)}

	refs := verseref.FindInQuery(question)
	if len(refs) == 0 {
		refs = index.rankVerses(words)
	}
	for _, ref := range refs[:min(len(refs), maxVerseCount)] {
		verse := index.versesByRef[ref]
		result.VerseRefs = append(result.VerseRefs, ref)
		result.Passages = append(result.Passages, assistant.Passage{
			Title:     language.SelectText("Gita ", "गीता ") + ref,
			VerseRef:  ref,
			Quotation: verse.Sanskrit,
			Text:      language.SelectText(verse.MeaningEn, verse.MeaningHi),
			Lesson:    language.SelectText(verse.Lesson, verse.LessonHi),
		})
	}
	return result
}

func (index *Index) findDeityPassages(words []string, language content.Language, childMode bool) []assistant.Passage {
	var passages []assistant.Passage
	for _, deity := range index.deities {
		isNamed := slices.ContainsFunc(append([]string{deity.Name, deity.NameHi}, deity.Aliases...), func(name string) bool {
			return slices.Contains(words, strings.ToLower(name))
		})
		if !isNamed {
			continue
		}
		text := language.SelectText(deity.Description, deity.DescriptionHi)
		if childMode {
			text = language.SelectText(deity.ChildDescription, deity.ChildDescriptionHi)
		}
		passages = append(passages, assistant.Passage{Title: language.SelectText(deity.Name, deity.NameHi), Text: text})
	}
	return passages
}

// rankVerses orders verses by the summed inverse document frequency of the words that they contain.
func (index *Index) rankVerses(words []string) []string {
	scores := map[string]float64{}
	for _, word := range words {
		refs := index.refsByWord[word]
		for _, ref := range refs {
			scores[ref] += math.Log(float64(len(index.versesByRef)) / float64(len(refs)))
		}
	}
	return slices.SortedFunc(maps.Keys(scores), func(first, second string) int {
		return cmp.Or(cmp.Compare(scores[second], scores[first]), cmp.Compare(first, second))
	})
}

func listWords(text string) []string {
	words := strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.In(character, unicode.L, unicode.M)
	})
	slices.Sort(words)
	return slices.Compact(words)
}
