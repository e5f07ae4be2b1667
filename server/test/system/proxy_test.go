package system_test

import (
	"context"
	"io"
	"net"
	"net/url"
	"strconv"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// proxy forwards loopback connections to a service, and can cut them without affecting the service's other clients.
type proxy struct {
	address string
	// stop closes the port too, so that clients cannot connect at all.
	stop func()

	mutex       sync.Mutex
	connections []net.Conn
	isCut       bool
}

func listenOnLoopback(t testing.TB) net.Listener {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func startProxy(t testing.TB, network, address string) *proxy {
	listener := listenOnLoopback(t)
	forwarder := &proxy{address: listener.Addr().String()}
	forwarder.stop = sync.OnceFunc(func() {
		require.NoError(t, listener.Close())
		forwarder.cut()
	})
	t.Cleanup(forwarder.stop)
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go forwarder.forward(t.Context(), client, network, address)
		}
	}()
	return forwarder
}

func startPostgresProxy(t testing.TB, databaseURL string) (forwarder *proxy, proxiedURL string) {
	settings, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(settings.Host, settings.Port)
	forwarder = startProxy(t, network, address)
	proxied := url.URL{Scheme: "postgres", User: url.UserPassword(settings.User, settings.Password), Host: forwarder.address, Path: settings.Database}
	return forwarder, proxied.String()
}

func startRedisProxy(t testing.TB, redisURL string) (forwarder *proxy, proxiedURL string) {
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	forwarder = startProxy(t, options.Network, options.Addr)
	proxied := url.URL{Scheme: "redis", User: url.UserPassword(options.Username, options.Password), Host: forwarder.address, Path: strconv.Itoa(options.DB)}
	return forwarder, proxied.String()
}

func (p *proxy) forward(ctx context.Context, client net.Conn, network, address string) {
	defer client.Close()
	service, err := new(net.Dialer).DialContext(ctx, network, address)
	if err != nil {
		return
	}
	defer service.Close()

	p.mutex.Lock()
	isCut := p.isCut
	p.connections = append(p.connections, client)
	p.mutex.Unlock()
	if isCut {
		return
	}
	go func() {
		_, _ = io.Copy(client, service)
		_ = client.Close()
	}()
	_, _ = io.Copy(service, client)
}

// cut closes the open connections and refuses new ones until restore.
func (p *proxy) cut() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections, p.isCut = nil, true
}

func (p *proxy) restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isCut = false
}
