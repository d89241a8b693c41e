package energy

import (
	"sync"
	"time"
)

// Meter integrates the frames of one station connection in memory.
type Meter struct {
	recorder *Recorder

	mutex      sync.Mutex
	lastSample sample
	unflushed  reading
}

// reading is what a meter has measured since it was last read.
type reading struct {
	stationID string
	slots     []bucket
	// firstFrameAt is set in the reading that contains the connection's first frame.
	firstFrameAt time.Time
	// finalSample is set in the reading that ends the connection.
	finalSample sample
}

func (r reading) hasConnectionBoundary() bool {
	return !r.firstFrameAt.IsZero() || !r.finalSample.ReceivedAt.IsZero()
}

// Record adds the energy between the previous frame and this one. It never blocks on I/O.
func (m *Meter) Record(receivedAt time.Time, wattsIn, wattsOut float64) {
	// Truncate also drops the monotonic clock reading: intervals must follow the buckets' wall clock.
	receivedAt = receivedAt.Truncate(time.Millisecond)
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.lastSample.ReceivedAt.IsZero() {
		m.unflushed.firstFrameAt = receivedAt
	} else {
		m.unflushed.slots = integrateSample(m.unflushed.slots, m.lastSample, receivedAt)
	}
	m.lastSample = sample{receivedAt, wattsIn, wattsOut}
}

// Close ends the connection and has its remaining energy flushed in the background.
func (m *Meter) Close() {
	m.mutex.Lock()
	m.unflushed.finalSample = m.lastSample
	m.mutex.Unlock()
	m.recorder.closeMeter(m)
}

// appendReading moves the unflushed reading, unless it is empty, to the end of readings.
func (m *Meter) appendReading(readings []reading) []reading {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if len(m.unflushed.slots) == 0 && !m.unflushed.hasConnectionBoundary() {
		return readings
	}
	readings = append(readings, m.unflushed)
	m.unflushed = reading{stationID: m.unflushed.stationID}
	return readings
}
