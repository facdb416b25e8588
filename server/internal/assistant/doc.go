// Package assistant defines the interface to the language model and implements it for OpenAI-compatible servers.
package assistant
