// Package install identifies anonymous installs, by their secret UUID or by a session token.
package install
