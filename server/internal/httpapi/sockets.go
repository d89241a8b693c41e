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

// registerSockets accepts every Origin: a socket authenticates with a token and never with a cookie.
func (h *handlers) registerSockets(app *fiber.App, logger *slog.Logger) {
	settings := websocket.Config{
		// A pooled write buffer costs an idle socket nothing.
		WriteBufferPool: &sync.Pool{},
		// The default handler sends the panic value to the client.
		RecoverHandler: func(*websocket.Conn) {
			if value := recover(); value != nil {
				logPanic(logger, value)
			}
		},
	}
	app.Get("/ws", websocket.New(func(conn *websocket.Conn) { h.Hub.ServePhone(conn.Conn) }, settings))
	app.Get("/ws/station", h.requireUnit, websocket.New(func(conn *websocket.Conn) {
		h.Hub.ServeStation(conn.Conn, conn.Locals(unitLocal).(station.Unit))
	}, settings))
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
