// Package database connects to PostgreSQL and keeps its schema current.
package database
