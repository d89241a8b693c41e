package realtime

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// Values of the peer label.
const (
	peerPhone   = "phone"
	peerStation = "station"
)

// Values of the reason label.
const (
	dropMalformed  = "malformed"
	dropOutOfRange = "out_of_range"
	dropSocJump    = "soc_jump"
	dropSuperseded = "superseded"
)

type metrics struct {
	connections    *prometheus.GaugeVec
	closes         *prometheus.CounterVec
	frames         prometheus.Counter
	droppedFrames  *prometheus.CounterVec
	commandSeconds prometheus.Histogram
}

func newMetrics(registerer prometheus.Registerer) *metrics {
	factory := promauto.With(registerer)
	return &metrics{
		connections: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "wattkeep_connections",
			Help: "Open sockets.",
		}, []string{"peer"}),
		closes: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "wattkeep_connections_closed_total",
			Help: "Ended sockets by close code. 1006 means that the peer ended or lost the connection.",
		}, []string{"peer", "code"}),
		frames: factory.NewCounter(prometheus.CounterOpts{
			Name: "wattkeep_frames_total",
			Help: "Accepted telemetry frames.",
		}),
		droppedFrames: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "wattkeep_frames_dropped_total",
			Help: "Telemetry frames that were refused, or superseded in the queue of a slow phone.",
		}, []string{"reason"}),
		commandSeconds: factory.NewHistogram(prometheus.HistogramOpts{
			Name: "wattkeep_command_duration_seconds",
			Help: "Time from sending a command to a station until its result.",
		}),
	}
}
