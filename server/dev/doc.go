// Command dev is the development server: the production code with default settings, and with a fake for each
// of the model, the stores and the mail relay that is not configured. Run it with `go -C server run ./dev`.
package main
