package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"wattkeep/server/internal/app"
	"wattkeep/server/internal/config"
	"wattkeep/server/internal/socket"
)

var errUnexpectedArguments = errors.New("this command takes no arguments; it reads WATTKEEP_ environment variables")

func runServe(args []string, stdout io.Writer) (err error) {
	if len(args) > 0 {
		return errUnexpectedArguments
	}
	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	ctx, stopSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stopSignals()

	server, err := app.New(ctx, app.Options{
		Config:         settings,
		Clock:          clockwork.NewRealClock(),
		Logger:         slog.New(slog.NewJSONHandler(stdout, &slog.HandlerOptions{Level: settings.LogLevel})),
		BcryptCost:     bcrypt.DefaultCost,
		SocketTimeouts: socket.DefaultTimeouts(),
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	// The sockets have their own heartbeat, so TCP keep-alive would only add traffic.
	listenConfig := net.ListenConfig{KeepAlive: -1}
	publicListener, err := listenConfig.Listen(ctx, "tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on WATTKEEP_HTTP_ADDR: %w", err)
	}
	adminListener, err := listenConfig.Listen(ctx, "tcp", settings.AdminAddr)
	if err != nil {
		return errors.Join(fmt.Errorf("listen on WATTKEEP_ADMIN_ADDR: %w", err), publicListener.Close())
	}
	return server.Serve(ctx, publicListener, adminListener)
}
