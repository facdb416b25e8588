package content

import "io/fs"

// Verse is one verse of the Bhagavad Gita.
type Verse struct {
	Ref             string   `json:"ref"`
	Sanskrit        string   `json:"sanskrit"`
	Transliteration string   `json:"transliteration"`
	MeaningEn       string   `json:"meaningEn"`
	MeaningHi       string   `json:"meaningHi"`
	Lesson          string   `json:"lesson"`
	LessonHi        string   `json:"lessonHi"`
	Topics          []string `json:"topics"`
}

// ReadVerses returns every verse, in order.
func ReadVerses(files fs.FS) ([]Verse, error) {
	return ReadJSONLists[Verse](files, "gita/chapter-*.json")
}
