package event

import (
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"lampwright/server/api"
	"lampwright/server/internal/apperror"
)

const (
	closeUnauthorised = 4401
	maxMessageBytes   = 4096

	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	// pingInterval is below the 60-second idle timeout of common proxies.
	pingInterval = 25 * time.Second
	pongTimeout  = 3 * pingInterval
)

// The credential is a token in the first message, which no browser adds by itself, so every origin is safe.
var upgrader = websocket.Upgrader{CheckOrigin: func(*http.Request) bool { return true }}

// AuthenticateFunc returns the organisation of the active user that token identifies, or a refusal.
type AuthenticateFunc func(ctx context.Context, token string) (orgID uuid.UUID, err error)

type socket struct {
	connection   *websocket.Conn
	authenticate AuthenticateFunc
	token        string
}

// ServeSocket upgrades request to a WebSocket and sends it events until either side closes it.
func (hub *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, authenticate AuthenticateFunc) {
	if !hub.registerSocket() {
		writer.WriteHeader(http.StatusServiceUnavailable)
		return
	}
	defer hub.tasks.Done()
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		// Upgrade has answered the request.
		return
	}
	defer connection.Close()
	connection.SetReadLimit(maxMessageBytes)

	client := socket{connection: connection, authenticate: authenticate}
	closeCode := client.serve(hub)
	// The peer may already be gone, and the connection closes either way.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
}

func (client *socket) serve(hub *Hub) (closeCode int) {
	ctx, cancel := context.WithCancel(hub.lifetime)
	defer cancel()
	firstMessage := make(chan []byte, 1)
	go func() {
		client.readMessages(firstMessage)
		cancel()
	}()

	var credentials struct{ Token string }
	select {
	case message := <-firstMessage:
		if json.Unmarshal(message, &credentials) != nil {
			return closeUnauthorised
		}
	case <-time.After(authenticationTimeout):
		return websocket.ClosePolicyViolation
	case <-ctx.Done():
		return websocket.CloseGoingAway
	}
	client.token = credentials.Token
	orgID, err := client.authenticate(ctx, client.token)
	if err != nil {
		return getCloseCode(err)
	}
	events, unsubscribe := hub.subscribe(orgID)
	defer unsubscribe()
	return client.forwardEvents(ctx, events)
}

// readMessages runs until the connection ends. Reading is what processes pongs and the peer's close frame.
func (client *socket) readMessages(firstMessage chan<- []byte) {
	extendDeadline := func(string) error { return client.connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	client.connection.SetPongHandler(extendDeadline)
	if extendDeadline("") != nil {
		return
	}
	_, message, err := client.connection.ReadMessage()
	if err == nil {
		firstMessage <- message
	}
	for err == nil {
		_, _, err = client.connection.NextReader()
	}
}

func (client *socket) forwardEvents(ctx context.Context, events <-chan api.LiveEvent) (closeCode int) {
	pings := time.Tick(pingInterval)
	err := client.sendEvent(ctx, api.LiveEvent{Topics: []api.EventTopic{}})
	for err == nil {
		select {
		case liveEvent, isSubscribed := <-events:
			if !isSubscribed {
				return websocket.CloseTryAgainLater
			}
			err = client.sendEvent(ctx, liveEvent)
		case <-pings:
			err = client.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-ctx.Done():
			return websocket.CloseGoingAway
		}
	}
	return getCloseCode(err)
}

func (client *socket) sendEvent(ctx context.Context, liveEvent api.LiveEvent) error {
	// Every change that deactivates a user or revokes a token publishes this topic.
	if slices.Contains(liveEvent.Topics, api.EventTopicLookups) {
		if _, err := client.authenticate(ctx, client.token); err != nil {
			return err
		}
	}
	if err := client.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return client.connection.WriteJSON(liveEvent)
}

// getCloseCode keeps a server failure apart from a refusal, which signs the user out.
func getCloseCode(err error) int {
	if _, isRefusal := apperror.As(err); isRefusal {
		return closeUnauthorised
	}
	return websocket.CloseTryAgainLater
}
