package subscription

import (
	"fmt"
	"time"
)

const (
	// recheckInterval is the least time between two queries to a store for one purchase.
	recheckInterval = time.Minute
	// recoveryPeriod is how long after its end a purchase can return: the App Store retries billing for
	// 60 days, and a Google Play token stops working after 60.
	recoveryPeriod = 60 * 24 * time.Hour
	// renewalConfirmationPeriod is how long after its end a renewing purchase needs the store's word to expire.
	renewalConfirmationPeriod = 3 * 24 * time.Hour
)

// Subscription is an install's current entitlement.
type Subscription struct {
	State        State
	TrialEndsAt  *time.Time
	PeriodEndsAt *time.Time
	ProviderRef  string
}

// purchase is the newest snapshot of a purchase. It outlives the installs that are linked to it.
type purchase struct {
	ID    int64
	Store Store
	Snapshot
	IsReplaced bool
	CheckedAt  time.Time
}

func (p purchase) deriveState(now time.Time) State {
	if p.IsReplaced || !now.Before(p.PeriodEndsAt) {
		return Expired
	}
	return p.State
}

// isStale reports whether the store may know something newer and was not asked just now.
func (p purchase) isStale(now time.Time) bool {
	if p.IsReplaced || now.Sub(p.PeriodEndsAt) > recoveryPeriod {
		return false
	}
	hasEndedSinceCheck := p.CheckedAt.Before(p.PeriodEndsAt) && !now.Before(p.PeriodEndsAt)
	return hasEndedSinceCheck || now.Sub(p.CheckedAt) >= recheckInterval
}

// isRenewalDue reports whether a premium purchase has passed its period end, so that the store may have
// renewed it. A cancelled one counts too: Google Play sends no word when auto-renew is enabled again.
func (p purchase) isRenewalDue(now time.Time) bool {
	return p.State.IsPremium() && !now.Before(p.PeriodEndsAt) && p.isStale(now)
}

// isRenewalExpected reports whether a purchase that was set to renew ended within renewalConfirmationPeriod.
func (p purchase) isRenewalExpected(now time.Time) bool {
	return p.State != Cancelled && p.isRenewalDue(now) && now.Sub(p.PeriodEndsAt) < renewalConfirmationPeriod
}

// selectSubscription prefers a purchase that gives premium, and then the one that ends last.
func selectSubscription(purchases []purchase, now time.Time) Subscription {
	best := Subscription{State: Free}
	for _, candidate := range purchases {
		state := candidate.deriveState(now)
		isBetter := state.IsPremium()
		if state.IsPremium() == best.State.IsPremium() {
			isBetter = best.PeriodEndsAt == nil || candidate.PeriodEndsAt.After(*best.PeriodEndsAt)
		}
		if isBetter {
			best = Subscription{
				State:        state,
				TrialEndsAt:  candidate.TrialEndsAt,
				PeriodEndsAt: &candidate.PeriodEndsAt,
				// The store's own key is left out, because a purchase token is a credential.
				ProviderRef: fmt.Sprintf("%s:%d", candidate.Store, candidate.ID),
			}
		}
	}
	return best
}
