package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
)

const socketTimeout = 30 * time.Second

// Socket is a client's connection to GET /events.
type Socket struct {
	connection *websocket.Conn
	t          testing.TB
}

// DialSocket connects to the server at baseURL and sends token.
func DialSocket(t testing.TB, baseURL, token string) *Socket {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(baseURL, "http")+"/events", nil)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, response.Body.Close())
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(socketTimeout)))
	require.NoError(t, connection.WriteJSON(JSON{"token": token}))
	return &Socket{connection: connection, t: t}
}

// SubscribeToEvents connects to the server at baseURL and waits for it to confirm the client's token.
func (client *Client) SubscribeToEvents(baseURL string) *Socket {
	t := client.organisation.t
	t.Helper()
	socket := DialSocket(t, baseURL, client.Token)
	require.Equal(t, api.LiveEvent{Topics: []api.EventTopic{}}, socket.ReadEvent())
	return socket
}

// ReadEvent waits for the next event.
func (socket *Socket) ReadEvent() api.LiveEvent {
	socket.t.Helper()
	var liveEvent api.LiveEvent
	require.NoError(socket.t, socket.connection.ReadJSON(&liveEvent))
	return liveEvent
}

// ReadCloseCode requires that the server closes the socket before it sends another event.
func (socket *Socket) ReadCloseCode() int {
	socket.t.Helper()
	_, _, err := socket.connection.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(socket.t, err, &closeError)
	return closeError.Code
}
