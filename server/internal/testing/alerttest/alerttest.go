package alerttest

import (
	"context"
	"strings"
	"sync"

	"udaya/server/internal/alert"
)

// Recorder is an alert.Sender that keeps what it is given.
type Recorder struct {
	mutex    sync.Mutex
	subjects []string
}

// SendAlert implements alert.Sender.
func (r *Recorder) SendAlert(_ context.Context, subject, _ string) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.subjects = append(r.subjects, subject)
	return nil
}

// CountAlerts returns the number of alerts sent so far for cause.
func (r *Recorder) CountAlerts(cause alert.Cause) int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	alertCount := 0
	for _, subject := range r.subjects {
		if strings.HasSuffix(subject, string(cause)) {
			alertCount++
		}
	}
	return alertCount
}
