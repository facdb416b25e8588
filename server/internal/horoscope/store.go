package horoscope

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"udaya/server/internal/content"
)

// ErrNotFound means that no reading is served for a date.
var ErrNotFound = errors.New("no reading is published for this date")

// Key identifies a reading.
type Key struct {
	// Date is 00:00 UTC of the civil date.
	Date     time.Time
	Sign     int
	Language content.Language
}

// Reading is the horoscope of one Moon sign on one date.
type Reading struct {
	Key
	Text      string
	Theme     string
	Practice  string
	VerseRef  string
	MoonHouse int
	// IsFallback is true until the model's text replaces the text built from the notes.
	IsFallback bool
}

// TableName implements GORM's Tabler.
func (Reading) TableName() string {
	return "horoscopes"
}

// Store keeps the readings.
type Store struct {
	db *gorm.DB
}

// NewStore returns a Store on db.
func NewStore(db *gorm.DB) *Store {
	return &Store{db: db}
}

// FindReading returns ErrNotFound for a date that is today in no time zone.
func (s *Store) FindReading(ctx context.Context, key Key) (Reading, error) {
	if !slices.ContainsFunc(listServedDates(), key.Date.Equal) {
		return Reading{}, ErrNotFound
	}
	reading, err := s.filterByKey(key).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Reading{}, ErrNotFound
	}
	if err != nil {
		return Reading{}, fmt.Errorf("find reading sign=%d date=%s: %w", key.Sign, formatDate(key.Date), err)
	}
	return reading, nil
}

func (s *Store) insertMissingReadings(ctx context.Context, readings []Reading) (insertedCount int64, err error) {
	result := gorm.WithResult()
	err = gorm.G[Reading](s.db, clause.OnConflict{DoNothing: true}, result).CreateInBatches(ctx, &readings, len(readings))
	return result.RowsAffected, err
}

func (s *Store) listFallbackReadings(ctx context.Context, date time.Time) ([]Reading, error) {
	return gorm.G[Reading](s.db).Where("date = ? AND is_fallback", formatDate(date)).Order("sign, language").Find(ctx)
}

func (s *Store) replaceFallback(ctx context.Context, reading Reading) error {
	_, err := s.filterByKey(reading.Key).Where("is_fallback").Select("*").Updates(ctx, reading)
	return err
}

func (s *Store) deleteReadingsBefore(ctx context.Context, date time.Time) error {
	_, err := gorm.G[Reading](s.db).Where("date < ?", formatDate(date)).Delete(ctx)
	return err
}

// announceDate reaches the Hub of every replica.
func (s *Store) announceDate(ctx context.Context, date time.Time) error {
	return gorm.G[Reading](s.db).Exec(ctx, "SELECT pg_notify(?, ?)", notificationChannel, formatDate(date))
}

func (s *Store) filterByKey(key Key) gorm.ChainInterface[Reading] {
	return gorm.G[Reading](s.db).Where("date = ? AND sign = ? AND language = ?", formatDate(key.Date), key.Sign, key.Language)
}

// listServedDates returns the dates that can be today in some time zone, with UTC today first.
func listServedDates() []time.Time {
	today := time.Now().UTC().Truncate(day)
	return []time.Time{today, today.Add(day), today.Add(-day)}
}

func formatDate(date time.Time) string {
	return date.Format(time.DateOnly)
}
