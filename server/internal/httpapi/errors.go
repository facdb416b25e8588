package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/labstack/echo/v4"

	"udaya/server/api"
	"udaya/server/internal/audio"
	"udaya/server/internal/chat"
	"udaya/server/internal/horoscope"
	"udaya/server/internal/limit"
	"udaya/server/internal/subscription"
)

const unavailableMessage = "the service is temporarily unavailable"

var (
	errUnauthorized    = errors.New("X-Install-Id must be a UUID, or token a valid session token")
	errTooManyInstalls = errors.New("too many new installs from this address")
	errPremiumRequired = errors.New("this track needs premium")
)

// knownErrors gives the response to each expected failure. The first match wins: the validator wraps an
// oversized body in an error of its own.
var knownErrors = []struct {
	err    error
	status int
	code   api.ErrorCode
}{
	{echo.ErrStatusRequestEntityTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge},
	{subscription.ErrInvalidReceipt, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{errUnauthorized, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{errPremiumRequired, http.StatusForbidden, api.ErrorCodePremiumRequired},
	{audio.ErrTrackNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{horoscope.ErrNotFound, http.StatusNotFound, api.ErrorCodeNotFound},
	{chat.ErrReplyInProgress, http.StatusConflict, api.ErrorCodeReplyInProgress},
	{chat.ErrQuotaExceeded, http.StatusTooManyRequests, api.ErrorCodeQuotaExceeded},
	{chat.ErrTooManyAttempts, http.StatusTooManyRequests, api.ErrorCodeRateLimited},
	{limit.ErrLimitReached, http.StatusTooManyRequests, api.ErrorCodeRateLimited},
	{errTooManyInstalls, http.StatusTooManyRequests, api.ErrorCodeRateLimited},
	{horoscope.ErrTooManySubscribers, http.StatusServiceUnavailable, api.ErrorCodeUnavailable},
	{limit.ErrBudgetSpent, http.StatusServiceUnavailable, api.ErrorCodeUnavailable},
}

// newInvalidRequestError returns a 400 for a rule that the OpenAPI document cannot express.
func newInvalidRequestError(format string, arguments ...any) error {
	return echo.NewHTTPError(http.StatusBadRequest, fmt.Sprintf(format, arguments...))
}

// handleError answers with the API's Error object. It logs only unexpected errors, which hold no user input.
func handleError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	status, body, isExpected := convertError(err)
	if !isExpected && !errors.Is(err, context.Canceled) {
		slog.Error("request failed", "route", c.Path(), "error", err)
	}
	// A write fails only when the client has left.
	_ = c.JSON(status, body)
}

func convertError(err error) (status int, body api.Error, isExpected bool) {
	for _, known := range knownErrors {
		if errors.Is(err, known.err) {
			return known.status, api.Error{Code: known.code, Message: describeError(known.err)}, true
		}
	}
	httpError, isHTTPError := errors.AsType[*echo.HTTPError](err)
	switch {
	case !isHTTPError || httpError.Code >= http.StatusInternalServerError:
		return http.StatusServiceUnavailable, api.Error{Code: api.ErrorCodeUnavailable, Message: unavailableMessage}, false
	case httpError.Code == http.StatusNotFound || httpError.Code == http.StatusMethodNotAllowed:
		return http.StatusNotFound, api.Error{Code: api.ErrorCodeNotFound, Message: describeError(httpError)}, true
	case httpError.Code == http.StatusTooManyRequests:
		return httpError.Code, api.Error{Code: api.ErrorCodeRateLimited, Message: describeError(httpError)}, true
	default:
		return http.StatusBadRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: describeError(httpError)}, true
	}
}

func describeError(err error) string {
	if httpError, isHTTPError := errors.AsType[*echo.HTTPError](err); isHTTPError {
		return fmt.Sprint(httpError.Message)
	}
	return err.Error()
}
