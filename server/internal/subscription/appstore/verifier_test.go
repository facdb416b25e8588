package appstore

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/config"
	"udaya/server/internal/subscription"
	"udaya/server/internal/testing/storetest"
)

func startVerifier(t testing.TB) (*storetest.AppStore, *Verifier) {
	t.Helper()
	store := storetest.StartAppStore(t)
	settings, err := env.ParseAsWithOptions[config.AppStore](env.Options{Environment: store.Variables, Prefix: "APP_STORE_"})
	require.NoError(t, err)
	verifier, err := NewVerifier(settings)
	require.NoError(t, err)
	return store, verifier
}

func TestStateFollowsTheStoreStatus(t *testing.T) {
	store, verifier := startVerifier(t)

	for _, testCase := range []struct {
		name            string
		status          int
		autoRenewStatus int
		discountType    string
		expected        subscription.State
	}{
		{"free trial", 1, 1, "FREE_TRIAL", subscription.Trial},
		{"paid", 1, 1, "", subscription.Active},
		{"discounted", 1, 1, "PAY_AS_YOU_GO", subscription.Active},
		{"trial without renewal", 1, 0, "FREE_TRIAL", subscription.Cancelled},
		{"grace period after a trial", 4, 1, "FREE_TRIAL", subscription.Active},
		{"expired", 2, 0, "", subscription.Expired},
		{"billing retry", 3, 1, "", subscription.Expired},
		{"revoked", 5, 1, "", subscription.Expired},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			current := storetest.NewAppStoreSubscription()
			current.Status = testCase.status
			current.RenewalInfo["autoRenewStatus"] = testCase.autoRenewStatus
			current.Transaction["offerDiscountType"] = testCase.discountType

			snapshot, err := verifier.VerifyReceipt(t.Context(), store.PublishSubscription(current))

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, snapshot.State)
		})
	}
}

func TestSandboxPurchaseIsReadFromTheSandboxAndRecorded(t *testing.T) {
	store, verifier := startVerifier(t)
	current := storetest.NewAppStoreSubscription()
	current.Transaction["environment"] = "Sandbox"

	snapshot, err := verifier.VerifyReceipt(t.Context(), store.PublishSubscription(current))

	require.NoError(t, err)
	assert.True(t, snapshot.IsSandbox)
}

func TestTransactionForSomethingElseIsInvalid(t *testing.T) {
	store, verifier := startVerifier(t)

	for field, value := range map[string]string{"bundleId": "app.other", "productId": "other", "environment": "Xcode"} {
		t.Run(field, func(t *testing.T) {
			current := storetest.NewAppStoreSubscription()
			current.Transaction[field] = value

			_, err := verifier.VerifyReceipt(t.Context(), store.PublishSubscription(current))

			assert.ErrorIs(t, err, subscription.ErrInvalidReceipt)
		})
	}
}

func TestTransactionWithABadChainIsInvalid(t *testing.T) {
	store, verifier := startVerifier(t)
	issueLeaf := func(issuer storetest.Signer) storetest.Signer {
		return storetest.IssueCertificate(t, &issuer, false, storetest.LeafExtensionID)
	}

	for name, corrupt := range map[string]func(chain *storetest.Chain){
		"another root":            func(chain *storetest.Chain) { *chain = storetest.NewChain(t) },
		"another key":             func(chain *storetest.Chain) { chain.Leaf.Key = chain.Root.Key },
		"leaf signed by the root": func(chain *storetest.Chain) { chain.Leaf = issueLeaf(chain.Root) },
		"leaf without extension":  func(chain *storetest.Chain) { chain.Leaf = storetest.IssueCertificate(t, &chain.Intermediate, false) },
		"intermediate without extension": func(chain *storetest.Chain) {
			chain.Intermediate = storetest.IssueCertificate(t, &chain.Root, true)
			chain.Leaf = issueLeaf(chain.Intermediate)
		},
		"intermediate that is no authority": func(chain *storetest.Chain) {
			chain.Intermediate = storetest.IssueCertificate(t, &chain.Root, false, storetest.IntermediateExtensionID)
			chain.Leaf = issueLeaf(chain.Intermediate)
		},
	} {
		t.Run(name, func(t *testing.T) {
			current := storetest.NewAppStoreSubscription()
			current.Transaction["signedDate"] = time.Now().UnixMilli()
			store.PublishSubscription(current)
			chain := store.Chain
			corrupt(&chain)

			_, err := verifier.VerifyReceipt(t.Context(), chain.SignPayload(t, current.Transaction))

			assert.ErrorIs(t, err, subscription.ErrInvalidReceipt)
		})
	}
}

