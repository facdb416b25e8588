// Package retrieval finds the verses and notes in content/ that a conversation is about.
package retrieval
