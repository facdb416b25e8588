package main

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"time"

	"udaya/server/internal/subscription"
)

const defaultPeriod = 7 * 24 * time.Hour

var receiptPattern = regexp.MustCompile(`^dev:(free|trial|active|cancelled|expired):([\w.-]{1,128})(?::(\d{1,13}))?$`)

// fakeVerifier stands in for a store. It accepts dev:<state>:<purchaseId>[:<periodEndsAt in epoch milliseconds>].
// The state "free" is a purchase that is not paid yet.
type fakeVerifier struct{}

func (fakeVerifier) VerifyReceipt(_ context.Context, receipt string) (subscription.Snapshot, error) {
	match := receiptPattern.FindStringSubmatch(receipt)
	if match == nil {
		return subscription.Snapshot{}, fmt.Errorf("%w: expected %s", subscription.ErrInvalidReceipt, receiptPattern)
	}
	now := time.Now()
	snapshot := subscription.Snapshot{
		PurchaseKey:  match[2],
		State:        subscription.State(match[1]),
		PeriodEndsAt: now.Add(defaultPeriod),
		IsSandbox:    true,
		ObservedAt:   now,
	}
	if milliseconds, err := strconv.ParseInt(match[3], 10, 64); err == nil {
		snapshot.PeriodEndsAt = time.UnixMilli(milliseconds)
	} else if snapshot.State == subscription.Expired {
		snapshot.PeriodEndsAt = now.Add(-time.Second)
	}
	if snapshot.State == subscription.Trial {
		snapshot.TrialEndsAt = new(snapshot.PeriodEndsAt)
	}
	return snapshot, nil
}

// RefreshSnapshot reports no change: a fake purchase changes only with a new receipt.
func (fakeVerifier) RefreshSnapshot(_ context.Context, known subscription.Snapshot) (subscription.Snapshot, error) {
	return known, nil
}
