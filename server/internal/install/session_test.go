package install

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createToken(t *testing.T, key string, issuedAt time.Time) string {
	t.Helper()
	session, err := NewSessions(key).CreateSession(42, issuedAt)
	require.NoError(t, err)
	return session.Token
}

func TestTokenStandsForItsInstall(t *testing.T) {
	installID, err := NewSessions("key").VerifyToken(createToken(t, "key", time.Now()))

	require.NoError(t, err)
	assert.Equal(t, ID(42), installID)
}

func TestInvalidTokenIsRejected(t *testing.T) {
	claims := jwt.RegisteredClaims{Subject: "42", ExpiresAt: jwt.NewNumericDate(time.Now().Add(time.Hour))}
	unsignedToken, err := jwt.NewWithClaims(jwt.SigningMethodNone, claims).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for name, token := range map[string]string{
		"empty":       "",
		"unsigned":    unsignedToken,
		"another key": createToken(t, "another key", time.Now()),
		"expired":     createToken(t, "key", time.Now().Add(-SessionLifetime-time.Second)),
	} {
		_, err := NewSessions("key").VerifyToken(token)

		assert.Error(t, err, name)
	}
}
