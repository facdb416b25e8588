// Package scheduler runs jobs at startup and every hour, on one replica at a time.
package scheduler
