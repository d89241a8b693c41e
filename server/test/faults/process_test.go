package faults

import (
	"bufio"
	"encoding/json"
	"fmt"
	"net"
	"os"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"wattkeep/server/test/harness"
)

// process is one instance of the server binary.
type process struct {
	*harness.Client

	t           *testing.T
	environment *harness.Environment
	command     *exec.Cmd
	// outputEnded is closed once the process has exited and its log has been copied.
	outputEnded chan struct{}
}

func startProcess(t *testing.T, environment *harness.Environment) *process {
	t.Helper()
	p := &process{Client: harness.NewClient(t, environment), t: t, environment: environment}
	p.start()
	t.Cleanup(func() {
		if p.command.ProcessState == nil {
			p.kill()
		}
	})
	return p
}

// start runs the binary on new ports, and returns when it listens.
func (p *process) start() {
	p.t.Helper()
	p.command = exec.Command(binaryPath, "serve")
	p.command.Env = p.environment.ListVariables()
	output, err := p.command.StdoutPipe()
	require.NoError(p.t, err)
	p.command.Stderr = p.command.Stdout
	require.NoError(p.t, p.command.Start())

	lines := bufio.NewScanner(output)
	copyLine := func() { _, _ = fmt.Fprintln(p.t.Output(), lines.Text()) }
	var entry struct{ HTTPAddr, AdminAddr string }
	for entry.HTTPAddr == "" {
		require.True(p.t, lines.Scan(), "the server exited before it listened")
		copyLine()
		_ = json.Unmarshal(lines.Bytes(), &entry)
	}
	p.URL, p.AdminURL = "http://"+entry.HTTPAddr, "http://"+entry.AdminAddr

	p.outputEnded = make(chan struct{})
	go func() {
		defer close(p.outputEnded)
		for lines.Scan() {
			copyLine()
		}
	}()
}

// dialTCP opens a connection to the public listener and sends nothing.
func (p *process) dialTCP() net.Conn {
	p.t.Helper()
	conn, err := net.Dial("tcp", strings.TrimPrefix(p.URL, "http://"))
	require.NoError(p.t, err)
	return conn
}

func (p *process) sendSignal(signal os.Signal) {
	p.t.Helper()
	require.NoError(p.t, p.command.Process.Signal(signal))
}

func (p *process) waitForExit() error {
	<-p.outputEnded
	return p.command.Wait()
}

func (p *process) kill() {
	p.t.Helper()
	p.sendSignal(syscall.SIGKILL)
	require.ErrorContains(p.t, p.waitForExit(), "signal: killed")
}

func (p *process) terminate() {
	p.t.Helper()
	p.sendSignal(syscall.SIGTERM)
	require.NoError(p.t, p.waitForExit())
}
