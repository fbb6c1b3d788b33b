package live_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/organization"
)

func TestUpdatePerson_ConnectedPerson_ReceivesProfileEvent(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	staff := fixture.connectUser(fixture.Staff)
	owner := fixture.Owner.LoadActor()
	person, err := fixture.Services.Organization.GetPerson(t.Context(), owner, fixture.Staff.ID)
	require.NoError(t, err)
	details := person.PersonDetails
	details.Role = api.RoleManager

	require.NoError(t, fixture.Services.Organization.UpdatePerson(t.Context(), owner, person.ID, person.PersonDetails, details))

	assert.Equal(t, []api.LiveTopic{api.LiveTopicProfile}, staff.readMessage().Topics)
}

func TestCreatePosition_ConnectedStaff_ReceivesProfileEvent(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	staff := fixture.connectUser(fixture.Staff)

	require.NoError(t, fixture.Services.Organization.CreatePosition(t.Context(), fixture.Owner.LoadActor(), organization.PositionInput{Name: "Host"}))

	assert.Equal(t, []api.LiveTopic{api.LiveTopicProfile}, staff.readMessage().Topics)
}

func TestDeactivatePerson_ConnectedPerson_IsDisconnected(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	staff := fixture.connectUser(fixture.Staff)

	require.NoError(t, fixture.Services.Organization.DeactivatePerson(t.Context(), fixture.Owner.LoadActor(), fixture.Staff.ID))

	assert.Equal(t, live.StatusUnauthenticated, staff.waitForClose())
}
