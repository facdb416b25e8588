package kundli

import (
	"fmt"
	"strings"

	"udaya/server/internal/assistant"
	"udaya/server/internal/content"
	"udaya/server/internal/guidance"
)

const degreesPerSign = 30

// Graha is the position of one graha.
type Graha struct {
	ID string
	// Longitude is in sidereal degrees.
	Longitude float64
}

// Chart is a birth chart. Its indexes start at 1.
type Chart struct {
	// AscendantIndex is nil when the birth time is unknown.
	AscendantIndex *int
	MoonSignIndex  int
	NakshatraIndex int
	// OtherMoonSignIndexes and OtherNakshatraIndexes are also possible, because the birth time is unknown.
	OtherMoonSignIndexes  []int
	OtherNakshatraIndexes []int
	Grahas                []Graha
}

// listHouseSigns returns the sign of each house, or an empty list without an ascendant.
func (c Chart) listHouseSigns() []int {
	signs := []int{}
	if c.AscendantIndex != nil {
		for stepCount := range guidance.SignCount {
			signs = append(signs, guidance.AdvanceSign(*c.AscendantIndex, stepCount))
		}
	}
	return signs
}

func composeBrief(chart Chart, notes guidance.Notes, language content.Language) guidance.Brief {
	var passages []assistant.Passage
	if chart.AscendantIndex != nil {
		passages = append(passages, createPassage("Ascendant", notes.Ascendants, *chart.AscendantIndex, nil, language))
	}
	passages = append(passages,
		createPassage("Moon sign", notes.MoonSigns, chart.MoonSignIndex, chart.OtherMoonSignIndexes, language),
		createPassage("Nakshatra", notes.Nakshatras, chart.NakshatraIndex, chart.OtherNakshatraIndexes, language))
	return guidance.Brief{Language: language, Facts: describePositions(chart, notes), Passages: passages}
}

// createPassage joins the note at index and those at otherIndexes.
func createPassage(title string, notes []guidance.BirthNote, index int, otherIndexes []int, language content.Language) assistant.Passage {
	var names, texts []string
	for _, noteIndex := range append([]int{index}, otherIndexes...) {
		note := notes[noteIndex-1]
		names = append(names, note.GetName(language))
		texts = append(texts, language.SelectText(note.Text, note.TextHi))
	}
	alternatives := strings.Join(names, language.SelectText(" or ", " या "))
	text := strings.Join(texts, language.SelectText(" Or: ", " या फिर: "))
	if len(otherIndexes) > 0 {
		text = fmt.Sprintf(language.SelectText(
			"Depending on the birth time, the Moon was in %s. %s",
			"जन्म समय के अनुसार चंद्रमा %s में था। %s"), alternatives, text)
	}
	return assistant.Passage{Title: title + ": " + alternatives, Text: text}
}

func describePositions(chart Chart, notes guidance.Notes) string {
	if chart.AscendantIndex == nil {
		return "Write the insights for this Kundli. The birth time and the ascendant are unknown."
	}
	lines := []string{"Write the insights for this Kundli."}
	for _, graha := range chart.Grahas {
		sign := guidance.AdvanceSign(1, int(graha.Longitude/degreesPerSign))
		lines = append(lines, fmt.Sprintf("%s: %s, house %d",
			graha.ID, notes.MoonSigns[sign-1].Name, guidance.GetHouse(sign, *chart.AscendantIndex)))
	}
	return strings.Join(lines, "\n")
}
