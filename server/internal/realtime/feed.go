package realtime

import (
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/broker"
	"wattkeep/server/internal/socket"
)

const (
	watchedReportInterval = time.Second
	reportRenewalInterval = 30 * time.Second
	// watchedReportDuration outlasts two lost renewals.
	watchedReportDuration = 3 * reportRenewalInterval
	// frameBatchDelay is the longest that a frame without a change of ports or profile is held back.
	frameBatchDelay = 20 * time.Millisecond
)

// feed passes the messages of one station to the phones that subscribe to it on this instance.
type feed struct {
	stationID        string
	batch            *socket.Batch
	supersededFrames prometheus.Counter
	unsubscribes     []func()

	mutex      sync.Mutex
	phones     []*socket.Socket
	frameCount uint64
}

// feedRegistry has one feed for each station with a subscribed phone.
type feedRegistry struct {
	broker           broker.Broker
	batch            *socket.Batch
	supersededFrames prometheus.Counter
	reportInterval   []byte

	mutex sync.Mutex
	feeds map[string]*feed
}

func newFeedRegistry(messageBroker broker.Broker, supersededFrames prometheus.Counter) *feedRegistry {
	return &feedRegistry{
		broker:           messageBroker,
		batch:            socket.NewBatch(frameBatchDelay),
		supersededFrames: supersededFrames,
		feeds:            map[string]*feed{},
		reportInterval: encodeMessage(api.SetReportIntervalMessage{
			Type:       api.SetReportIntervalMessageTypeSetReportInterval,
			IntervalMs: int(watchedReportInterval.Milliseconds()),
			DurationMs: int(watchedReportDuration.Milliseconds()),
		}),
	}
}

// subscribe adds phone to the feed of stationID. The returned function sends phone a snapshot,
// unless a live frame has made that obsolete in the meantime.
func (r *feedRegistry) subscribe(stationID string, phone *socket.Socket) (sendSnapshot func(payload []byte)) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	stationFeed := r.feeds[stationID]
	if stationFeed == nil {
		stationFeed = r.openFeed(stationID)
		r.feeds[stationID] = stationFeed
	}
	frameCount := stationFeed.addPhone(phone)
	r.requestReports(stationID)
	return func(payload []byte) { stationFeed.sendSnapshot(phone, frameCount, payload) }
}

func (r *feedRegistry) unsubscribe(stationID string, phone *socket.Socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	stationFeed := r.feeds[stationID]
	if stationFeed != nil && stationFeed.removePhone(phone) == 0 {
		delete(r.feeds, stationID)
		callAll(stationFeed.unsubscribes)
	}
}

func (r *feedRegistry) openFeed(stationID string) *feed {
	opened := &feed{stationID: stationID, batch: r.batch, supersededFrames: r.supersededFrames}
	opened.unsubscribes = []func(){
		r.broker.Subscribe(getStationSubject(stationID, topicTelemetry), opened.sendFrame),
		r.broker.Subscribe(getStationSubject(stationID, topicEvents), opened.sendEvent),
		r.broker.Subscribe(getStationSubject(stationID, topicConnected), func([]byte) { r.requestReports(stationID) }),
	}
	return opened
}

func (r *feedRegistry) renewReportIntervals() {
	r.mutex.Lock()
	stationIDs := slices.Collect(maps.Keys(r.feeds))
	r.mutex.Unlock()
	for _, stationID := range stationIDs {
		r.requestReports(stationID)
	}
}

func (r *feedRegistry) requestReports(stationID string) {
	r.broker.Publish(getStationSubject(stationID, topicDownlink), r.reportInterval)
}

func (f *feed) addPhone(phone *socket.Socket) (frameCount uint64) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if !slices.Contains(f.phones, phone) {
		f.phones = append(f.phones, phone)
	}
	return f.frameCount
}

func (f *feed) removePhone(phone *socket.Socket) (phoneCount int) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.phones = slices.DeleteFunc(f.phones, func(other *socket.Socket) bool { return other == phone })
	return len(f.phones)
}

// sendFrame batches payload. An empty payload follows a frame that must not wait for the batch.
func (f *feed) sendFrame(payload []byte) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if len(payload) == 0 {
		for _, phone := range f.phones {
			phone.Flush()
		}
		return
	}
	f.frameCount++
	for _, phone := range f.phones {
		if f.batch.SendLatest(phone, f.stationID, payload) {
			f.supersededFrames.Inc()
		}
	}
}

func (f *feed) sendEvent(payload []byte) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	for _, phone := range f.phones {
		phone.Send(payload)
	}
}

func (f *feed) sendSnapshot(phone *socket.Socket, frameCount uint64, payload []byte) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if f.frameCount == frameCount && slices.Contains(f.phones, phone) {
		phone.SendLatest(f.stationID, payload)
	}
}

func callAll(functions []func()) {
	for _, function := range functions {
		function()
	}
}
