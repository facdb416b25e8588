package appstore

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"udaya/server/internal/subscription"
)

const tokenLifetime = 5 * time.Minute

type statusResponse struct {
	// Data has one entry for each subscription group.
	Data []struct {
		LastTransactions []struct {
			subscriptionStatus
			OriginalTransactionID string `json:"originalTransactionId"`
		} `json:"lastTransactions"`
	} `json:"data"`
}

// fetchSnapshot reads a subscription that Apple has signed for. Every failure is therefore temporary,
// even "not found", which a new purchase can get at first.
func (v *Verifier) fetchSnapshot(ctx context.Context, originalTransactionID string, isSandbox bool) (subscription.Snapshot, error) {
	response, err := v.fetchStatuses(ctx, originalTransactionID, isSandbox)
	if err != nil {
		return subscription.Snapshot{}, err
	}
	for _, group := range response.Data {
		for _, item := range group.LastTransactions {
			if item.OriginalTransactionID == originalTransactionID {
				return v.decodeStatus(item.subscriptionStatus)
			}
		}
	}
	return subscription.Snapshot{}, fmt.Errorf("the App Store lists no subscription for originalTransactionId=%s", originalTransactionID)
}

func (v *Verifier) fetchStatuses(ctx context.Context, transactionID string, isSandbox bool) (statusResponse, error) {
	baseURL := v.settings.ProductionURL
	if isSandbox {
		baseURL = v.settings.SandboxURL
	}
	token, err := v.createBearerToken()
	if err != nil {
		return statusResponse{}, fmt.Errorf("sign App Store API token: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet,
		baseURL+"/inApps/v1/subscriptions/"+url.PathEscape(transactionID), nil)
	if err != nil {
		return statusResponse{}, fmt.Errorf("create App Store request: %w", err)
	}
	request.Header.Set("Authorization", "Bearer "+token)

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return statusResponse{}, fmt.Errorf("call App Store: %w", err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return statusResponse{}, fmt.Errorf("the App Store answered HTTP %d", response.StatusCode)
	}
	var statuses statusResponse
	if err := json.NewDecoder(response.Body).Decode(&statuses); err != nil {
		return statusResponse{}, fmt.Errorf("decode App Store response: %w", err)
	}
	return statuses, nil
}

func (v *Verifier) createBearerToken() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": v.settings.IssuerID,
		"iat": now.Unix(),
		"exp": now.Add(tokenLifetime).Unix(),
		"aud": "appstoreconnect-v1",
		"bid": v.settings.BundleID,
	})
	token.Header["kid"] = v.settings.KeyID
	return token.SignedString(v.privateKey)
}
