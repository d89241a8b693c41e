package httpapi

import (
	"bytes"
	"context"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/config"
)

// One IPv6 subscriber controls a whole prefix of this length.
const ipv6SubscriberBits = 64

type clientIPKey struct{}

func resolveClientIP(trustedProxies []config.IPRange) fiber.Handler {
	return func(c *fiber.Ctx) error {
		peer, _ := netip.AddrFromSlice(c.Context().RemoteIP())
		forwardedFor := bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(","))
		clientIP := findClientIP(peer, string(forwardedFor), trustedProxies)
		c.SetUserContext(context.WithValue(c.UserContext(), clientIPKey{}, clientIP))
		return c.Next()
	}
}

// findClientIP follows X-Forwarded-For from the right for as long as the hop is a trusted proxy.
// Fiber's ProxyHeader would take the leftmost entry, which the client chooses.
func findClientIP(peer netip.Addr, forwardedFor string, trustedProxies []config.IPRange) string {
	client := peer.Unmap()
	for _, entry := range slices.Backward(strings.Split(forwardedFor, ",")) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy config.IPRange) bool { return proxy.Contains(client) })
		previousHop, err := netip.ParseAddr(strings.TrimSpace(entry))
		if !isTrusted || err != nil {
			break
		}
		client = previousHop.Unmap()
	}
	if client.Is6() {
		return netip.PrefixFrom(client, ipv6SubscriberBits).Masked().String()
	}
	return client.String()
}

// getClientIP returns the caller's IPv4 address or IPv6 prefix on the sign-in routes.
func getClientIP(ctx context.Context) string {
	return ctx.Value(clientIPKey{}).(string)
}

// limitRequestRate counts within this instance. The limits for each address are in the database.
func limitRequestRate(requestsPerMinute int) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: func(c *fiber.Ctx) string { return getClientIP(c.UserContext()) },
		// The limiter has already set Retry-After.
		LimitReached: func(*fiber.Ctx) error {
			return apierror.New(api.ErrorCodeRateLimited, "too many sign-in requests from this IP address")
		},
	})
}
