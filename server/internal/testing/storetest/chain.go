package storetest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/pem"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// CertificateLifetime is how long before and after its creation a certificate is valid.
const CertificateLifetime = 365 * 24 * time.Hour

// The extensions that mark the App Store's signing certificates.
var (
	LeafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	IntermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// Signer is a certificate with its private key.
type Signer struct {
	Certificate *x509.Certificate
	Key         *ecdsa.PrivateKey
}

// Chain signs payloads as the App Store does.
type Chain struct {
	Leaf, Intermediate, Root Signer
}

// NewChain returns a valid chain under a new root.
func NewChain(t testing.TB) Chain {
	t.Helper()
	root := IssueCertificate(t, nil, true)
	intermediate := IssueCertificate(t, &root, true, IntermediateExtensionID)
	return Chain{Leaf: IssueCertificate(t, &intermediate, false, LeafExtensionID), Intermediate: intermediate, Root: root}
}

// IssueCertificate returns a certificate signed by issuer, or by itself when issuer is nil.
func IssueCertificate(t testing.TB, issuer *Signer, isAuthority bool, extensionIDs ...asn1.ObjectIdentifier) Signer {
	t.Helper()
	key := generateKey(t)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             time.Now().Add(-CertificateLifetime),
		NotAfter:              time.Now().Add(CertificateLifetime),
		IsCA:                  isAuthority,
		BasicConstraintsValid: true,
	}
	for _, extensionID := range extensionIDs {
		template.ExtraExtensions = append(template.ExtraExtensions, pkix.Extension{Id: extensionID, Value: asn1.NullBytes})
	}
	if issuer == nil {
		issuer = &Signer{Certificate: template, Key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.Certificate, &key.PublicKey, issuer.Key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return Signer{Certificate: certificate, Key: key}
}

// SignPayload returns claims as an ES256 JWS with the chain in its x5c header.
func (c Chain) SignPayload(t testing.TB, claims jwt.Claims) string {
	t.Helper()
	var encodedChain []string
	for _, signer := range []Signer{c.Leaf, c.Intermediate, c.Root} {
		encodedChain = append(encodedChain, base64.StdEncoding.EncodeToString(signer.Certificate.Raw))
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["x5c"] = encodedChain
	jws, err := token.SignedString(c.Leaf.Key)
	require.NoError(t, err)
	return jws
}

func generateKey(t testing.TB) *ecdsa.PrivateKey {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

func encodePrivateKey(t testing.TB, key any) []byte {
	t.Helper()
	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der})
}

func writeTemporaryFile(t testing.TB, data []byte) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "credential")
	require.NoError(t, os.WriteFile(path, data, 0o600))
	return path
}
