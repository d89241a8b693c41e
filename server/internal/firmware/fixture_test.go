package firmware

import (
	"context"
	"crypto/ed25519"
	"log/slog"
	"strings"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/config"
	"wattkeep/server/internal/push"
	"wattkeep/server/internal/station"
	"wattkeep/server/test/pushtest"
	"wattkeep/server/test/testdb"
)

const (
	testModel   = "WK-1500"
	fileContent = "firmware image"
)

// fakeSockets is a station at 80 % that accepts every message unless sendErr is set.
type fakeSockets struct {
	mutex      sync.Mutex
	sendErr    error
	broadcasts []api.FirmwareState
}

func (*fakeSockets) GetLiveTelemetry(context.Context, station.Station) *api.Telemetry {
	return &api.Telemetry{SocPct: 80}
}

func (s *fakeSockets) SendToStation(context.Context, string, any) error { return s.sendErr }

func (s *fakeSockets) SendToSubscribers(_ string, message any) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.broadcasts = append(s.broadcasts, message.(api.FirmwareMessage).Job.State)
}

type fixture struct {
	t          *testing.T
	db         *gorm.DB
	clock      *clockwork.FakeClock
	privateKey ed25519.PrivateKey
	station    station.Station
	sockets    fakeSockets
	gateway    pushtest.Gateway
	releases   *Releases
	jobs       *Jobs
	events     *EventQueue
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, db: testdb.New(t), clock: clockwork.NewFakeClock(), privateKey: generateKey(t)}
	stationID := testdb.InsertStation(t, f.db, testdb.InsertUser(t, f.db, "owner@example.com"), testModel)
	require.NoError(t, f.db.Take(&f.station, "id = ?", stationID).Error)
	var err error
	f.releases, err = NewReleases(f.db, f.clock, config.Config{
		FirmwareDir:       t.TempDir(),
		FirmwarePublicKey: config.PublicKey(f.privateKey.Public().(ed25519.PublicKey)),
	})
	require.NoError(t, err)
	f.jobs = NewJobs(f.db, f.clock, f.releases, &f.sockets, push.NewOutbox(f.db, &f.gateway, f.clock))
	f.events = NewEventQueue(f.jobs, slog.New(slog.DiscardHandler))
	return f
}

func generateKey(t *testing.T) ed25519.PrivateKey {
	_, privateKey, err := ed25519.GenerateKey(nil)
	require.NoError(t, err)
	return privateKey
}

func signUpload(t *testing.T, privateKey ed25519.PrivateKey, releaseVersion string) Upload {
	manifest, err := NewManifest(testModel, releaseVersion, strings.NewReader(fileContent))
	require.NoError(t, err)
	return Upload{
		Model:         testModel,
		Version:       releaseVersion,
		NotesURL:      "https://example.com/notes",
		MinAppVersion: "1.0.0",
		Signature:     manifest.Sign(privateKey),
		File:          strings.NewReader(fileContent),
	}
}

func (f *fixture) publish(releaseVersion string) api.FirmwareRelease {
	release, err := f.releases.Publish(f.t.Context(), signUpload(f.t, f.privateKey, releaseVersion))
	require.NoError(f.t, err)
	return release
}

// startJob publishes 1.6.0 and starts its installation.
func (f *fixture) startJob() api.FirmwareJob {
	started, err := f.jobs.Start(f.t.Context(), f.station, f.publish("1.6.0").Version)
	require.NoError(f.t, err)
	return started
}

func (f *fixture) report(jobID string, state api.FirmwareState, progressPct int) {
	f.events.AddReport(f.station.ID, api.FirmwareProgress{ID: jobID, State: state, ProgressPct: progressPct})
}

func (f *fixture) flushEvents() {
	require.NoError(f.t, f.events.Flush(f.t.Context()))
}

func (f *fixture) failStalled() {
	require.NoError(f.t, f.jobs.FailStalled(f.t.Context()))
}

func (f *fixture) getLatestJob() api.FirmwareJob {
	latest, err := f.jobs.GetLatest(f.t.Context(), f.station.ID)
	require.NoError(f.t, err)
	return latest
}

func (f *fixture) renameTable(from, to string) {
	require.NoError(f.t, f.db.Migrator().RenameTable(from, to))
}
