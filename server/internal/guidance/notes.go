package guidance

import (
	"errors"
	"fmt"
	"io/fs"

	"udaya/server/internal/content"
)

const (
	// SignCount is the number of signs, and of houses.
	SignCount      = 12
	weekdayCount   = 7
	nakshatraCount = 27
)

// DayNote is guidance for one day.
type DayNote struct {
	Theme      string `json:"theme"`
	ThemeHi    string `json:"themeHi"`
	Text       string `json:"text"`
	TextHi     string `json:"textHi"`
	Practice   string `json:"practice"`
	PracticeHi string `json:"practiceHi"`
	VerseRef   string `json:"verseRef"`
}

// DayNoteGroup holds the alternative notes for one house or weekday.
type DayNoteGroup struct {
	Variants []DayNote `json:"variants"`
}

// BirthNote describes a person born under one sign or nakshatra.
type BirthNote struct {
	Name   string `json:"name"`
	NameHi string `json:"nameHi"`
	Text   string `json:"text"`
	TextHi string `json:"textHi"`
}

// GetName returns the name of the sign or nakshatra in language.
func (n BirthNote) GetName(language content.Language) string {
	return language.SelectText(n.Name, n.NameHi)
}

// Notes holds every note. The lists start with house 1, Sunday, Mesha and Ashwini.
type Notes struct {
	Houses     []DayNoteGroup
	Weekdays   []DayNoteGroup
	Ascendants []BirthNote
	MoonSigns  []BirthNote
	Nakshatras []BirthNote
}

// LoadNotes reads the notes and checks that no list is incomplete.
func LoadNotes(files fs.FS) (Notes, error) {
	var notes Notes
	err := errors.Join(
		readList(files, "guidance/houses.json", SignCount, &notes.Houses),
		readList(files, "guidance/weekdays.json", weekdayCount, &notes.Weekdays),
		readList(files, "guidance/ascendants.json", SignCount, &notes.Ascendants),
		readList(files, "guidance/moon-signs.json", SignCount, &notes.MoonSigns),
		readList(files, "guidance/nakshatras.json", nakshatraCount, &notes.Nakshatras),
	)
	return notes, err
}

func readList[T any](files fs.FS, path string, expectedCount int, list *[]T) (err error) {
	if *list, err = content.ReadJSON[[]T](files, path); err != nil {
		return err
	}
	if len(*list) != expectedCount {
		return fmt.Errorf("content file %s must have %d items, found %d", path, expectedCount, len(*list))
	}
	return nil
}

// AdvanceSign returns the sign that is stepCount signs after sign. A negative stepCount goes backwards.
func AdvanceSign(sign, stepCount int) int {
	return ((sign-1+stepCount)%SignCount+SignCount)%SignCount + 1
}

// GetHouse returns the whole-sign house of sign when firstSign is house 1.
func GetHouse(sign, firstSign int) int {
	return AdvanceSign(sign, 1-firstSign)
}
