package install

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ID is an install's row ID. Unlike the credential, it is not secret.
type ID int64

// ErrNotFound means that no install has the credential.
var ErrNotFound = errors.New("install not found")

type install struct {
	ID ID
}

// Registry maps credentials to installs. It stores only a hash of each credential.
type Registry struct {
	db *gorm.DB
}

// NewRegistry returns a Registry on db.
func NewRegistry(db *gorm.DB) *Registry {
	return &Registry{db: db}
}

// FindInstall returns the install that has credential, or ErrNotFound.
func (r *Registry) FindInstall(ctx context.Context, credential uuid.UUID) (ID, error) {
	row, err := gorm.G[install](r.db).Select("id").Where("credential_hash = ?", hashCredential(credential)).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return 0, ErrNotFound
	}
	if err != nil {
		return 0, fmt.Errorf("find install: %w", err)
	}
	return row.ID, nil
}

// CreateInstall registers credential. Concurrent calls with one credential return the same install.
func (r *Registry) CreateInstall(ctx context.Context, credential uuid.UUID) (ID, error) {
	row, err := gorm.G[install](r.db).Raw(`
		INSERT INTO installs (credential_hash) VALUES (?)
		ON CONFLICT (credential_hash) DO UPDATE SET credential_hash = excluded.credential_hash
		RETURNING id`, hashCredential(credential)).Take(ctx)
	if err != nil {
		return 0, fmt.Errorf("create install: %w", err)
	}
	return row.ID, nil
}

// A credential has 122 random bits, so it needs neither a salt nor a slow hash.
func hashCredential(credential uuid.UUID) string {
	hash := sha256.Sum256(credential[:])
	return hex.EncodeToString(hash[:])
}
