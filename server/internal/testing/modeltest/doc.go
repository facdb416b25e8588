// Package modeltest runs an OpenAI-compatible model server whose replies a test scripts.
package modeltest
