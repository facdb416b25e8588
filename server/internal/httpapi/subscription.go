package httpapi

import (
	"context"
	"time"

	"udaya/server/api"
	"udaya/server/internal/subscription"
)

// SubmitReceipt verifies a purchase and returns the install's subscription.
func (s *Server) SubmitReceipt(ctx context.Context, request api.SubmitReceiptRequestObject) (api.SubmitReceiptResponseObject, error) {
	current, err := s.Subscriptions.SubmitReceipt(ctx, getInstallID(ctx), subscription.Store(request.Body.Store), request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return api.SubmitReceipt200JSONResponse(convertSubscription(current)), nil
}

// ReceiveAppStoreNotification answers 200 only after the change is committed, since the store retries any other status.
func (s *Server) ReceiveAppStoreNotification(ctx context.Context, request api.ReceiveAppStoreNotificationRequestObject) (api.ReceiveAppStoreNotificationResponseObject, error) {
	err := s.Subscriptions.ApplyNotification(ctx, subscription.AppStore, request.Body.SignedPayload)
	return api.ReceiveAppStoreNotification200Response{}, err
}

func convertSubscription(current subscription.Subscription) api.Subscription {
	return api.Subscription{
		State:        api.SubscriptionState(current.State),
		TrialEndsAt:  convertInstant(current.TrialEndsAt),
		PeriodEndsAt: convertInstant(current.PeriodEndsAt),
		ProviderRef:  current.ProviderRef,
	}
}

// convertInstant gives the UTC milliseconds that JavaScript's date format specifies.
func convertInstant(instant *time.Time) *time.Time {
	if instant == nil {
		return nil
	}
	return new(instant.UTC().Truncate(time.Millisecond))
}
