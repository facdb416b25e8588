package horoscope

import (
	"time"

	"udaya/server/internal/guidance"
)

// moonSignTable is guidance/moon-signs.generated.json, which docs/calendar.md describes.
type moonSignTable struct {
	Start            time.Time `json:"start"`
	FirstSignIndex   int       `json:"firstSignIndex"`
	DurationsMinutes []int     `json:"durationsMinutes"`
}

// findSign returns the Moon's sidereal sign at an instant from the table's start to the end of 2100.
func (t moonSignTable) findSign(instant time.Time) int {
	remainingMinutes := int(instant.Sub(t.Start).Minutes())
	changeCount := 0
	for changeCount < len(t.DurationsMinutes) && remainingMinutes >= t.DurationsMinutes[changeCount] {
		remainingMinutes -= t.DurationsMinutes[changeCount]
		changeCount++
	}
	return guidance.AdvanceSign(t.FirstSignIndex, changeCount)
}
