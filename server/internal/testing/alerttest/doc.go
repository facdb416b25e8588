// Package alerttest records alerts in place of a mail relay.
package alerttest
