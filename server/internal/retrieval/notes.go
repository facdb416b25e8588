package retrieval

import (
	"io/fs"
	"slices"
	"strings"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
)

const (
	noteProseWeight = 0.6
	// titleBonus ranks the note whose title is a name above those that have it as an alias.
	titleBonus = 0.15
	// maxLyricsLineCount keeps a long hymn from filling the model's context.
	maxLyricsLineCount = 12
)

// noteIndex ranks notes by name, prose and quoted lyrics.
type noteIndex struct {
	notes         []note
	titles, names phraseIndex
	prose         proseIndex
	lyrics        quotationIndex
	// mortalityIndexes lists the notes that mention the soul, death or release.
	mortalityIndexes []int
}

func loadNoteIndex(files fs.FS, a *analyzer, words vocabulary) (*noteIndex, error) {
	notes, err := readNotes(files)
	if err != nil {
		return nil, err
	}
	n := &noteIndex{notes: notes, titles: newPhraseIndex(), names: newPhraseIndex()}
	var lyrics []string
	for index, note := range notes {
		titles := []string{strings.TrimPrefix(note.Title, "The "), note.TitleHi}
		names := slices.Concat(titles, note.Aliases)
		n.titles.addPhrases(a, index, titles, false)
		n.names.addPhrases(a, index, names, false)
		n.prose.addDocument(a, proseField{strings.Join(names, " "), 1}, proseField{note.Text + " " + note.TextHi, 1})
		lyrics = append(lyrics, note.lyrics)
	}
	n.lyrics = newQuotationIndex(lyrics, lyricsMode)
	n.mortalityIndexes = n.prose.findDocuments(a.collectTerms(words.MortalityWords))
	return n, nil
}

// scoreNotes returns a score for each note. A note that audience must not get scores 0.
func (n *noteIndex) scoreNotes(q query, audience Audience) []float64 {
	scores := n.prose.scoreDocuments(q.keywords)
	nameScores, titleScores := n.names.scoreOwners(q), n.titles.scoreOwners(q)
	for index := range scores {
		scores[index] = noteProseWeight*q.scaleProseScore(scores[index]) + nameScores[index] + titleBonus*titleScores[index]
	}
	n.lyrics.addScores(scores, q.words)
	for index, note := range n.notes {
		if audience.IsChild && note.ChildText == "" {
			scores[index] = 0
		}
	}
	if audience.FollowsCrisis {
		clearScores(scores, n.mortalityIndexes)
	}
	return scores
}

func createNotePassage(note note, q query, language content.Language, childMode bool) assistant.Passage {
	text := language.SelectText(note.Text, note.TextHi)
	if childMode {
		text = language.SelectText(note.ChildText, note.ChildTextHi)
	}
	return assistant.Passage{
		Title:     language.SelectText(note.Title, note.TitleHi),
		Source:    language.SelectText(note.Source, note.SourceHi),
		Quotation: excerptLyrics(note.lyrics, q),
		Text:      text,
	}
}

// excerptLyrics returns up to maxLyricsLineCount lines, from the line that q quotes or else from the first.
func excerptLyrics(lyrics string, q query) string {
	lines := strings.Split(lyrics, "\n")
	if len(lines) <= maxLyricsLineCount {
		return lyrics
	}
	scores := make([]float64, len(lines))
	newQuotationIndex(lines, lyricsMode).addScores(scores, q.words)
	start := slices.Index(scores, slices.Max(scores))
	return strings.Join(lines[start:min(len(lines), start+maxLyricsLineCount)], "\n")
}
