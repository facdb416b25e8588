// Package safety decides, before any model call, whether a message gets an answer or a fixed reply.
package safety
