package live_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/live"
)

func TestDeactivatePerson_ConnectedManager_ReceivesScheduleEvent(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	manager := fixture.connectUser(fixture.Manager)

	require.NoError(t, fixture.Services.Organization.DeactivatePerson(t.Context(), fixture.Owner.LoadActor(), fixture.Staff.ID))

	assert.Equal(t, []api.LiveTopic{api.LiveTopicSchedule}, manager.readMessage().Topics)
}
