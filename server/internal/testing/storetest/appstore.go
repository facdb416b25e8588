package storetest

import (
	"crypto/ecdsa"
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"strconv"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// The identity of the app in both mock stores.
const (
	ApplicationID = "app.udaya.test"
	ProductID     = "premium"
	appAppleID    = 1234567890
	issuerID      = "test-issuer"
	keyID         = "test-key"
)

// AppStoreSubscription is the state of a subscription in the mock. Change its fields to describe a case.
type AppStoreSubscription struct {
	Status      int
	Transaction jwt.MapClaims
	RenewalInfo jwt.MapClaims
	// SignedAt defaults to the time of signing.
	SignedAt time.Time
}

// NewAppStoreSubscription returns a paid, renewing production subscription that ends in 30 days.
func NewAppStoreSubscription() AppStoreSubscription {
	transactionID := strconv.FormatUint(uint64(uuid.New().ID()), 10)
	return AppStoreSubscription{
		Status: 1,
		Transaction: jwt.MapClaims{
			"originalTransactionId": transactionID,
			"bundleId":              ApplicationID,
			"productId":             ProductID,
			"environment":           "Production",
			"expiresDate":           time.Now().AddDate(0, 0, 30).UnixMilli(),
		},
		RenewalInfo: jwt.MapClaims{"originalTransactionId": transactionID, "autoRenewStatus": 1},
	}
}

// AppStore is a mock of the App Store Server API, with the chain that signs its payloads.
type AppStore struct {
	// Variables point a server at the mock.
	Variables map[string]string
	Chain     Chain
	// IsDown makes every call fail with 503.
	IsDown atomic.Bool

	t      testing.TB
	apiKey *ecdsa.PrivateKey
	// subscriptions maps "<environment>/<originalTransactionId>" to an AppStoreSubscription.
	subscriptions sync.Map
}

// StartAppStore runs the mock on a loopback port until the test ends.
func StartAppStore(t testing.TB) *AppStore {
	t.Helper()
	store := &AppStore{Chain: NewChain(t), t: t, apiKey: generateKey(t)}
	mux := http.NewServeMux()
	mux.HandleFunc("GET /{environment}/inApps/v1/subscriptions/{id}", store.handleStatusRequest)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	store.Variables = map[string]string{
		"APP_STORE_BUNDLE_ID":             ApplicationID,
		"APP_STORE_APP_ID":                strconv.Itoa(appAppleID),
		"APP_STORE_PRODUCT_ID":            ProductID,
		"APP_STORE_ISSUER_ID":             issuerID,
		"APP_STORE_KEY_ID":                keyID,
		"APP_STORE_PRIVATE_KEY_FILE":      writeTemporaryFile(t, encodePrivateKey(t, store.apiKey)),
		"APP_STORE_ROOT_CERTIFICATE_FILE": writeTemporaryFile(t, store.Chain.Root.Certificate.Raw),
		"APP_STORE_PRODUCTION_URL":        server.URL + "/Production",
		"APP_STORE_SANDBOX_URL":           server.URL + "/Sandbox",
	}
	return store
}

// PublishSubscription makes the API report current, and returns the receipt that the app would hold.
func (s *AppStore) PublishSubscription(current AppStoreSubscription) string {
	s.t.Helper()
	s.subscriptions.Store(current.Transaction["environment"].(string)+"/"+current.Transaction["originalTransactionId"].(string),
		AppStoreSubscription{Status: current.Status, Transaction: maps.Clone(current.Transaction), RenewalInfo: maps.Clone(current.RenewalInfo)})
	return s.signClaims(current.Transaction, current.SignedAt)
}

// CreateNotification returns the unsigned payload of a notification about current.
func (s *AppStore) CreateNotification(notificationType string, current AppStoreSubscription) jwt.MapClaims {
	s.t.Helper()
	data := s.signStatus(current)
	data["bundleId"] = ApplicationID
	data["appAppleId"] = appAppleID
	data["environment"] = current.Transaction["environment"]
	return addSignedDate(jwt.MapClaims{"notificationType": notificationType, "notificationUUID": uuid.NewString(), "data": data}, current.SignedAt)
}

func (s *AppStore) handleStatusRequest(writer http.ResponseWriter, request *http.Request) {
	current, isKnown := s.subscriptions.Load(request.PathValue("environment") + "/" + request.PathValue("id"))
	switch {
	case s.IsDown.Load():
		writer.WriteHeader(http.StatusServiceUnavailable)
	case !s.isAuthorized(request):
		writer.WriteHeader(http.StatusUnauthorized)
	case !isKnown:
		http.Error(writer, `{"errorCode": 4040010}`, http.StatusNotFound)
	default:
		item := s.signStatus(current.(AppStoreSubscription))
		item["originalTransactionId"] = request.PathValue("id")
		_ = json.NewEncoder(writer).Encode(map[string]any{"data": []any{map[string]any{"lastTransactions": []any{item}}}})
	}
}

func (s *AppStore) isAuthorized(request *http.Request) bool {
	claims := jwt.MapClaims{}
	token, err := jwt.ParseWithClaims(strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer "), claims,
		func(*jwt.Token) (any, error) { return &s.apiKey.PublicKey, nil },
		jwt.WithAudience("appstoreconnect-v1"), jwt.WithIssuer(issuerID), jwt.WithExpirationRequired())
	return err == nil && token.Header["kid"] == keyID && claims["bid"] == ApplicationID
}

func (s *AppStore) signStatus(current AppStoreSubscription) map[string]any {
	return map[string]any{
		"status":                current.Status,
		"signedTransactionInfo": s.signClaims(current.Transaction, current.SignedAt),
		"signedRenewalInfo":     s.signClaims(current.RenewalInfo, current.SignedAt),
	}
}

func (s *AppStore) signClaims(claims jwt.MapClaims, signedAt time.Time) string {
	return s.Chain.SignPayload(s.t, addSignedDate(claims, signedAt))
}

// addSignedDate returns a copy of claims signed at signedAt, or now when that is zero.
func addSignedDate(claims jwt.MapClaims, signedAt time.Time) jwt.MapClaims {
	if signedAt.IsZero() {
		signedAt = time.Now()
	}
	signedClaims := maps.Clone(claims)
	signedClaims["signedDate"] = signedAt.UnixMilli()
	return signedClaims
}
