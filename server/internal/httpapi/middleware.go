package httpapi

import (
	"context"
	"log/slog"
	"mime"
	"runtime/debug"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	fiberrecover "github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

// observeRequests logs and times each request by its route pattern, which holds no user data.
func observeRequests(logger *slog.Logger, registerer prometheus.Registerer) fiber.Handler {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "wattkeep_http_request_duration_seconds",
		Help: "Time to handle an HTTP request.",
	}, []string{"method", "route", "status"})

	return func(c *fiber.Ctx) error {
		startedAt := time.Now()
		err := c.Next()
		duration, status := time.Since(startedAt), c.Response().StatusCode()
		if err != nil {
			status = getStatus(toAPIError(err).Code)
		}
		durations.WithLabelValues(c.Method(), c.Route().Path, strconv.Itoa(status)).Observe(duration.Seconds())
		logger.Debug("request", "method", c.Method(), "route", c.Route().Path, "status", status, "duration", duration)
		return err
	}
}

func recoverPanics(logger *slog.Logger) fiber.Handler {
	return fiberrecover.New(fiberrecover.Config{
		EnableStackTrace:  true,
		StackTraceHandler: func(_ *fiber.Ctx, value any) { logPanic(logger, value) },
	})
}

func logPanic(logger *slog.Logger, value any) {
	logger.Error("handler panicked", "panic", value, "stack", string(debug.Stack()))
}

func setResponseHeaders(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

// requireBodyType also refuses compressed bodies, which Fiber would inflate without a limit.
func requireBodyType(mediaTypes ...string) fiber.Handler {
	return func(c *fiber.Ctx) error {
		if len(c.Request().Header.PeekAll(fiber.HeaderContentEncoding)) > 0 {
			return apierror.New(api.ErrorCodeUnsupportedMediaType, "Content-Encoding is not supported")
		}
		mediaType, _, _ := mime.ParseMediaType(c.Get(fiber.HeaderContentType))
		if len(c.Request().Body()) > 0 && !slices.Contains(mediaTypes, mediaType) {
			return apierror.New(api.ErrorCodeUnsupportedMediaType, "Content-Type must be %s", strings.Join(mediaTypes, " or "))
		}
		return c.Next()
	}
}

func limitDuration(timeout time.Duration) fiber.Handler {
	return func(c *fiber.Ctx) error {
		ctx, cancel := context.WithTimeout(c.UserContext(), timeout)
		defer cancel()
		c.SetUserContext(ctx)
		return c.Next()
	}
}

// validateRequests checks the validate tags of each decoded request before its handler runs.
func validateRequests(validator *apierror.Validator) StrictMiddlewareFunc {
	return func(next StrictHandlerFunc, _ string) StrictHandlerFunc {
		return func(c *fiber.Ctx, request any) (any, error) {
			if err := validator.Validate(request); err != nil {
				return nil, err
			}
			return next(c, request)
		}
	}
}
