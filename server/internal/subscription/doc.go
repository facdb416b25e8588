// Package subscription keeps the purchases that the stores have verified, and derives premium from them.
package subscription
