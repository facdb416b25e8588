// Package report stores the replies that users report as offensive or wrong, for the operator to review.
package report
