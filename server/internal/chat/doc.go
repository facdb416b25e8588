// Package chat answers messages: it applies safety rules and the free quota, grounds the model, and stores each exchange.
package chat
