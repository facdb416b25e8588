package storetest

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

const (
	accessToken = "test-access-token"
	rsaKeySize  = 2048
)

// generateSharedAccountKey runs once for all tests, because RSA key generation is slow.
var generateSharedAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, rsaKeySize) })

// PlayPurchase is the state of a purchase in the mock. Change its fields to describe a case.
type PlayPurchase struct {
	Token string
	// State is the name after SUBSCRIPTION_STATE_.
	State       string
	ProductID   string
	ExpiryTime  time.Time
	IsFreeTrial bool
	LinkedToken string
	// IsGone makes the API answer 410, as it does once the Google account is deleted.
	IsGone bool
}

// NewPlayPurchase returns an active purchase that ends in 30 days.
func NewPlayPurchase() PlayPurchase {
	return PlayPurchase{Token: "token." + rand.Text(), State: "ACTIVE", ProductID: ProductID, ExpiryTime: time.Now().AddDate(0, 0, 30)}
}

// GooglePlay is a mock of the Play Developer API and its OAuth token endpoint.
type GooglePlay struct {
	// Variables point a server at the mock.
	Variables map[string]string
	// IsDown makes every API call fail with 503, and IsAcknowledgementDown only acknowledgements.
	IsDown, IsAcknowledgementDown atomic.Bool
	// AcknowledgementCount counts the acknowledgements that succeeded.
	AcknowledgementCount atomic.Int32

	accountKey         *rsa.PrivateKey
	purchasesByToken   sync.Map
	acknowledgedTokens sync.Map
}

// StartGooglePlay runs the mock on a loopback port until the test ends.
func StartGooglePlay(t testing.TB) *GooglePlay {
	t.Helper()
	accountKey, err := generateSharedAccountKey()
	require.NoError(t, err)
	store := &GooglePlay{accountKey: accountKey}

	const purchasesPath = "/androidpublisher/v3/applications/" + ApplicationID + "/purchases"
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", store.handleTokenRequest)
	mux.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", store.handlePurchaseRequest)
	mux.HandleFunc("POST "+purchasesPath+"/subscriptions/"+ProductID+"/tokens/{token}", store.handleAcknowledgement)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	serviceAccount, err := json.Marshal(map[string]string{
		"client_email": "server@example.com",
		"private_key":  string(encodePrivateKey(t, accountKey)),
		"token_uri":    server.URL + "/token",
	})
	require.NoError(t, err)
	store.Variables = map[string]string{
		"GOOGLE_PLAY_PACKAGE_NAME":         ApplicationID,
		"GOOGLE_PLAY_PRODUCT_ID":           ProductID,
		"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": writeTemporaryFile(t, serviceAccount),
		"GOOGLE_PLAY_BASE_URL":             server.URL,
	}
	return store
}

// PublishPurchase makes the API report purchase, and returns its token.
func (s *GooglePlay) PublishPurchase(purchase PlayPurchase) string {
	s.purchasesByToken.Store(purchase.Token, purchase)
	return purchase.Token
}

// IsAcknowledged reports whether the server has acknowledged the purchase with token.
func (s *GooglePlay) IsAcknowledged(token string) bool {
	_, isAcknowledged := s.acknowledgedTokens.Load(token)
	return isAcknowledged
}

func (s *GooglePlay) handleTokenRequest(writer http.ResponseWriter, request *http.Request) {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(request.FormValue("assertion"), claims, func(*jwt.Token) (any, error) { return &s.accountKey.PublicKey, nil })
	if err != nil || claims["scope"] != "https://www.googleapis.com/auth/androidpublisher" {
		writer.WriteHeader(http.StatusBadRequest)
		return
	}
	_, _ = io.WriteString(writer, `{"access_token": "`+accessToken+`", "token_type": "Bearer", "expires_in": 3600}`)
}

func (s *GooglePlay) handlePurchaseRequest(writer http.ResponseWriter, request *http.Request) {
	purchase, isFound := s.findPurchase(writer, request, request.PathValue("token"))
	if !isFound {
		return
	}
	offerPhase, acknowledgementState := "basePrice", "PENDING"
	if purchase.IsFreeTrial {
		offerPhase = "freeTrial"
	}
	if s.IsAcknowledged(purchase.Token) {
		acknowledgementState = "ACKNOWLEDGED"
	}
	_ = json.NewEncoder(writer).Encode(map[string]any{
		"subscriptionState":    "SUBSCRIPTION_STATE_" + purchase.State,
		"acknowledgementState": "ACKNOWLEDGEMENT_STATE_" + acknowledgementState,
		"linkedPurchaseToken":  purchase.LinkedToken,
		"lineItems": []any{map[string]any{
			"productId":  purchase.ProductID,
			"expiryTime": purchase.ExpiryTime,
			"offerPhase": map[string]any{offerPhase: struct{}{}},
		}},
	})
}

func (s *GooglePlay) handleAcknowledgement(writer http.ResponseWriter, request *http.Request) {
	token, isAcknowledgement := strings.CutSuffix(request.PathValue("token"), ":acknowledge")
	if !isAcknowledgement || s.IsAcknowledgementDown.Load() {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	if _, isFound := s.findPurchase(writer, request, token); isFound {
		s.acknowledgedTokens.Store(token, true)
		s.AcknowledgementCount.Add(1)
	}
}

// findPurchase writes the error response when it returns false.
func (s *GooglePlay) findPurchase(writer http.ResponseWriter, request *http.Request, token string) (PlayPurchase, bool) {
	purchase, isKnown := s.purchasesByToken.Load(token)
	switch {
	case s.IsDown.Load():
		writer.WriteHeader(http.StatusServiceUnavailable)
	case request.Header.Get("Authorization") != "Bearer "+accessToken:
		writer.WriteHeader(http.StatusUnauthorized)
	case !isKnown:
		writer.WriteHeader(http.StatusBadRequest)
	case purchase.(PlayPurchase).IsGone:
		writer.WriteHeader(http.StatusGone)
	default:
		return purchase.(PlayPurchase), true
	}
	return PlayPurchase{}, false
}