func TestTransactionSignedAfterTheCertificateExpiredIsInvalid(t *testing.T) {
	store, verifier := startVerifier(t)
	current := storetest.NewAppStoreSubscription()
	current.SignedAt = time.Now().Add(2 * storetest.CertificateLifetime)

	_, err := verifier.VerifyReceipt(t.Context(), store.PublishSubscription(current))

	assert.ErrorIs(t, err, subscription.ErrInvalidReceipt)
}

func TestUnsignedTransactionIsInvalid(t *testing.T) {
	store, verifier := startVerifier(t)
	receipt := store.PublishSubscription(storetest.NewAppStoreSubscription())
	token, _, err := jwt.NewParser().ParseUnverified(receipt, jwt.MapClaims{})
	require.NoError(t, err)
	token.Method, token.Header["alg"] = jwt.SigningMethodNone, "none"
	unsignedReceipt, err := token.SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	_, err = verifier.VerifyReceipt(t.Context(), unsignedReceipt)

	assert.ErrorIs(t, err, subscription.ErrInvalidReceipt)
}

func TestNotificationForAnotherAppIsInvalid(t *testing.T) {
	store, verifier := startVerifier(t)

	for field, value := range map[string]any{"bundleId": "app.other", "appAppleId": 7} {
		t.Run(field, func(t *testing.T) {
			payload := store.CreateNotification("DID_RENEW", storetest.NewAppStoreSubscription())
			payload["data"].(map[string]any)[field] = value

			_, err := verifier.VerifyNotification(t.Context(), store.Chain.SignPayload(t, payload))

			assert.ErrorIs(t, err, subscription.ErrInvalidReceipt)
		})
	}
}

func FuzzRejectsPayloadsOutsideItsChain(f *testing.F) {
	_, verifier := startVerifier(f)
	otherStore := storetest.StartAppStore(f)
	current := storetest.NewAppStoreSubscription()
	receipt := otherStore.PublishSubscription(current)
	f.Add(receipt)
	f.Add(receipt[:strings.LastIndex(receipt, ".")+1])
	f.Add(otherStore.Chain.SignPayload(f, otherStore.CreateNotification("DID_RENEW", current)))
	f.Add("eyJhbGciOiJFUzI1NiIsIng1YyI6WzEsbnVsbCx7fV19.bnVsbA.AA")
	f.Add("dev:active:1")

	f.Fuzz(func(t *testing.T, payload string) {
		_, receiptErr := verifier.VerifyReceipt(t.Context(), payload)
		_, notificationErr := verifier.VerifyNotification(t.Context(), payload)

		require.ErrorIs(t, receiptErr, subscription.ErrInvalidReceipt)
		require.ErrorIs(t, notificationErr, subscription.ErrInvalidReceipt)
	})
}

func FuzzCreateSnapshot(f *testing.F) {
	f.Add(1, `{"expiresDate": 1800000000000, "offerDiscountType": "FREE_TRIAL"}`, `{"autoRenewStatus": 1}`)
	f.Add(4, `{"expiresDate": 1}`, `{"autoRenewStatus": 1, "gracePeriodExpiresDate": 1800000000000}`)
	f.Add(1, `{"revocationDate": 1700000000000}`, `null`)

	f.Fuzz(func(t *testing.T, status int, transactionJSON, renewalJSON string) {
		var latest transaction
		var renewal renewalInfo
		if json.Unmarshal([]byte(transactionJSON), &latest) != nil || json.Unmarshal([]byte(renewalJSON), &renewal) != nil {
			t.Skip()
		}

		isEntitled := (status == 1 || status == 4) && latest.RevocationDate == 0
		assert.Equal(t, isEntitled, createSnapshot(status, latest, renewal).State.IsPremium())
	})
}
