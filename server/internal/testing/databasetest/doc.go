// Package databasetest gives each test its own database on a real PostgreSQL server.
package databasetest
