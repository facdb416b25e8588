package httpapi

import (
	"context"
	"time"

	"udaya/server/api"
	"udaya/server/internal/chat"
)

// GetInstallStatus returns the remaining quota and the subscription.
func (s *Server) GetInstallStatus(ctx context.Context, request api.GetInstallStatusRequestObject) (api.GetInstallStatusResponseObject, error) {
	localDate, err := getLocalDate(request.Params.TimeZone)
	if err != nil {
		return nil, err
	}
	installID := getInstallID(ctx)
	current, err := s.Subscriptions.GetSubscription(ctx, installID)
	if err != nil {
		return nil, err
	}
	account := chat.Account{InstallID: installID, LocalDate: localDate, IsPremium: current.State.IsPremium()}
	remainingCount, err := s.Chat.Store.GetRemainingCount(ctx, account)
	if err != nil {
		return nil, err
	}
	return api.GetInstallStatus200JSONResponse{
		RemainingMessageCount: remainingCount,
		Subscription:          convertSubscription(current),
	}, nil
}

// CreateSession issues a token for the audio player and the WebSocket.
func (s *Server) CreateSession(ctx context.Context, _ api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	session, err := s.Sessions.CreateSession(getInstallID(ctx), time.Now())
	if err != nil {
		return nil, err
	}
	return api.CreateSession200JSONResponse{Token: session.Token, ExpiresAt: session.ExpiresAt}, nil
}

// DeleteInstallData purges the install's conversations and reports.
func (s *Server) DeleteInstallData(ctx context.Context, _ api.DeleteInstallDataRequestObject) (api.DeleteInstallDataResponseObject, error) {
	installID := getInstallID(ctx)
	if err := s.Chat.Store.DeleteAllConversations(ctx, installID); err != nil {
		return nil, err
	}
	return api.DeleteInstallData204Response{}, s.Reports.DeleteAllReports(ctx, installID)
}
