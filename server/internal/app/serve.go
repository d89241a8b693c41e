package app

import (
	"context"
	"errors"
	"net"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"wattkeep/server/internal/httpapi"
)

const shutdownTimeout = 10 * time.Second

// Serve runs until ctx is cancelled or a listener fails. It then finishes the HTTP requests, closes
// the sockets, and last stops the workers, which write what the sockets left in memory.
func (a *App) Serve(ctx context.Context, publicListener, adminListener net.Listener) error {
	defer startWorkers(append(a.workers, a.scheduler.Run))()
	defer a.hub.Close()

	group, ctx := errgroup.WithContext(ctx)
	for listener, server := range map[net.Listener]*httpapi.Server{
		publicListener: httpapi.NewPublicServer(a.config, a.services, a.logger),
		adminListener:  httpapi.NewAdminServer(a.config, a.services, a.logger),
	} {
		group.Go(func() error { return server.Serve(listener) })
		group.Go(func() error {
			<-ctx.Done()
			return a.shutDownServer(server, listener)
		})
	}
	a.logger.Info("listening", "httpAddr", publicListener.Addr().String(), "adminAddr", adminListener.Addr().String())
	return group.Wait()
}

func (a *App) shutDownServer(server *httpapi.Server, listener net.Listener) error {
	// Shutdown does not know the listener of a server that has only just been started.
	defer func() { _ = listener.Close() }()
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(ctx)
	if errors.Is(err, context.DeadlineExceeded) {
		a.logger.Warn("requests were still in progress at shutdown")
		return nil
	}
	return err
}

// startWorkers returns a function that stops the workers in reverse order and waits for each.
func startWorkers(workers []func(context.Context)) (stopAll func()) {
	stops := make([]func(), len(workers))
	for index, worker := range workers {
		ctx, cancel := context.WithCancel(context.Background())
		done := make(chan struct{})
		go func() {
			defer close(done)
			worker(ctx)
		}()
		stops[index] = func() {
			cancel()
			<-done
		}
	}
	return func() {
		for _, stop := range slices.Backward(stops) {
			stop()
		}
	}
}
