package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"thumbstamp/server/api"
	"thumbstamp/server/internal/apperror"
	"thumbstamp/server/internal/job"
)

const (
	socketWriteTimeout    = 10 * time.Second
	authenticationTimeout = 10 * time.Second
	pingInterval          = 25 * time.Second
	pongTimeout           = 60 * time.Second
	maxSocketMessageBytes = 4 << 10
	closeUnauthorized     = 4401
)

// The first message authenticates the socket, and no cookie does, so any origin may connect.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// eventStream is the response that upgrades the connection.
type eventStream func(writer http.ResponseWriter)

func (s eventStream) VisitStreamEventsResponse(writer http.ResponseWriter) error {
	s(writer)
	return nil
}

func (h *handler) StreamEvents(ctx context.Context, _ api.StreamEventsRequestObject) (api.StreamEventsResponseObject, error) {
	request := getGinContext(ctx).Request
	if !websocket.IsWebSocketUpgrade(request) {
		return nil, apperror.New(apperror.InvalidRequest, "the request is not a WebSocket upgrade")
	}
	return eventStream(func(writer http.ResponseWriter) {
		socket, err := upgrader.Upgrade(writer, request, nil)
		if err != nil {
			return // Upgrade has answered the client.
		}
		defer socket.Close()

		// The client reconnects after any other error, so its text is of no use.
		closeCode := websocket.CloseTryAgainLater
		if err := h.serveSocket(ctx, socket); apperror.GetCode(err) == apperror.Unauthorized {
			closeCode = closeUnauthorized
		}
		_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
	}), nil
}

// serveSocket forwards the user's job events until the client leaves, the session ends or the server stops.
func (h *handler) serveSocket(ctx context.Context, socket *websocket.Conn) error {
	token, err := readToken(socket)
	if err != nil {
		return err
	}
	identity, err := h.Auth.Authenticate(ctx, token)
	if err != nil {
		return err
	}
	events, unsubscribe := h.Jobs.Events.Subscribe(identity.User.ID)
	defer unsubscribe()

	readErrors := make(chan error, 1)
	go func() { readErrors <- readUntilClosed(socket) }()
	pings := time.Tick(pingInterval)

	err = writeMessage(socket, map[string]string{"type": "connected"})
	for err == nil {
		select {
		case event := <-events:
			err = writeMessage(socket, convertEvent(event))
		case <-pings:
			if _, err = h.Auth.Authenticate(ctx, token); err == nil {
				err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
			}
		case err = <-readErrors:
		case <-h.Closed:
			return nil
		}
	}
	return err
}

func readToken(socket *websocket.Conn) (string, error) {
	socket.SetReadLimit(maxSocketMessageBytes)
	if err := socket.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	err := socket.ReadJSON(&message)
	return message.Token, err
}

// readUntilClosed discards messages; the library handles pongs and the close frame only during a read.
func readUntilClosed(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
	return err
}

func writeMessage(socket *websocket.Conn, message any) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(message)
}

func convertEvent(event job.Event) api.JobEvent {
	return api.JobEvent{
		Type: api.JobEventType(event.Action), IdempotencyKey: event.IdempotencyKey, ResultID: event.JobID,
		Status: api.JobStatus(event.Status), Stage: api.JobStage(event.Stage),
	}
}
