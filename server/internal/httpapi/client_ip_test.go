package httpapi

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/config"
)

func TestClientIPIsTheFirstUntrustedHopFromTheRight(t *testing.T) {
	trustedProxies := []config.IPRange{{Prefix: netip.MustParsePrefix("198.51.100.0/24")}}

	for name, test := range map[string]struct{ peer, forwardedFor, expected string }{
		"untrusted peer":        {"192.0.2.1", "203.0.113.9", "192.0.2.1"},
		"one proxy":             {"198.51.100.1", "192.0.2.1", "192.0.2.1"},
		"two proxies":           {"198.51.100.1", "192.0.2.1, 198.51.100.2", "192.0.2.1"},
		"entry from the client": {"198.51.100.1", "203.0.113.9, 192.0.2.1", "192.0.2.1"},
		"malformed entry":       {"198.51.100.1", "192.0.2.1, unknown", "198.51.100.1"},
		"no header":             {"198.51.100.1", "", "198.51.100.1"},
		"IPv4 in IPv6":          {"::ffff:198.51.100.1", "::ffff:192.0.2.1", "192.0.2.1"},
		"IPv6":                  {"2001:db8:0:1::7", "", "2001:db8:0:1::/64"},
	} {
		assert.Equal(t, test.expected, findClientIP(netip.MustParseAddr(test.peer), test.forwardedFor, trustedProxies), name)
	}
}
