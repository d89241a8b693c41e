package harness

import (
	"context"
	"log/slog"
	"net"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"wattkeep/server/internal/app"
	"wattkeep/server/internal/config"
	"wattkeep/server/internal/socket"
)

// StartTime is the initial time of every fake clock.
var StartTime = time.Date(2026, time.June, 15, 10, 0, 0, 0, time.UTC)

// Option changes the options of an instance before each start.
type Option func(*app.Options)

// Server is one instance in the test's process, on a fake clock.
type Server struct {
	*Client
	*Environment
	Clock *clockwork.FakeClock

	t       testing.TB
	options []Option
	app     *app.App
	stop    func()
}

// Start runs an instance in a new environment until the test ends.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	return StartInstance(t, NewEnvironment(t), clockwork.NewFakeClockAt(StartTime), options...)
}

// StartInstance runs an instance in environment until the test ends.
func StartInstance(t testing.TB, environment *Environment, clock *clockwork.FakeClock, options ...Option) *Server {
	t.Helper()
	server := &Server{Client: NewClient(t, environment), Environment: environment, Clock: clock, t: t, options: options}
	server.Now = clock.Now
	server.Restart()
	t.Cleanup(server.Stop)
	return server
}

// Stop shuts the instance down gracefully. It does nothing when the instance is not running.
func (s *Server) Stop() {
	if s.stop != nil {
		s.stop()
		s.stop = nil
	}
}

// Restart stops the instance and starts it on new ports. Users stay usable; sockets must reconnect.
func (s *Server) Restart() {
	s.t.Helper()
	s.Stop()
	publicListener, adminListener := listenOnLoopback(s.t), listenOnLoopback(s.t)
	s.URL, s.AdminURL = "http://"+publicListener.Addr().String(), "http://"+adminListener.Addr().String()

	instance, err := app.New(context.Background(), s.buildOptions())
	require.NoError(s.t, err)
	ctx, cancel := context.WithCancel(context.Background())
	served := make(chan error, 1)
	go func() { served <- instance.Serve(ctx, publicListener, adminListener) }()
	s.app = instance
	s.stop = func() {
		s.http.CloseIdleConnections()
		cancel()
		require.NoError(s.t, <-served)
		require.NoError(s.t, instance.Close())
	}
}

// RestartAfter is Restart with downtime on the fake clock. It is also the fast way to skip days,
// because advancing the clock of a running instance steps through every tick of its tickers.
func (s *Server) RestartAfter(downtime time.Duration) {
	s.t.Helper()
	s.Stop()
	s.Clock.Advance(downtime)
	s.Restart()
}

// RunJob runs the scheduled job with name and waits for it. Jobs are scheduled by the system
// clock, so advancing the fake clock starts none.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.app.RunJob(context.Background(), name))
}

func (s *Server) buildOptions() app.Options {
	settings, err := config.Load(append(s.ListVariables(), "WATTKEEP_PUBLIC_URL="+s.URL))
	require.NoError(s.t, err)
	options := app.Options{
		Config:         settings,
		Clock:          s.Clock,
		Logger:         slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		BcryptCost:     bcrypt.MinCost,
		SocketTimeouts: socket.DefaultTimeouts(),
	}
	for _, applyOption := range s.options {
		applyOption(&options)
	}
	return options
}

func listenOnLoopback(t testing.TB) net.Listener {
	t.Helper()
	listener, err := net.Listen("tcp", anyLoopbackPort)
	require.NoError(t, err)
	return listener
}
