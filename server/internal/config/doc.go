// Package config reads and validates the settings in environment variables.
package config
