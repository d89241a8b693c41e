package firmware

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wattkeep/server/internal/api"
)

const (
	downloading  = api.FirmwareStateDownloading
	transferring = api.FirmwareStateTransferring
	installing   = api.FirmwareStateInstalling
	rebooting    = api.FirmwareStateRebooting
	done         = api.FirmwareStateDone
	failed       = api.FirmwareStateFailed
)

func newJob(state api.FirmwareState, progressPct int) job {
	return job{ID: "job-1", Version: "1.6.0", State: state, ProgressPct: progressPct}
}

func newFailedJob(progressPct int, errorCode string) job {
	ended := newJob(failed, progressPct)
	ended.ErrorCode = &errorCode
	return ended
}

func newReport(state api.FirmwareState, progressPct int) api.FirmwareProgress {
	return api.FirmwareProgress{ID: "job-1", State: state, ProgressPct: progressPct}
}

func TestAReportOfProgressIsApplied(t *testing.T) {
	cases := map[string]struct {
		report   api.FirmwareProgress
		expected job
	}{
		"within the stage": {newReport(transferring, 41), newJob(transferring, 41)},
		"next stage":       {newReport(installing, 0), newJob(installing, 0)},
		"skipped stage":    {newReport(rebooting, 0), newJob(rebooting, 0)},
		"above 100":        {newReport(transferring, 250), newJob(transferring, 100)},
		"below 0":          {newReport(installing, -5), newJob(installing, 0)},
	}
	for name, c := range cases {
		assert.Equal(t, c.expected, newJob(transferring, 40).applyReport(c.report), name)
	}
}

func TestAReportWithoutProgressIsIgnored(t *testing.T) {
	reports := map[string]api.FirmwareProgress{
		"repeated":      newReport(transferring, 40),
		"lower":         newReport(transferring, 39),
		"earlier stage": newReport(downloading, 100),
		"done":          newReport(done, 100),
		"unknown state": newReport("verifying", 90),
		"another job":   {ID: "job-0", State: failed},
	}
	for name, report := range reports {
		assert.Equal(t, newJob(transferring, 40), newJob(transferring, 40).applyReport(report), name)
	}
}

func TestAReportDoesNotReviveAFailedJob(t *testing.T) {
	timedOut := newFailedJob(40, errorTimeout)
	assert.Equal(t, timedOut, timedOut.applyReport(newReport(installing, 10)))
}

func TestAReportedFailureKeepsOnlyAWellFormedErrorCode(t *testing.T) {
	cases := map[*string]string{
		new("hash_mismatch"):         "hash_mismatch",
		new("<html>404</html>"):      errorUnknown,
		new(strings.Repeat("a", 65)): errorUnknown,
		nil:                          errorUnknown,
	}
	for reported, expected := range cases {
		report := api.FirmwareProgress{ID: "job-1", State: failed, Error: reported}
		assert.Equal(t, newFailedJob(40, expected), newJob(downloading, 40).applyReport(report))
	}
}

func TestAHandshakeEndsTheJobByItsVersion(t *testing.T) {
	cases := map[string]struct {
		current         job
		firmwareVersion string
		expected        job
	}{
		"new version":                   {newJob(rebooting, 0), "1.6.0", newJob(done, 100)},
		"new version in another form":   {newJob(rebooting, 0), "v1.6", newJob(done, 100)},
		"new version, reports lost":     {newJob(downloading, 10), "1.6.0", newJob(done, 100)},
		"new version after a timeout":   {newFailedJob(40, errorTimeout), "1.6.0", newJob(done, 100)},
		"old version after the reboot":  {newJob(rebooting, 0), "1.5.0", newFailedJob(0, errorVersionUnchanged)},
		"old version after the install": {newJob(installing, 100), "1.5.0", newFailedJob(100, errorVersionUnchanged)},
		"unreadable version":            {newJob(rebooting, 0), "", newFailedJob(0, errorVersionUnchanged)},
		"reconnect during the download": {newJob(downloading, 100), "1.5.0", newJob(downloading, 100)},
		"downgrade after a done job":    {newJob(done, 100), "1.5.0", newJob(done, 100)},
	}
	for name, c := range cases {
		assert.Equal(t, c.expected, c.current.applyHandshake(c.firmwareVersion), name)
	}
}

func TestAJobFailsAfterFiveMinutesWithoutProgress(t *testing.T) {
	stalled := newJob(installing, 40)
	deadline := stalled.UpdatedAt.Add(5 * time.Minute)

	assert.Equal(t, stalled, stalled.applyTimeout(deadline.Add(-time.Millisecond)))
	assert.Equal(t, newFailedJob(40, errorTimeout), stalled.applyTimeout(deadline))
}
