package httpapi

import (
	"context"
	"crypto/subtle"
	"strings"

	"github.com/gofiber/fiber/v2"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/auth"
)

type sessionKey struct{}

// isPublicRoute lists the exceptions, so that a new route requires a session by default.
func isPublicRoute(path string) bool {
	switch path {
	case "/auth/request-code", "/auth/verify", "/firmware/latest", "/firmware/files/:sha256", "/healthz", "/readyz":
		return true
	default:
		return false
	}
}

func (h *handlers) requireSession(c *fiber.Ctx, next fiber.Handler) error {
	if isPublicRoute(c.Route().Path) {
		return next(c)
	}
	session, err := h.Auth.Authenticate(c.UserContext(), parseCredentials(c.Get(fiber.HeaderAuthorization), "Bearer"))
	if err != nil {
		return err
	}
	c.SetUserContext(context.WithValue(c.UserContext(), sessionKey{}, session))
	return next(c)
}

// getSession returns the caller's session in the handler of any route that is not public.
func getSession(ctx context.Context) auth.Session {
	return ctx.Value(sessionKey{}).(auth.Session)
}

func requireAdmin(adminToken string) fiber.Handler {
	return func(c *fiber.Ctx) error {
		if !isAdmin(c.Get(fiber.HeaderAuthorization), adminToken) {
			return apierror.New(api.ErrorCodeUnauthenticated, "the admin token is missing or wrong")
		}
		return c.Next()
	}
}

func isAdmin(authorization, adminToken string) bool {
	return subtle.ConstantTimeCompare([]byte(parseCredentials(authorization, "Bearer")), []byte(adminToken)) == 1
}

// parseCredentials returns what follows scheme in an Authorization header, or "" for another scheme.
func parseCredentials(authorization, scheme string) string {
	actualScheme, credentials, _ := strings.Cut(authorization, " ")
	if !strings.EqualFold(actualScheme, scheme) {
		return ""
	}
	return credentials
}
