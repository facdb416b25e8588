// Package httpapi is the HTTP transport. Each handler takes a request that is already validated against
// api/openapi.yaml, calls a service and maps the result. No other package uses Echo.
package httpapi
