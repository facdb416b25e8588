// Package appstore verifies StoreKit 2 transactions and App Store Server Notifications V2, and reads
// subscription status from the App Store Server API.
package appstore
