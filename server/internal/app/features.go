package app

import (
	"log/slog"

	"github.com/jonboulle/clockwork"

	"wattkeep/server/internal/config"
	"wattkeep/server/internal/push"
	"wattkeep/server/internal/socket"
)

// Options are the settings of an App, and the parts that tests replace.
type Options struct {
	Config         config.Config
	Clock          clockwork.Clock
	Logger         *slog.Logger
	BcryptCost     int
	SocketTimeouts socket.Timeouts
	// PushGateway replaces the real gateway unless it is nil.
	PushGateway push.Gateway
}

// wireFeatures wires each feature after those that it uses.
func (a *App) wireFeatures() error {
	for _, wire := range []func() error{
		a.wireMonitoring,
		a.wireAccounts,
		a.wireStations,
		a.wirePush,
		a.wireAlerts,
		a.wireEnergy,
		a.wireFirmware,
	} {
		if err := wire(); err != nil {
			return err
		}
	}
	return nil
}
