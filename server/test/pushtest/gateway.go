// Package pushtest provides a push.Gateway that records instead of delivering.
package pushtest

import (
	"context"
	"slices"
	"sync"

	"wattkeep/server/internal/push"
)

// Gateway records its calls. The zero value is ready, and safe for concurrent use.
type Gateway struct {
	mutex      sync.Mutex
	registered []push.Device
	sent       []push.Notification
}

// Register implements push.Gateway.
func (g *Gateway) Register(_ context.Context, device push.Device) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.registered = append(g.registered, device)
	return nil
}

// Send implements push.Gateway.
func (g *Gateway) Send(notification push.Notification) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.sent = append(g.sent, notification)
}

// Registered returns the devices passed to Register, in order.
func (g *Gateway) Registered() []push.Device {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.registered)
}

// Sent returns the notifications passed to Send, in order.
func (g *Gateway) Sent() []push.Notification {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return slices.Clone(g.sent)
}
