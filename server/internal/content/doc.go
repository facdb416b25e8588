// Package content reads the files in content/, which the app bundles too.
package content
