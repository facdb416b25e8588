package app_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"udaya/server/internal/testing/apitest"
)

// databaseProxy forwards TCP connections to PostgreSQL, and can drop them as a restart would.
type databaseProxy struct {
	network, address string

	mutex sync.Mutex
	// uptime is cancelled for the length of an outage.
	uptime    context.Context
	endUptime context.CancelFunc
}

// startDatabaseProxy puts a proxy between the database and the replicas that deployment starts next.
func startDatabaseProxy(t *testing.T, deployment *apitest.Deployment) *databaseProxy {
	t.Helper()
	target, err := pgconn.ParseConfig(deployment.Variables["DATABASE_URL"])
	require.NoError(t, err)
	proxy := &databaseProxy{}
	proxy.network, proxy.address = pgconn.NetworkAddress(target.Host, target.Port)
	proxy.endOutage()

	listener := apitest.ListenOnLoopback(t)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			go proxy.forwardConnection(connection)
		}
	}()

	proxyURL := url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Host: listener.Addr().String(), Path: target.Database}
	deployment.Variables["DATABASE_URL"] = proxyURL.String()
	return proxy
}

func (p *databaseProxy) startOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.endUptime()
}

func (p *databaseProxy) endOutage() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.uptime, p.endUptime = context.WithCancel(context.Background())
}

func (p *databaseProxy) forwardConnection(client net.Conn) {
	defer func() { _ = client.Close() }()
	p.mutex.Lock()
	uptime := p.uptime
	p.mutex.Unlock()

	server, err := new(net.Dialer).DialContext(uptime, p.network, p.address)
	if err != nil {
		return
	}
	context.AfterFunc(uptime, func() { _ = server.Close() })
	go func() {
		_, _ = io.Copy(server, client)
		_ = server.Close()
	}()
	_, _ = io.Copy(client, server)
}
