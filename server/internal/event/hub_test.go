package event

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSubscriberThatStopsReadingIsDroppedAndBlocksNoOther(t *testing.T) {
	hub, orgID := NewHub(), uuid.New()
	stalledEvents, _ := hub.subscribe(orgID)
	activeEvents, _ := hub.subscribe(orgID)

	for range 1000 {
		hub.sendToOrganisation(orgID, allTopicsEvent)
		require.Equal(t, allTopicsEvent, <-activeEvents)
	}

	bufferedCount := 0
	for range stalledEvents {
		bufferedCount++
	}
	assert.Equal(t, 256, bufferedCount)
}
