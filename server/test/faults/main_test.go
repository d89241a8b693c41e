// Package faults tests the real binary, on the system clock, through signals, outages and
// misbehaving clients. Every outage is a proxy that the test owns.
package faults

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"
)

const (
	// waitTimeout exceeds the server's longest timeout. Only a failing test reaches it.
	waitTimeout  = 3 * time.Minute
	pollInterval = 100 * time.Millisecond
)

var binaryPath string

func TestMain(m *testing.M) {
	if err := buildAndRun(m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func buildAndRun(m *testing.M) error {
	directory, err := os.MkdirTemp("", "wattkeep-faults-")
	if err != nil {
		return err
	}
	binaryPath = filepath.Join(directory, "wattkeep")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "wattkeep/server/cmd/wattkeep").CombinedOutput(); err != nil {
		return fmt.Errorf("build the server: %w\n%s", err, output)
	}
	m.Run()
	return os.RemoveAll(directory)
}

// waitUntil is harness.WaitUntil for conditions that follow the server's real timeouts.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	timeout := time.After(waitTimeout)
	for !condition() {
		select {
		case <-time.After(pollInterval):
		case <-timeout:
			t.Fatalf("timed out waiting until %s", description)
		}
	}
}
