package httpapi

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"strconv"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	oapimiddleware "github.com/oapi-codegen/echo-middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"golang.org/x/time/rate"

	"udaya/server/api"
)

const (
	// requestTimeout is shorter than the app's 20 s, so that the app receives an error.
	requestTimeout = 15 * time.Second
	// One IPv6 subscriber holds a whole /64.
	ipv6ClientPrefixLength = 64
)

var (
	probeRoutes = []string{"/healthz", "/readyz"}
	// longRunningRoutes set their own timeouts.
	longRunningRoutes = []string{"/chat", "/kundli", "/horoscope/updates"}

	requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
		Name:    "udaya_http_request_duration_seconds",
		Help:    "Duration of HTTP requests, to the end of a stream, by route template and status.",
		Buckets: prometheus.ExponentialBuckets(0.002, 3, 10),
	}, []string{"route", "status"})
)

// newRequestObserver logs and measures each request by its route template. URLs, headers and client
// addresses are left out, because they hold credentials or identify a person.
func newRequestObserver() echo.MiddlewareFunc {
	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError: true,
		LogLatency:  true,
		LogValuesFunc: func(c echo.Context, values middleware.RequestLoggerValues) error {
			route, status := cmp.Or(c.Path(), "unknown"), c.Response().Status
			requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(values.Latency.Seconds())
			level := slog.LevelInfo
			if isProbe(c) {
				level = slog.LevelDebug
			}
			slog.Log(context.Background(), level, "request",
				"method", c.Request().Method, "route", route, "status", status, "durationMs", values.Latency.Milliseconds())
			return nil
		},
	})
}

func newPanicRecovery() echo.MiddlewareFunc {
	return middleware.RecoverWithConfig(middleware.RecoverConfig{
		DisableStackAll:     true,
		DisableErrorHandler: true,
		LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
			return fmt.Errorf("panic: %w\n%s", err, stack)
		},
	})
}

func newRequestTimeout() echo.MiddlewareFunc {
	return middleware.ContextTimeoutWithConfig(middleware.ContextTimeoutConfig{
		Timeout: requestTimeout,
		Skipper: func(c echo.Context) bool { return slices.Contains(longRunningRoutes, c.Path()) },
	})
}

func newValidator(authenticator *authenticator) (echo.MiddlewareFunc, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, err
	}
	return oapimiddleware.OapiRequestValidatorWithOptions(document, &oapimiddleware.Options{
		Options: openapi3filter.Options{
			AuthenticationFunc: authenticator.authenticateRequest,
			// By default an error quotes the rejected value, which may be user text.
			SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.DisableSchemaErrorDetails()},
		},
	}), nil
}

// releaseRequestBody frees the validator's raw and decoded copies of the body, which the request would
// otherwise hold until its stream ends.
func releaseRequestBody(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c echo.Context, operationRequest any) (any, error) {
		c.Request().Body, c.Request().GetBody = http.NoBody, nil
		return next(c, operationRequest)
	}
}

func newRateLimiter(limitPerMinute int) echo.MiddlewareFunc {
	return middleware.RateLimiterWithConfig(middleware.RateLimiterConfig{
		Skipper:             isProbe,
		Store:               newRateLimitStore(limitPerMinute, time.Minute),
		IdentifierExtractor: func(c echo.Context) (string, error) { return getClientKey(c), nil },
	})
}

// newRateLimitStore allows each key a burst of maxCount, refilled evenly over period.
func newRateLimitStore(maxCount int, period time.Duration) middleware.RateLimiterStore {
	return middleware.NewRateLimiterMemoryStoreWithConfig(middleware.RateLimiterMemoryStoreConfig{
		Rate:      rate.Limit(float64(maxCount) / period.Seconds()),
		Burst:     maxCount,
		ExpiresIn: period,
	})
}

// getClientKey returns the client's IPv4 address or IPv6 network.
func getClientKey(c echo.Context) string {
	address, err := netip.ParseAddr(c.RealIP())
	if err != nil || address.Unmap().Is4() {
		return c.RealIP()
	}
	return netip.PrefixFrom(address, ipv6ClientPrefixLength).Masked().String()
}

func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

func isProbe(c echo.Context) bool {
	return slices.Contains(probeRoutes, c.Path())
}
