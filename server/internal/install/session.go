package install

import (
	"fmt"
	"strconv"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// SessionLifetime outlasts a listening period, because a player authorises every byte range again.
const SessionLifetime = 24 * time.Hour

// Session is a token that stands for an install in a URL.
type Session struct {
	Token     string
	ExpiresAt time.Time
}

// Sessions issues and verifies session tokens. Replicas with the same key accept each other's tokens.
type Sessions struct {
	key []byte
}

// NewSessions returns Sessions that sign with key.
func NewSessions(key string) *Sessions {
	return &Sessions{key: []byte(key)}
}

// CreateSession returns a JWT whose subject is installID and that expires SessionLifetime after now.
func (s *Sessions) CreateSession(installID ID, now time.Time) (Session, error) {
	claims := jwt.RegisteredClaims{
		Subject:   strconv.FormatInt(int64(installID), 10),
		ExpiresAt: jwt.NewNumericDate(now.Add(SessionLifetime)),
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.key)
	if err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return Session{Token: token, ExpiresAt: claims.ExpiresAt.UTC()}, nil
}

// VerifyToken returns the install that an unexpired token stands for.
func (s *Sessions) VerifyToken(token string) (ID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.key, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	if err != nil {
		return 0, fmt.Errorf("verify session token: %w", err)
	}
	installID, err := strconv.ParseInt(claims.Subject, 10, 64)
	if err != nil {
		return 0, fmt.Errorf("parse session subject: %w", err)
	}
	return ID(installID), nil
}
