package retrieval

import (
	"fmt"
	"io/fs"
	"strings"

	"udaya/server/internal/content"
)

// note is any content other than a verse. Its fields are those of content/notes; the other sources convert to it.
type note struct {
	Title       string   `json:"title"`
	TitleHi     string   `json:"titleHi"`
	Aliases     []string `json:"aliases"`
	Source      string   `json:"source"`
	SourceHi    string   `json:"sourceHi"`
	Text        string   `json:"text"`
	TextHi      string   `json:"textHi"`
	ChildText   string   `json:"childText"`
	ChildTextHi string   `json:"childTextHi"`
	// lyrics is set for a track only.
	lyrics string
}

// namedItem holds the fields that deities, festivals, Ekadashis, Navratri days and chapters have in common.
type namedItem struct {
	ID      string   `json:"id"`
	Name    string   `json:"name"`
	NameHi  string   `json:"nameHi"`
	Aliases []string `json:"aliases"`
}

func (item namedItem) createNote(text, textHi string) note {
	return note{Title: item.Name, TitleHi: item.NameHi, Aliases: item.Aliases, Text: text, TextHi: textHi}
}

type deity struct {
	namedItem
	Description        string `json:"description"`
	DescriptionHi      string `json:"descriptionHi"`
	ChildDescription   string `json:"childDescription"`
	ChildDescriptionHi string `json:"childDescriptionHi"`
}

func (d deity) convertToNote() note {
	result := d.createNote(d.Description, d.DescriptionHi)
	result.ChildText, result.ChildTextHi = d.ChildDescription, d.ChildDescriptionHi
	return result
}

// calendarDay is an Ekadashi or a day of Navratri.
type calendarDay struct {
	namedItem
	Note   string `json:"note"`
	NoteHi string `json:"noteHi"`
}

func (d calendarDay) convertToNote() note {
	return d.createNote(d.Note, d.NoteHi)
}

type chapter struct {
	namedItem
	Number    int    `json:"number"`
	Summary   string `json:"summary"`
	SummaryHi string `json:"summaryHi"`
}

func (c chapter) convertToNote() note {
	result := c.createNote(c.Summary, c.SummaryHi)
	result.Source, result.SourceHi = fmt.Sprintf("Gita, chapter %d", c.Number), fmt.Sprintf("गीता, अध्याय %d", c.Number)
	result.Aliases = []string{fmt.Sprintf("chapter %d", c.Number), fmt.Sprintf("अध्याय %d", c.Number)}
	return result
}

type track struct {
	Title     string `json:"title"`
	TitleHi   string `json:"titleHi"`
	Meaning   string `json:"meaning"`
	MeaningHi string `json:"meaningHi"`
	Lyrics    string `json:"lyrics"`
	VerseRef  string `json:"verseRef"`
}

type festivalDetails struct {
	Meaning   string `json:"meaning"`
	MeaningHi string `json:"meaningHi"`
	Story     string `json:"story"`
	StoryHi   string `json:"storyHi"`
	Rituals   []struct {
		Title   string `json:"title"`
		TitleHi string `json:"titleHi"`
		Text    string `json:"text"`
		TextHi  string `json:"textHi"`
	} `json:"rituals"`
	VratNotes       string `json:"vratNotes"`
	VratNotesHi     string `json:"vratNotesHi"`
	RegionalNotes   string `json:"regionalNotes"`
	RegionalNotesHi string `json:"regionalNotesHi"`
	ChildVersion    string `json:"childVersion"`
	ChildVersionHi  string `json:"childVersionHi"`
}

// readNotes returns all content other than verses. Among notes of equal score, the earlier ranks first.
func readNotes(files fs.FS) ([]note, error) {
	var notes []note
	for _, readSource := range []func(fs.FS) ([]note, error){
		createReader[deity]("deities.json"),
		readFestivals,
		readTracks,
		func(files fs.FS) ([]note, error) { return content.ReadJSONLists[note](files, "notes/*.json") },
		createReader[calendarDay]("festivals/ekadashis.json"),
		createReader[calendarDay]("festivals/navratri-days.json"),
		createReader[chapter]("gita/chapters.json"),
	} {
		sourceNotes, err := readSource(files)
		if err != nil {
			return nil, err
		}
		notes = append(notes, sourceNotes...)
	}
	return notes, nil
}

func createReader[T interface{ convertToNote() note }](path string) func(fs.FS) ([]note, error) {
	return func(files fs.FS) ([]note, error) {
		items, err := content.ReadJSON[[]T](files, path)
		var notes []note
		for _, item := range items {
			notes = append(notes, item.convertToNote())
		}
		return notes, err
	}
}

func readFestivals(files fs.FS) ([]note, error) {
	festivals, err := content.ReadJSON[[]namedItem](files, "festivals/catalog.json")
	if err != nil {
		return nil, err
	}
	detailsByID, err := content.ReadJSON[map[string]festivalDetails](files, "festivals/details.json")
	if err != nil {
		return nil, err
	}
	var notes []note
	for _, festival := range festivals {
		details := detailsByID[festival.ID]
		texts, textsHi := []string{details.Meaning, details.Story}, []string{details.MeaningHi, details.StoryHi}
		for _, ritual := range details.Rituals {
			texts = append(texts, ritual.Title+": "+ritual.Text+".")
			textsHi = append(textsHi, ritual.TitleHi+": "+ritual.TextHi+"।")
		}
		result := festival.createNote(
			strings.Join(append(texts, details.VratNotes, details.RegionalNotes), " "),
			strings.Join(append(textsHi, details.VratNotesHi, details.RegionalNotesHi), " "))
		result.ChildText, result.ChildTextHi = details.ChildVersion, details.ChildVersionHi
		notes = append(notes, result)
	}
	return notes, nil
}

// readTracks omits the clips of Gita verses, which the verses themselves cover.
func readTracks(files fs.FS) ([]note, error) {
	catalog, err := content.ReadJSON[struct{ Tracks []track }](files, "tracks/catalog.json")
	var notes []note
	for _, track := range catalog.Tracks {
		if track.VerseRef != "" {
			continue
		}
		notes = append(notes, note{Title: track.Title, TitleHi: track.TitleHi, Text: track.Meaning, TextHi: track.MeaningHi, lyrics: track.Lyrics})
	}
	return notes, err
}
