package alert

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"gorm.io/gorm"
)

const (
	alertInterval = time.Hour
	// claimInterval limits how often one replica asks the database whether an alert is due.
	claimInterval = time.Minute
	claimTimeout  = 5 * time.Second
	sendTimeout   = 20 * time.Second
)

// Cause is the reason for an alert, and the subject of its mail.
type Cause string

// The causes of alerts.
const (
	ModelFailing  Cause = "The model is failing"
	JobFailing    Cause = "A scheduled job is failing"
	BudgetReached Cause = "The daily free message budget is reached"
	ReplyReported Cause = "A reply was reported"
)

// Sender delivers one alert.
type Sender interface {
	SendAlert(ctx context.Context, subject, body string) error
}

// Notifier throttles alerts over all replicas and sends them in the background.
type Notifier struct {
	db       *gorm.DB
	sender   Sender
	inFlight sync.WaitGroup

	mutex          sync.Mutex
	nextClaimTimes map[Cause]time.Time
}

// NewNotifier returns a Notifier that records its alerts in db.
func NewNotifier(db *gorm.DB, sender Sender) *Notifier {
	return &Notifier{db: db, sender: sender, nextClaimTimes: map[Cause]time.Time{}}
}

// NotifyOperator sends an alert unless one with this cause was sent in the last hour. It returns at once.
// detail must hold no user text.
func (n *Notifier) NotifyOperator(cause Cause, detail string) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if time.Now().Before(n.nextClaimTimes[cause]) {
		return
	}
	n.nextClaimTimes[cause] = time.Now().Add(claimInterval)
	n.inFlight.Go(func() { n.deliverAlert(cause, detail) })
}

// Wait blocks until every alert in progress is sent or has failed.
func (n *Notifier) Wait() {
	n.inFlight.Wait()
}

func (n *Notifier) deliverAlert(cause Cause, detail string) {
	if !n.claimAlert(cause) {
		return
	}
	ctx, cancel := context.WithTimeout(context.Background(), sendTimeout)
	defer cancel()
	if err := n.sender.SendAlert(ctx, "[Udaya] "+string(cause), detail); err != nil {
		slog.Error("send alert", "cause", cause, "error", err)
		n.releaseAlert(cause)
		return
	}
	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.nextClaimTimes[cause] = time.Now().Add(alertInterval)
}

// claimAlert reports whether this replica should send. Without a database it should, since that outage
// is what the operator most needs to hear about.
func (n *Notifier) claimAlert(cause Cause) bool {
	ctx, cancel := context.WithTimeout(context.Background(), claimTimeout)
	defer cancel()
	result := n.db.WithContext(ctx).Exec(`
		INSERT INTO alerts (cause, sent_at) VALUES (?, now())
		ON CONFLICT (cause) DO UPDATE SET sent_at = now() WHERE alerts.sent_at <= ?`,
		cause, time.Now().Add(-alertInterval))
	return result.Error != nil || result.RowsAffected > 0
}

// releaseAlert lets the next occurrence of cause try again after a failed send.
func (n *Notifier) releaseAlert(cause Cause) {
	ctx, cancel := context.WithTimeout(context.Background(), claimTimeout)
	defer cancel()
	if err := n.db.WithContext(ctx).Exec("DELETE FROM alerts WHERE cause = ?", cause).Error; err != nil {
		slog.Error("release alert", "cause", cause, "error", err)
	}
}
