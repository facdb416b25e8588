// Package app wires the services together and runs them. Both entries and the API tests start it.
package app
