// Package api holds the OpenAPI document and the types and routes generated from it.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
