package horoscope

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFullHubRefusesASubscriberUntilOneLeaves(t *testing.T) {
	hub := NewHub(nil)
	var unsubscribe func()
	var err error
	for range maxSubscriberCount {
		_, unsubscribe, err = hub.Subscribe()
		require.NoError(t, err)
	}

	_, _, err = hub.Subscribe()
	require.ErrorIs(t, err, ErrTooManySubscribers)

	unsubscribe()
	_, _, err = hub.Subscribe()
	assert.NoError(t, err)
}
