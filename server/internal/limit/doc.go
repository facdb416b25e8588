// Package limit enforces limits per UTC day that all replicas share.
package limit
