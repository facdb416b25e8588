package appstore

import (
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"udaya/server/internal/subscription"
)

// chainLength counts the leaf, the intermediate and the root in an x5c header.
const chainLength = 3

// Apple's root signs other certificates too, such as developers'. These extensions mark the App Store's own.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload holds the field that every signed App Store payload has.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (p *signedPayload) getSignedTime() time.Time {
	return time.UnixMilli(p.SignedDate)
}

type signedClaims interface {
	jwt.Claims
	getSignedTime() time.Time
}

// decodeSignedPayload verifies a JWS against roots and decodes it into claims.
func decodeSignedPayload(jws string, roots *x509.CertPool, claims signedClaims) error {
	_, err := jwt.ParseWithClaims(jws, claims, func(token *jwt.Token) (any, error) {
		leaf, err := verifyChain(token.Header["x5c"], roots, claims.getSignedTime())
		if err != nil {
			return nil, err
		}
		return leaf.PublicKey, nil
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))
	if err != nil {
		return fmt.Errorf("%w: %w", subscription.ErrInvalidReceipt, err)
	}
	return nil
}

// verifyChain returns the leaf of an x5c header that was valid at signedTime. It ignores the header's own root.
func verifyChain(header any, roots *x509.CertPool, signedTime time.Time) (*x509.Certificate, error) {
	chain, _ := header.([]any)
	if len(chain) != chainLength {
		return nil, fmt.Errorf("x5c must have %d certificates, received %d", chainLength, len(chain))
	}
	leaf, leafErr := parseCertificate(chain[0], leafExtensionID)
	intermediate, intermediateErr := parseCertificate(chain[1], intermediateExtensionID)
	if err := errors.Join(leafErr, intermediateErr); err != nil {
		return nil, err
	}

	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	verifiedChains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         roots,
		Intermediates: intermediates,
		CurrentTime:   signedTime,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, fmt.Errorf("verify certificate chain: %w", err)
	}
	// Verify also accepts a leaf that the root signed directly.
	if !slices.ContainsFunc(verifiedChains, func(verified []*x509.Certificate) bool { return len(verified) == chainLength }) {
		return nil, errors.New("the certificate chain does not pass through the intermediate")
	}
	return leaf, nil
}

func parseCertificate(entry any, requiredExtensionID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	encoded, _ := entry.(string)
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, fmt.Errorf("decode x5c entry: %w", err)
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, fmt.Errorf("parse x5c entry: %w", err)
	}
	hasExtension := slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.Equal(requiredExtensionID)
	})
	if !hasExtension {
		return nil, fmt.Errorf("certificate lacks extension %s", requiredExtensionID)
	}
	return certificate, nil
}
