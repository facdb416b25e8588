package assistant

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"udaya/server/internal/alert"
)

var (
	replyCount = promauto.NewCounterVec(prometheus.CounterOpts{
		Name: "udaya_model_replies_total",
		Help: "Model calls, by outcome: ok, cancelled (the caller left) or failed.",
	}, []string{"outcome"})
	openStreamCount = promauto.NewGauge(prometheus.GaugeOpts{
		Name: "udaya_model_open_streams",
		Help: "Model calls in progress.",
	})
	firstTextDuration = promauto.NewHistogram(prometheus.HistogramOpts{
		Name:    "udaya_model_first_text_seconds",
		Help:    "Time from a model call to its first text.",
		Buckets: prometheus.ExponentialBuckets(0.05, 2, 10),
	})
)

// Monitor is a Provider that records metrics for another one and alerts the operator to its failures.
type Monitor struct {
	Provider Provider
	Notifier *alert.Notifier
}

// StreamReply implements Provider.
func (m Monitor) StreamReply(ctx context.Context, request Request, onText func(string) error) (Completion, error) {
	openStreamCount.Inc()
	defer openStreamCount.Dec()

	startTime := time.Now()
	hasText := false
	var deliveryErr error
	completion, err := m.Provider.StreamReply(ctx, request, func(text string) error {
		if !hasText {
			hasText = true
			firstTextDuration.Observe(time.Since(startTime).Seconds())
		}
		deliveryErr = onText(text)
		return deliveryErr
	})

	switch {
	case err == nil:
		replyCount.WithLabelValues("ok").Inc()
	case deliveryErr != nil || errors.Is(ctx.Err(), context.Canceled):
		replyCount.WithLabelValues("cancelled").Inc()
	default:
		replyCount.WithLabelValues("failed").Inc()
		slog.Error("model failed", "error", err)
		m.Notifier.NotifyOperator(alert.ModelFailing, "A model call failed: "+err.Error())
	}
	return completion, err
}
