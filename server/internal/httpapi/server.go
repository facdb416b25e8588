package httpapi

import (
	"fmt"
	"net/http"
	"net/netip"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"udaya/server/api"
	"udaya/server/internal/audio"
	"udaya/server/internal/chat"
	"udaya/server/internal/database"
	"udaya/server/internal/horoscope"
	"udaya/server/internal/install"
	"udaya/server/internal/kundli"
	"udaya/server/internal/report"
	"udaya/server/internal/subscription"
)

const maxBodySize = "256KiB"

// Server holds the services that the handlers call.
type Server struct {
	Database      *database.Database
	Installs      *install.Registry
	Sessions      *install.Sessions
	Chat          *chat.Service
	Reports       *report.Service
	Subscriptions *subscription.Service
	Audio         *audio.Library

	Horoscopes       *horoscope.Store
	HoroscopeUpdates *horoscope.Hub
	Kundli           *kundli.Service
}

// Options configures the middleware.
type Options struct {
	RateLimitPerMinute     int
	NewInstallLimitPerHour int
	// TrustedProxies may set X-Forwarded-For.
	TrustedProxies []netip.Prefix
	// AllowedOrigins may call the API from a browser. Empty disables CORS.
	AllowedOrigins []string
}

// NewHandler returns the API's routes with their middleware.
func NewHandler(server *Server, options Options) (http.Handler, error) {
	validator, err := newValidator(newAuthenticator(server, options.NewInstallLimitPerHour))
	if err != nil {
		return nil, fmt.Errorf("create request validator: %w", err)
	}

	router := echo.New()
	router.HTTPErrorHandler = handleError
	router.IPExtractor = newIPExtractor(options.TrustedProxies)
	router.Use(newRequestObserver(), newPanicRecovery())
	if len(options.AllowedOrigins) > 0 {
		// CORS precedes the validator, which knows no OPTIONS route.
		router.Use(middleware.CORSWithConfig(middleware.CORSConfig{
			AllowOrigins:  options.AllowedOrigins,
			ExposeHeaders: []string{"ETag"},
		}))
	}
	router.Use(
		newRateLimiter(options.RateLimitPerMinute),
		middleware.BodyLimit(maxBodySize),
		newRequestTimeout(),
		validator,
	)

	// The last of these runs first: releaseRequestBody must see the request before attachInstallID copies it.
	api.RegisterHandlers(router, api.NewStrictHandler(server, []api.StrictMiddlewareFunc{attachInstallID, releaseRequestBody}))
	router.GET("/horoscope/updates", server.streamHoroscopeUpdates)
	router.GET("/tracks", server.getTrackCatalog, middleware.Gzip())
	router.Match([]string{http.MethodGet, http.MethodHead}, audioRoute, server.getAudio)
	return router, nil
}
