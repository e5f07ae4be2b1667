package apitest

import (
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"thumbstamp/server/api"
)

// DialEvents opens the WebSocket and sends the client's token. The socket closes when the test ends.
func (c *Client) DialEvents() *websocket.Conn {
	c.t.Helper()
	socket, response, err := websocket.DefaultDialer.DialContext(c.ctx, strings.Replace(c.baseURL, "http", "ws", 1)+"/events", nil)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = socket.Close() })
	require.NoError(c.t, socket.SetReadDeadline(time.Now().Add(2*waitTimeout)))
	require.NoError(c.t, socket.WriteJSON(map[string]string{"token": c.Token}))
	return socket
}

// SubscribeToEvents returns a socket that the server has acknowledged.
func (c *Client) SubscribeToEvents() *websocket.Conn {
	c.t.Helper()
	socket := c.DialEvents()
	var acknowledgment api.JobEvent
	require.NoError(c.t, socket.ReadJSON(&acknowledgment))
	require.EqualValues(c.t, "connected", acknowledgment.Type)
	return socket
}
