package horoscope

import (
	"errors"
	"fmt"
	"io/fs"
	"slices"
	"strings"
	"time"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
	"udaya/server/internal/guidance"
)

const (
	day = 24 * time.Hour
	// weekdayPracticeInterval is the number of days between readings whose practice and verse are the weekday's.
	weekdayPracticeInterval = 4
)

// draft is a reading with fallback text, and the brief from which the model writes its replacement.
type draft struct {
	reading Reading
	brief   guidance.Brief
}

// composer builds drafts from the sky and the notes. Equal keys give equal drafts on every replica.
type composer struct {
	notes     guidance.Notes
	moonSigns moonSignTable
	verses    map[string]content.Verse
}

func loadComposer(files fs.FS) (*composer, error) {
	notes, notesErr := guidance.LoadNotes(files)
	moonSigns, moonSignsErr := content.ReadJSON[moonSignTable](files, "guidance/moon-signs.generated.json")
	allVerses, versesErr := content.ReadVerses(files)
	if err := errors.Join(notesErr, moonSignsErr, versesErr); err != nil {
		return nil, err
	}
	verses := map[string]content.Verse{}
	for _, group := range slices.Concat(notes.Houses, notes.Weekdays) {
		for _, note := range group.Variants {
			index := slices.IndexFunc(allVerses, func(verse content.Verse) bool { return verse.Ref == note.VerseRef })
			if index < 0 {
				return nil, fmt.Errorf("guidance note %q has the unknown verseRef %q", note.Theme, note.VerseRef)
			}
			verses[note.VerseRef] = allVerses[index]
		}
	}
	return &composer{notes: notes, moonSigns: moonSigns, verses: verses}, nil
}

func (c *composer) composeDraft(key Key) draft {
	// Noon UTC is on the same civil date in nearly every time zone.
	moonSign := c.moonSigns.findSign(key.Date.Add(day / 2))
	moonHouse := guidance.GetHouse(moonSign, key.Sign)
	dayNumber := int(key.Date.Sub(time.Unix(0, 0)) / day)
	houseNote := selectVariant(c.notes.Houses[moonHouse-1], dayNumber)
	weekdayNote := selectVariant(c.notes.Weekdays[key.Date.Weekday()], dayNumber/len(c.notes.Weekdays))
	practiceNote := houseNote
	if (dayNumber+key.Sign)%weekdayPracticeInterval == 0 {
		practiceNote = weekdayNote
	}

	selectText := key.Language.SelectText
	verse := c.verses[practiceNote.VerseRef]
	housePassage := createPassage(fmt.Sprintf("The Moon in house %d", moonHouse), houseNote, key.Language)
	weekdayPassage := createPassage(key.Date.Weekday().String(), weekdayNote, key.Language)
	versePassage := assistant.Passage{
		Title:    selectText("Gita ", "गीता ") + verse.Ref,
		VerseRef: verse.Ref,
		Text:     selectText(verse.MeaningEn, verse.MeaningHi),
	}
	return draft{
		reading: Reading{
			Key:        key,
			Text:       strings.Join([]string{housePassage.Text, weekdayPassage.Text, versePassage.Title + ": " + versePassage.Text}, "\n\n"),
			Theme:      selectText(houseNote.Theme, houseNote.ThemeHi),
			Practice:   selectText(practiceNote.Practice, practiceNote.PracticeHi),
			VerseRef:   verse.Ref,
			MoonHouse:  moonHouse,
			IsFallback: true,
		},
		brief: guidance.Brief{
			Language: key.Language,
			Facts: fmt.Sprintf("Write the reading for %s on %s. The Moon is in %s, which is house %d from that sign.",
				c.notes.MoonSigns[key.Sign-1].Name, key.Date.Format("Monday, 2 January 2006"), c.notes.MoonSigns[moonSign-1].Name, moonHouse),
			Passages: []assistant.Passage{housePassage, weekdayPassage, versePassage},
		},
	}
}

func selectVariant(group guidance.DayNoteGroup, sequenceNumber int) guidance.DayNote {
	return group.Variants[sequenceNumber%len(group.Variants)]
}

func createPassage(subject string, note guidance.DayNote, language content.Language) assistant.Passage {
	return assistant.Passage{
		Title: subject + ": " + language.SelectText(note.Theme, note.ThemeHi),
		Text:  language.SelectText(note.Text, note.TextHi),
	}
}
