// Package migrations embeds the goose SQL files that define the database schema.
package migrations
