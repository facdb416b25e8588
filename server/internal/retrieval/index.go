package retrieval

import (
	"io/fs"
	"slices"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
)

const (
	maxVerseCount = 5
	maxNoteCount  = 3

	minVerseScore = 0.3
	minNoteScore  = 0.6
	// clearScore is the score from which a hit shows what a message is about.
	clearScore = 0.9
	// A hit must reach this fraction of the best hit of its kind.
	minVerseFraction = 0.25
	minNoteFraction  = 0.6
)

// Result is what a reply is grounded in.
type Result struct {
	// VerseRefs lists up to five verses, best first.
	VerseRefs []string
	// Passages holds those verses and any matching notes, most relevant first.
	Passages []assistant.Passage
}

// Audience restricts the passages that a reader gets.
type Audience struct {
	// IsChild selects the child version of a note, and omits a note that has none.
	IsChild bool
	// FollowsCrisis omits every passage on the soul, death or release, even one that the user cites.
	FollowsCrisis bool
}

// Index searches the content. It is safe for concurrent use.
type Index struct {
	analyzer                    *analyzer
	numbers                     numberReader
	verses                      *verseIndex
	notes                       *noteIndex
	negationTerms, pronounTerms stringSet
}

// ranking holds the hits for a query, best first.
type ranking struct {
	query         query
	verses, notes []hit
}

// LoadIndex reads and indexes the content.
func LoadIndex(files fs.FS) (*Index, error) {
	words, err := readVocabulary()
	if err != nil {
		return nil, err
	}
	a := newAnalyzer(words)
	index := &Index{
		analyzer:      a,
		numbers:       newNumberReader(words.numberNames),
		negationTerms: a.collectTerms(words.Negations),
		pronounTerms:  a.collectTerms(words.Pronouns),
	}
	if index.verses, err = loadVerseIndex(files, a, words); err != nil {
		return nil, err
	}
	if index.notes, err = loadNoteIndex(files, a, words); err != nil {
		return nil, err
	}
	return index, nil
}

// Retrieve returns the passages for the last of messages, which is the user's, in language.
func (index *Index) Retrieve(messages []assistant.Message, language content.Language, audience Audience) Result {
	ranked := index.rankConversation(messages, audience)

	var result Result
	var versePassages, notePassages []assistant.Passage
	for _, hit := range ranked.verses {
		verse := index.verses.verses[hit.documentIndex]
		result.VerseRefs = append(result.VerseRefs, verse.Ref)
		versePassages = append(versePassages, createVersePassage(verse, language))
	}
	for _, hit := range ranked.notes {
		notePassages = append(notePassages, createNotePassage(index.notes.notes[hit.documentIndex], ranked.query, language, audience.IsChild))
	}
	// For a child, a note comes first in any case, since only notes have a child version.
	if audience.IsChild || getBestScore(ranked.notes) > getBestScore(ranked.verses) {
		result.Passages = slices.Concat(notePassages, versePassages)
	} else {
		result.Passages = slices.Concat(versePassages, notePassages)
	}
	return result
}

func (index *Index) rankQuery(q query, audience Audience) ranking {
	noteScores := index.notes.scoreNotes(q, audience)
	notes := selectBestHits(noteScores, max(minNoteScore, minNoteFraction*slices.Max(noteScores)), maxNoteCount)

	verseScores := index.verses.scoreVerses(q, audience)
	bestVerseScore := slices.Max(verseScores)
	// A question about a festival or a story shares stray words with verses that have nothing to do with it.
	if bestVerseScore < clearScore && getBestScore(notes) >= max(clearScore, 2*bestVerseScore) {
		return ranking{query: q, notes: notes}
	}
	verses := selectBestHits(verseScores, max(minVerseScore, minVerseFraction*bestVerseScore), maxVerseCount)
	return ranking{query: q, verses: verses, notes: notes}
}

func getBestScore(hits []hit) float64 {
	if len(hits) == 0 {
		return 0
	}
	return hits[0].score
}
