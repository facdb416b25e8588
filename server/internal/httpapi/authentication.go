package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	oapimiddleware "github.com/oapi-codegen/echo-middleware"

	"udaya/server/api"
	"udaya/server/internal/install"
)

const (
	installIDKey  = "installID"
	lookupTimeout = 10 * time.Second
)

type installIDContextKey struct{}

// authenticator implements the security schemes of the OpenAPI document.
type authenticator struct {
	installs        *install.Registry
	sessions        *install.Sessions
	newInstallLimit middleware.RateLimiterStore
}

func newAuthenticator(server *Server, newInstallLimitPerHour int) *authenticator {
	return &authenticator{
		installs:        server.Installs,
		sessions:        server.Sessions,
		newInstallLimit: newRateLimitStore(newInstallLimitPerHour, time.Hour),
	}
}

func (a *authenticator) authenticateRequest(ctx context.Context, input *openapi3filter.AuthenticationInput) error {
	c := oapimiddleware.GetEchoContext(ctx)
	scheme := input.SecurityScheme

	var installID install.ID
	var err error
	if scheme.In == "query" {
		if installID, err = a.sessions.VerifyToken(c.QueryParam(scheme.Name)); err != nil {
			err = errUnauthorized
		}
	} else {
		installID, err = a.resolveInstall(c, c.Request().Header.Get(scheme.Name))
	}
	if err != nil {
		// The validator answers 403 to any error that is not an *echo.HTTPError.
		return echo.NewHTTPError(http.StatusServiceUnavailable).SetInternal(err)
	}
	c.Set(installIDKey, installID)
	return nil
}

// resolveInstall creates the install on its first request.
func (a *authenticator) resolveInstall(c echo.Context, header string) (install.ID, error) {
	credential, err := uuid.Parse(header)
	if err != nil || credential == uuid.Nil {
		return 0, errUnauthorized
	}
	ctx, cancel := context.WithTimeout(c.Request().Context(), lookupTimeout)
	defer cancel()

	installID, err := a.installs.FindInstall(ctx, credential)
	if !errors.Is(err, install.ErrNotFound) {
		return installID, err
	}
	if isAllowed, _ := a.newInstallLimit.Allow(getClientKey(c)); !isAllowed {
		return 0, errTooManyInstalls
	}
	return a.installs.CreateInstall(ctx, credential)
}

// attachInstallID moves the caller's identity to the request context, which is all that an operation receives.
func attachInstallID(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c echo.Context, operationRequest any) (any, error) {
		if installID := c.Get(installIDKey); installID != nil {
			request := c.Request()
			c.SetRequest(request.WithContext(context.WithValue(request.Context(), installIDContextKey{}, installID)))
		}
		return next(c, operationRequest)
	}
}

// getInstallID returns the caller of an operation that has a security requirement. It panics for any other.
func getInstallID(ctx context.Context) install.ID {
	return ctx.Value(installIDContextKey{}).(install.ID)
}
