// Command udaya-server is the production server. docs/server.md lists its settings.
package main
