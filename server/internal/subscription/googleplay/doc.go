// Package googleplay verifies and acknowledges subscription purchases with the Google Play Developer API.
package googleplay
