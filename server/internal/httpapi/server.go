package httpapi

import (
	"context"
	"log/slog"
	"net"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"github.com/gofiber/fiber/v2/middleware/pprof"
	"github.com/valyala/fasthttp"

	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/config"
	"wattkeep/server/internal/firmware"
	"wattkeep/server/internal/httpapi/adminapi"
)

const (
	maxJSONBytes = 16 << 10
	// maxUploadBytes is the largest firmware file plus room for the other parts of its form.
	maxUploadBytes = firmware.MaxFileBytes + 1<<20

	ioTimeout   = 15 * time.Second
	idleTimeout = 75 * time.Second
	// uploadTimeout lets a firmware file pass over a slow link.
	uploadTimeout = 30 * time.Minute
	// requestTimeout is below the app's 10 s, so that the app receives a 503 and not a timeout.
	requestTimeout      = 8 * time.Second
	adminRequestTimeout = time.Minute
)

// Server is one HTTP listener.
type Server struct {
	app *fiber.App
}

// NewPublicServer returns the server for phones and stations.
func NewPublicServer(settings config.Config, services Services, logger *slog.Logger) *Server {
	h := &handlers{Services: services}
	app := newApp(logger)
	app.Use(observeRequests(logger, services.Metrics), recoverPanics(logger))
	if len(settings.CORSOrigins) > 0 {
		app.Use(cors.New(cors.Config{
			AllowOrigins:  strings.Join(settings.CORSOrigins, ","),
			ExposeHeaders: "Retry-After,Content-Disposition",
			MaxAge:        int(time.Hour.Seconds()),
		}))
	}
	app.Use(setResponseHeaders, requireBodyType(fiber.MIMEApplicationJSON), limitDuration(requestTimeout))
	signInPaths := []string{"/auth/request-code", "/auth/verify"}
	app.Use(signInPaths, resolveClientIP(settings.TrustedProxies), limitRequestRate(settings.AuthRateLimit))

	h.registerSockets(app, logger)
	strictServer := NewStrictHandler(h, []StrictMiddlewareFunc{validateRequests(apierror.NewValidator())})
	RegisterHandlersWithOptions(app, strictServer, FiberServerOptions{
		HandlerMiddlewares: []HandlerMiddlewareFunc{h.requireSession},
	})
	return &Server{app: app}
}

// NewAdminServer returns the server for operators.
func NewAdminServer(settings config.Config, services Services, logger *slog.Logger) *Server {
	app := newApp(logger)
	// Only an authorized client may make the server buffer a large body.
	app.Server().HeaderReceived = func(header *fasthttp.RequestHeader) fasthttp.RequestConfig {
		if isAdmin(string(header.Peek(fiber.HeaderAuthorization)), settings.AdminToken) && len(header.MultipartFormBoundary()) > 0 {
			return fasthttp.RequestConfig{MaxRequestBodySize: maxUploadBytes, ReadTimeout: uploadTimeout}
		}
		return fasthttp.RequestConfig{MaxRequestBodySize: maxJSONBytes}
	}

	app.Use(recoverPanics(logger), setResponseHeaders, requireAdmin(settings.AdminToken))
	app.Use(pprof.New())
	app.Use(requireBodyType(fiber.MIMEApplicationJSON, fiber.MIMEMultipartForm), limitDuration(adminRequestTimeout))
	middlewares := []adminapi.StrictMiddlewareFunc{validateRequests(apierror.NewValidator())}
	adminapi.RegisterHandlers(app, adminapi.NewStrictHandler(&handlers{Services: services}, middlewares))
	return &Server{app: app}
}

func newApp(logger *slog.Logger) *fiber.App {
	return fiber.New(fiber.Config{
		Immutable:                    true,
		CaseSensitive:                true,
		StrictRouting:                true,
		DisableStartupMessage:        true,
		DisablePreParseMultipartForm: true,
		BodyLimit:                    maxJSONBytes,
		ReadTimeout:                  ioTimeout,
		WriteTimeout:                 ioTimeout,
		IdleTimeout:                  idleTimeout,
		ErrorHandler:                 newErrorHandler(logger),
	})
}

// Serve accepts connections on listener until Shutdown.
func (s *Server) Serve(listener net.Listener) error {
	return s.app.Listener(listener)
}

// Shutdown stops accepting connections and waits for the requests in progress. It leaves upgraded
// sockets open.
func (s *Server) Shutdown(ctx context.Context) error {
	return s.app.ShutdownWithContext(ctx)
}
