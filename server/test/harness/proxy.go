package harness

import (
	"io"
	"net"
	"sync"
	"testing"
)

// Proxy forwards TCP connections to one address, and makes it unreachable on demand.
type Proxy struct {
	listener net.Listener
	target   string

	mutex       sync.Mutex
	state       ProxyState
	connections map[net.Conn]struct{}
	lostCount   int
}

// ProxyState is what a Proxy does with connections.
type ProxyState int

const (
	// ProxyForwarding is the initial state.
	ProxyForwarding ProxyState = iota
	// ProxyResetting closes every connection, as a stopped service does.
	ProxyResetting
	// ProxyDiscarding keeps connections open and forwards nothing, as a network partition does.
	ProxyDiscarding
)

// StartProxy forwards a loopback port to target until the test ends.
func StartProxy(t testing.TB, target string) *Proxy {
	t.Helper()
	listener := listenOnLoopback(t)
	p := &Proxy{listener: listener, target: target, connections: map[net.Conn]struct{}{}}
	go p.acceptConnections()
	t.Cleanup(func() {
		_ = listener.Close()
		p.SetState(ProxyResetting)
	})
	return p
}

// GetAddress returns the address that clients use instead of the target.
func (p *Proxy) GetAddress() string {
	return p.listener.Addr().String()
}

// SetState closes the open connections, unless the new state is ProxyDiscarding.
func (p *Proxy) SetState(state ProxyState) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.state = state
	if state == ProxyDiscarding {
		return
	}
	for connection := range p.connections {
		_ = connection.Close()
	}
	clear(p.connections)
}

// GetLostCount returns how many connections and writes the proxy has refused or discarded.
func (p *Proxy) GetLostCount() int {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.lostCount
}

func (p *Proxy) acceptConnections() {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		go p.forwardConnection(client)
	}
}

func (p *Proxy) forwardConnection(client net.Conn) {
	defer func() { _ = client.Close() }()
	if !p.trackConnection(client) {
		return
	}
	server, err := net.Dial("tcp", p.target)
	if err != nil {
		return
	}
	defer func() { _ = server.Close() }()
	go p.copyData(client, server)
	p.copyData(server, client)
}

func (p *Proxy) trackConnection(client net.Conn) (isAccepted bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.state == ProxyResetting {
		p.lostCount++
		return false
	}
	p.connections[client] = struct{}{}
	return true
}

// copyData closes destination when source ends.
func (p *Proxy) copyData(destination, source net.Conn) {
	_, _ = io.Copy(proxyWriter{p, destination}, source)
	_ = destination.Close()
}

type proxyWriter struct {
	proxy       *Proxy
	destination net.Conn
}

func (w proxyWriter) Write(data []byte) (int, error) {
	w.proxy.mutex.Lock()
	isDiscarded := w.proxy.state == ProxyDiscarding
	if isDiscarded {
		w.proxy.lostCount++
	}
	w.proxy.mutex.Unlock()
	if isDiscarded {
		return len(data), nil
	}
	return w.destination.Write(data)
}
