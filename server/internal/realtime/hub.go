// Package realtime serves the phone and station sockets. Connections talk to each other only
// through the broker, so a phone and its station may be on different instances.
package realtime

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"strconv"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"

	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/auth"
	"wattkeep/server/internal/broker"
	"wattkeep/server/internal/socket"
	"wattkeep/server/internal/station"
)

const (
	queryTimeout     = 8 * time.Second
	requestTimeout   = 2 * time.Second
	resyncRetryDelay = 2 * time.Second
)

// Options are the dependencies and settings of a Hub.
type Options struct {
	Auth      *auth.Service
	Stations  *station.Service
	Snapshots *station.SnapshotWriter
	Broker    broker.Broker
	Clock     clockwork.Clock
	Logger    *slog.Logger
	Metrics   prometheus.Registerer
	Timeouts  socket.Timeouts
}

// Hub holds the socket connections of one instance.
type Hub struct {
	auth      *auth.Service
	stations  *station.Service
	snapshots *station.SnapshotWriter
	broker    broker.Broker
	clock     clockwork.Clock
	logger    *slog.Logger
	timeouts  socket.Timeouts
	metrics   *metrics
	validator *apierror.Validator
	feeds     *feedRegistry

	stationObservers []StationObserver
	phoneObservers   []PhoneObserver

	// goroutines counts the connections and the work that they have started.
	goroutines  sync.WaitGroup
	mutex       sync.Mutex
	connections map[*socket.Socket]connection
	isClosed    bool
}

type connection interface {
	// serve handles messages until the socket ends.
	serve()
	// resync reloads from the database what a lost broker message could have changed.
	resync() error
}

// NewHub returns a Hub without connections.
func NewHub(options Options) *Hub {
	metrics := newMetrics(options.Metrics)
	return &Hub{
		auth:        options.Auth,
		stations:    options.Stations,
		snapshots:   options.Snapshots,
		broker:      options.Broker,
		clock:       options.Clock,
		logger:      options.Logger,
		timeouts:    options.Timeouts,
		metrics:     metrics,
		validator:   apierror.NewValidator(),
		feeds:       newFeedRegistry(options.Broker, metrics.droppedFrames.WithLabelValues(dropSuperseded)),
		connections: map[*socket.Socket]connection{},
	}
}

// Run renews report intervals and resyncs after lost broker messages, until ctx is cancelled.
func (h *Hub) Run(ctx context.Context) {
	resyncRequests := make(chan struct{}, 1)
	defer h.broker.Subscribe(broker.SubjectResync, func([]byte) {
		select {
		case resyncRequests <- struct{}{}:
		default:
		}
	})()
	renewal := h.clock.NewTicker(reportRenewalInterval)
	defer renewal.Stop()

	var retry <-chan time.Time
	for {
		select {
		case <-ctx.Done():
			return
		case <-renewal.Chan():
			h.feeds.renewReportIntervals()
		case <-resyncRequests:
			retry = h.resyncConnections()
		case <-retry:
			retry = h.resyncConnections()
		}
	}
}

// Close refuses new connections, closes the open ones with 1012 and waits for their hooks.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	for peerSocket := range h.connections {
		peerSocket.Close(socket.CloseRestarting, "restarting")
	}
	h.mutex.Unlock()
	h.goroutines.Wait()
}

// resyncConnections returns a channel that signals the time to retry, or nil after a success.
func (h *Hub) resyncConnections() <-chan time.Time {
	h.feeds.renewReportIntervals()
	h.mutex.Lock()
	connections := slices.Collect(maps.Values(h.connections))
	h.mutex.Unlock()
	for _, connection := range connections {
		if err := connection.resync(); err != nil {
			h.logger.Error("resyncing connections failed", "error", err)
			return time.After(resyncRetryDelay)
		}
	}
	return nil
}

func (h *Hub) serveConnection(peer string, peerSocket *socket.Socket, peerConnection connection) {
	if !h.addConnection(peerSocket, peerConnection) {
		peerSocket.Close(socket.CloseRestarting, "restarting")
		peerSocket.Read()
		peerSocket.Release()
		return
	}
	h.metrics.connections.WithLabelValues(peer).Inc()
	defer func() {
		h.metrics.closes.WithLabelValues(peer, strconv.Itoa(peerSocket.Release())).Inc()
		h.metrics.connections.WithLabelValues(peer).Dec()
		h.removeConnection(peerSocket)
	}()
	peerConnection.serve()
}

func (h *Hub) addConnection(peerSocket *socket.Socket, peerConnection connection) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		return false
	}
	h.connections[peerSocket] = peerConnection
	h.goroutines.Add(1)
	return true
}

func (h *Hub) removeConnection(peerSocket *socket.Socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.connections, peerSocket)
	h.goroutines.Done()
}

// newQueryContext bounds the database work for one socket message.
func newQueryContext() (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.Background(), queryTimeout)
}
