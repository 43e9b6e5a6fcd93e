package event

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"lampwright/server/api"
)

const (
	reconnectDelay = time.Second
	// listenerTimeout bounds connecting and pinging, and is how long the listener idles before it pings.
	listenerTimeout = 15 * time.Second
)

// allTopicsEvent makes clients refetch everything.
var allTopicsEvent = api.LiveEvent{Topics: []api.EventTopic{
	api.EventTopicAssets, api.EventTopicFaults, api.EventTopicTickets, api.EventTopicCableFaults,
	api.EventTopicClaims, api.EventTopicBulkBatches, api.EventTopicLookups, api.EventTopicReports,
}}

// Listen connects to the database at databaseURL and, in the background until Close, feeds the hub with
// the events that any server process publishes. It reconnects for as long as the database is unreachable.
func (hub *Hub) Listen(databaseURL string, logger *slog.Logger) error {
	connection, err := connectListener(hub.lifetime, databaseURL)
	if err != nil {
		return fmt.Errorf("listen for events: %w", err)
	}
	hub.tasks.Go(func() {
		for connection != nil {
			err := hub.forwardNotifications(connection)
			if hub.lifetime.Err() != nil {
				return
			}
			logger.Warn("event listener disconnected", "error", err)
			if connection = reconnectListener(hub.lifetime, databaseURL); connection != nil {
				logger.Info("event listener reconnected")
				// PostgreSQL does not keep notifications for an absent listener.
				hub.sendToAll(allTopicsEvent)
			}
		}
	})
	return nil
}

func connectListener(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, listenerTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return nil, errors.Join(err, connection.Close(ctx))
	}
	return connection, nil
}

// reconnectListener returns nil only when ctx is cancelled.
func reconnectListener(ctx context.Context, databaseURL string) *pgx.Conn {
	for {
		if connection, err := connectListener(ctx, databaseURL); err == nil {
			return connection
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(reconnectDelay):
		}
	}
}

// forwardNotifications runs until connection fails or the hub closes, and then closes connection.
func (hub *Hub) forwardNotifications(connection *pgx.Conn) error {
	for {
		if err := hub.forwardNextNotification(connection); err != nil {
			return errors.Join(err, connection.Close(hub.lifetime))
		}
	}
}

func (hub *Hub) forwardNextNotification(connection *pgx.Conn) error {
	waitContext, cancelWait := context.WithTimeout(hub.lifetime, listenerTimeout)
	defer cancelWait()
	received, err := connection.WaitForNotification(waitContext)
	if pgconn.Timeout(err) {
		// Only a ping distinguishes an idle connection from one that a failover or firewall dropped.
		pingContext, cancelPing := context.WithTimeout(hub.lifetime, listenerTimeout)
		defer cancelPing()
		return connection.Ping(pingContext)
	}
	if err != nil {
		return err
	}
	var message notification
	if err := json.Unmarshal([]byte(received.Payload), &message); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	hub.sendToOrganisation(message.OrgID, message.Event)
	return nil
}
