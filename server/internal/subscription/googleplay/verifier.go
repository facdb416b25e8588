package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"os"
	"regexp"
	"strings"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"udaya/server/internal/config"
	"udaya/server/internal/subscription"
)

const (
	oauthScope      = "https://www.googleapis.com/auth/androidpublisher"
	oauthTimeout    = 10 * time.Second
	maxResponseSize = 1 << 20
	// maxTokenLength keeps a token within the size of a PostgreSQL index entry.
	maxTokenLength = 2048
)

// tokenPattern admits no character that has a meaning in a URL.
var tokenPattern = regexp.MustCompile(`^[\w-][\w.-]*$`)

// errTokenGone is HTTP 410: the purchase ended long ago, or its Google account was deleted.
var errTokenGone = fmt.Errorf("%w: the purchase token is no longer valid", subscription.ErrInvalidReceipt)

type serviceAccount struct {
	ClientEmail  string `json:"client_email"`
	PrivateKeyID string `json:"private_key_id"`
	PrivateKey   string `json:"private_key"`
	TokenURI     string `json:"token_uri"`
}

// Verifier implements subscription.Verifier and subscription.Acknowledger.
type Verifier struct {
	settings   config.GooglePlay
	httpClient *http.Client
}

// NewVerifier reads the service account's JSON key file, which also names the OAuth token URL.
func NewVerifier(settings config.GooglePlay) (*Verifier, error) {
	data, err := os.ReadFile(settings.ServiceAccountFile)
	if err != nil {
		return nil, fmt.Errorf("read GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	var account serviceAccount
	if err := json.Unmarshal(data, &account); err != nil || account.ClientEmail == "" || account.PrivateKey == "" || account.TokenURI == "" {
		return nil, errors.New("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE must be JSON with client_email, private_key and token_uri")
	}
	oauthConfig := jwt.Config{
		Email:        account.ClientEmail,
		PrivateKey:   []byte(account.PrivateKey),
		PrivateKeyID: account.PrivateKeyID,
		TokenURL:     account.TokenURI,
		Scopes:       []string{oauthScope},
	}
	// A token request does not receive the context of the call that needs it, so it has a timeout of its own.
	oauthCtx := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: oauthTimeout})
	return &Verifier{settings: settings, httpClient: oauthConfig.Client(oauthCtx)}, nil
}

// VerifyReceipt takes a purchase token.
func (v *Verifier) VerifyReceipt(ctx context.Context, purchaseToken string) (subscription.Snapshot, error) {
	if len(purchaseToken) > maxTokenLength || !tokenPattern.MatchString(purchaseToken) {
		return subscription.Snapshot{}, fmt.Errorf("%w: not a purchase token", subscription.ErrInvalidReceipt)
	}
	// The time of the request, not of the response, orders two calls that overlap.
	requestTime := time.Now()
	body, err := v.callAPI(ctx, http.MethodGet, "subscriptionsv2/tokens/"+purchaseToken, nil)
	if err != nil {
		return subscription.Snapshot{}, err
	}
	snapshot, err := parseSnapshot(body, purchaseToken, v.settings.ProductID)
	snapshot.ObservedAt = requestTime
	return snapshot, err
}

// RefreshSnapshot reports a purchase that Google Play no longer serves as expired.
func (v *Verifier) RefreshSnapshot(ctx context.Context, known subscription.Snapshot) (subscription.Snapshot, error) {
	snapshot, err := v.VerifyReceipt(ctx, known.PurchaseKey)
	if errors.Is(err, errTokenGone) {
		known.State, known.NeedsAcknowledgement, known.ObservedAt = subscription.Expired, false, time.Now()
		return known, nil
	}
	return snapshot, err
}

// AcknowledgePurchase stops Google Play from refunding the purchase after three days.
func (v *Verifier) AcknowledgePurchase(ctx context.Context, purchaseToken string) error {
	path := "subscriptions/" + url.PathEscape(v.settings.ProductID) + "/tokens/" + purchaseToken + ":acknowledge"
	_, err := v.callAPI(ctx, http.MethodPost, path, strings.NewReader("{}"))
	return err
}

func (v *Verifier) callAPI(ctx context.Context, method, path string, body io.Reader) ([]byte, error) {
	requestURL := v.settings.BaseURL + "/androidpublisher/v3/applications/" + v.settings.PackageName + "/purchases/" + path
	request, err := http.NewRequestWithContext(ctx, method, requestURL, body)
	if err != nil {
		return nil, fmt.Errorf("create Google Play request: %w", removeURL(err))
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := v.httpClient.Do(request)
	if err != nil {
		return nil, fmt.Errorf("call Google Play: %w", removeURL(err))
	}
	defer func() { _ = response.Body.Close() }()

	switch response.StatusCode {
	case http.StatusOK, http.StatusNoContent:
		return io.ReadAll(io.LimitReader(response.Body, maxResponseSize))
	case http.StatusGone:
		return nil, errTokenGone
	case http.StatusBadRequest, http.StatusNotFound:
		return nil, fmt.Errorf("%w: Google Play answered HTTP %d", subscription.ErrInvalidReceipt, response.StatusCode)
	default:
		return nil, fmt.Errorf("call Google Play: HTTP %d", response.StatusCode)
	}
}

// removeURL keeps the purchase token, which is part of the URL, out of logs and alerts.
func removeURL(err error) error {
	if urlError, hasURL := errors.AsType[*url.Error](err); hasURL {
		return urlError.Err
	}
	return err
}
