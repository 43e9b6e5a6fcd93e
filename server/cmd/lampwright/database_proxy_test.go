package main

import (
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"lampwright/server/internal/apitest"
)

// databaseProxy forwards a loopback port to the package's database, so a test can interrupt it for one server only.
type databaseProxy struct {
	databaseURL string

	mutex         sync.Mutex
	isUnreachable bool
	connections   []net.Conn
}

func startDatabaseProxy(t *testing.T) *databaseProxy {
	t.Helper()
	target, err := pgconn.ParseConfig(apitest.GetDatabaseURL())
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })

	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: listener.Addr().String(), Path: target.Database}
	proxy := &databaseProxy{databaseURL: proxyURL.String()}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(client, target)
		}
	}()
	return proxy
}

func (proxy *databaseProxy) forwardConnection(client net.Conn, target *pgconn.Config) {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	if proxy.isUnreachable {
		client.Close()
		return
	}
	database, err := net.Dial(pgconn.NetworkAddress(target.Host, target.Port))
	if err != nil {
		client.Close()
		return
	}
	proxy.connections = append(proxy.connections, client)
	go copyAndClose(client, database)
	go copyAndClose(database, client)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	destination.Close()
}

// startOutage closes every connection and refuses new ones until endOutage.
func (proxy *databaseProxy) startOutage() {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	proxy.isUnreachable = true
	for _, connection := range proxy.connections {
		connection.Close()
	}
}

func (proxy *databaseProxy) endOutage() {
	proxy.mutex.Lock()
	defer proxy.mutex.Unlock()
	proxy.isUnreachable = false
}
