package event

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"lampwright/server/api"
)

// subscriberBufferSize holds the events of a full sync batch.
const subscriberBufferSize = 256

// Hub distributes the events that one server process receives to that process's sockets.
type Hub struct {
	mutex              sync.Mutex
	subscribersByOrgID map[uuid.UUID]map[chan api.LiveEvent]bool

	// lifetime is cancelled by Close.
	lifetime       context.Context
	cancelLifetime context.CancelFunc
	// tasks counts the listener and the open sockets.
	tasks sync.WaitGroup
}

// NewHub returns a hub that delivers nothing until Listen is called.
func NewHub() *Hub {
	hub := &Hub{subscribersByOrgID: map[uuid.UUID]map[chan api.LiveEvent]bool{}}
	hub.lifetime, hub.cancelLifetime = context.WithCancel(context.Background())
	return hub
}

// Close ends the listener and every socket and waits for them. http.Server.Shutdown ignores hijacked connections.
func (hub *Hub) Close() {
	hub.mutex.Lock()
	hub.cancelLifetime()
	hub.mutex.Unlock()
	hub.tasks.Wait()
}

// registerSocket reports false after Close. Otherwise the caller must call hub.tasks.Done.
func (hub *Hub) registerSocket() bool {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if hub.lifetime.Err() != nil {
		return false
	}
	hub.tasks.Add(1)
	return true
}

// subscribe returns the events of an organisation. The channel is closed if the subscriber falls behind.
func (hub *Hub) subscribe(orgID uuid.UUID) (events <-chan api.LiveEvent, unsubscribe func()) {
	subscriber := make(chan api.LiveEvent, subscriberBufferSize)
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if hub.subscribersByOrgID[orgID] == nil {
		hub.subscribersByOrgID[orgID] = map[chan api.LiveEvent]bool{}
	}
	hub.subscribersByOrgID[orgID][subscriber] = true
	return subscriber, func() {
		hub.mutex.Lock()
		defer hub.mutex.Unlock()
		delete(hub.subscribersByOrgID[orgID], subscriber)
	}
}

func (hub *Hub) sendToOrganisation(orgID uuid.UUID, liveEvent api.LiveEvent) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	sendWithoutBlocking(hub.subscribersByOrgID[orgID], liveEvent)
}

func (hub *Hub) sendToAll(liveEvent api.LiveEvent) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for _, subscribers := range hub.subscribersByOrgID {
		sendWithoutBlocking(subscribers, liveEvent)
	}
}

// sendWithoutBlocking drops a subscriber whose buffer is full. Its client reconnects and refetches.
func sendWithoutBlocking(subscribers map[chan api.LiveEvent]bool, liveEvent api.LiveEvent) {
	for subscriber := range subscribers {
		select {
		case subscriber <- liveEvent:
		default:
			delete(subscribers, subscriber)
			close(subscriber)
		}
	}
}
