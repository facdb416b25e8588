package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var documentSource []byte

// LoadDocument parses the embedded OpenAPI document.
func LoadDocument() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(documentSource)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, nil
}
