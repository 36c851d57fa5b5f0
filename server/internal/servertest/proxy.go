package servertest

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Proxy forwards TCP connections to MySQL or Redis, so a test can disconnect one server from it.
type Proxy struct {
	mutex          sync.Mutex
	isDisconnected bool
	connections    []net.Conn
}

// Route starts the proxy, and returns targetURL with the proxy's address in place of its own.
func (p *Proxy) Route(t testing.TB, targetURL string) string {
	t.Helper()
	parsed, err := url.Parse(targetURL)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() {
		_ = listener.Close()
		p.Disconnect()
	})
	go func(targetAddress string) {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			p.forwardConnection(client, targetAddress)
		}
	}(parsed.Host)
	parsed.Host = listener.Addr().String()
	return parsed.String()
}

// Disconnect closes the open connections, and every new one until Reconnect.
func (p *Proxy) Disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// Reconnect forwards new connections again.
func (p *Proxy) Reconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDisconnected = false
}

func (p *Proxy) forwardConnection(client net.Conn, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDisconnected {
		_ = client.Close()
		return
	}
	target, err := net.Dial("tcp", targetAddress)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, target)
	go copyAndClose(client, target)
	go copyAndClose(target, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}
