// Package alert mails the operator about problems, at most once an hour for each cause.
package alert
