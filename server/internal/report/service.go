package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"udaya/server/internal/alert"
	"udaya/server/internal/install"
	"udaya/server/internal/limit"
)

const (
	// MaxDailyCount is the number of reports that one install can send in a UTC day.
	MaxDailyCount = 20
	retention     = 30 * 24 * time.Hour
)

// Report is a user's complaint about one reply.
type Report struct {
	InstallID install.ID `gorm:"primaryKey"`
	MessageID uuid.UUID  `gorm:"primaryKey"`
	Reason    string
	ReplyText string
	Comment   string
	CreatedAt time.Time
}

// Service stores reports and alerts the operator.
type Service struct {
	DB       *gorm.DB
	Counters *limit.Counters
	Notifier *alert.Notifier
}

// CreateReport stores report, replacing an earlier one of the same reply. Past MaxDailyCount it returns
// limit.ErrLimitReached.
func (s *Service) CreateReport(ctx context.Context, report Report) error {
	if _, err := s.Counters.ConsumeUse(ctx, fmt.Sprintf("reports:%d", report.InstallID), MaxDailyCount); err != nil {
		return err
	}
	if err := gorm.G[Report](s.DB, clause.OnConflict{UpdateAll: true}).Create(ctx, &report); err != nil {
		return fmt.Errorf("store report: %w", err)
	}
	// The mail quotes no text, because a user who deletes their data cannot delete a mail.
	s.Notifier.NotifyOperator(alert.ReplyReported, fmt.Sprintf(
		"A reply was reported as %s. Read this and any later reports with:\n\n"+
			"SELECT * FROM reports ORDER BY created_at DESC;", report.Reason))
	return nil
}

// DeleteAllReports deletes an install's reports.
func (s *Service) DeleteAllReports(ctx context.Context, installID install.ID) error {
	if _, err := gorm.G[Report](s.DB).Where("install_id = ?", installID).Delete(ctx); err != nil {
		return fmt.Errorf("delete reports of install %d: %w", installID, err)
	}
	return nil
}

// PurgeOldReports deletes the reports that are more than 30 days old.
func (s *Service) PurgeOldReports(ctx context.Context) error {
	_, err := gorm.G[Report](s.DB).Where("created_at < ?", time.Now().Add(-retention)).Delete(ctx)
	return err
}
