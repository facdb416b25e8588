// Package apitest runs whole replicas on loopback ports, with a real database and a scripted model, and
// calls them as the app does.
package apitest
