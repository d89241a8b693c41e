package httpapi

import (
	"encoding/base64"
	"log/slog"
	"strings"
	"sync"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"wattkeep/server/internal/station"
)

const unitLocal = "unit"

// The read buffers hold a typical message. A larger one takes more reads.
const (
	phoneReadBufferBytes   = 256
	stationReadBufferBytes = 1024
)

// registerSockets accepts every Origin: a socket authenticates with a token and never with a cookie.
func (h *handlers) registerSockets(app *fiber.App, logger *slog.Logger) {
	// Each socket moves to a goroutine of its own and its handler returns, so that it does not hold
	// the upgrade request and the HTTP buffers, about 8 KB, for as long as it is open.
	app.Server().KeepHijackedConns = true
	app.Server().ReduceMemoryUsage = true
	// A pooled write buffer costs an idle socket nothing.
	writeBuffers := &sync.Pool{}

	app.Get("/ws", websocket.New(func(upgraded *websocket.Conn) {
		conn := upgraded.Conn
		go serveSocket(logger, func() { h.Hub.ServePhone(conn) })
	}, websocket.Config{ReadBufferSize: phoneReadBufferBytes, WriteBufferPool: writeBuffers}))

	app.Get("/ws/station", h.requireUnit, websocket.New(func(upgraded *websocket.Conn) {
		conn, unit := upgraded.Conn, upgraded.Locals(unitLocal).(station.Unit)
		go serveSocket(logger, func() { h.Hub.ServeStation(conn, unit) })
	}, websocket.Config{ReadBufferSize: stationReadBufferBytes, WriteBufferPool: writeBuffers}))
}

// serveSocket confines a panic to its socket.
func serveSocket(logger *slog.Logger, serve func()) {
	defer func() {
		if value := recover(); value != nil {
			logPanic(logger, value)
		}
	}()
	serve()
}

func (h *handlers) requireUnit(c *fiber.Ctx) error {
	// Undecodable credentials match no unit, and are refused like wrong ones.
	credentials, _ := base64.StdEncoding.DecodeString(parseCredentials(c.Get(fiber.HeaderAuthorization), "Basic"))
	serial, secret, _ := strings.Cut(string(credentials), ":")
	unit, err := h.Stations.AuthenticateUnit(c.UserContext(), serial, secret)
	if err != nil {
		return err
	}
	c.Locals(unitLocal, unit)
	return c.Next()
}
