package live_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/live"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/testkit"
)

func buildUserEvent(topic api.LiveTopic, user *testkit.User) live.Event {
	return live.Event{Topic: topic, UserIDs: []uuid.UUID{user.ID}}
}

func buildVenueEvent(topic api.LiveTopic, venueID uuid.UUID) live.Event {
	return live.Event{Topic: topic, ManagerVenueIDs: []uuid.UUID{venueID}}
}

// assertNoEarlierEvent publishes a sentinel event and asserts that it is the next topic that receiver gets.
func assertNoEarlierEvent(fixture hubFixture, user *testkit.User, receiver client) {
	fixture.T.Helper()
	fixture.publishEvent(buildUserEvent(api.LiveTopicReports, user))
	assert.Equal(fixture.T, []api.LiveTopic{api.LiveTopicReports}, receiver.readMessage().Topics)
}

func TestHub_UserEvent_ReachesEachDeviceOfTheUser(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	phone, tablet := fixture.connectUser(fixture.Staff), fixture.connectUser(fixture.Staff)

	fixture.publishEvent(buildUserEvent(api.LiveTopicSchedule, fixture.Staff))

	expected := api.LiveMessage{Type: api.LiveMessageTypeChange, Topics: []api.LiveTopic{api.LiveTopicSchedule}}
	assert.Equal(t, expected, phone.readMessage())
	assert.Equal(t, expected, tablet.readMessage())
}

func TestHub_VenueEvent_ReachesManagerAndOwner(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	manager, owner := fixture.connectUser(fixture.Manager), fixture.connectUser(fixture.Owner)

	fixture.publishEvent(buildVenueEvent(api.LiveTopicFinance, fixture.VenueID))

	assert.Equal(t, []api.LiveTopic{api.LiveTopicFinance}, manager.readMessage().Topics)
	assert.Equal(t, []api.LiveTopic{api.LiveTopicFinance}, owner.readMessage().Topics)
}

func TestHub_VenueEvent_SkipsStaffOfTheVenue(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	staff := fixture.connectUser(fixture.Staff)

	fixture.publishEvent(buildVenueEvent(api.LiveTopicFinance, fixture.VenueID))

	assertNoEarlierEvent(fixture, fixture.Staff, staff)
}

func TestHub_VenueEvent_SkipsManagerOfAnotherVenue(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	manager := fixture.connectUser(fixture.Manager)

	fixture.publishEvent(buildVenueEvent(api.LiveTopicFinance, fixture.OtherVenueID))

	assertNoEarlierEvent(fixture, fixture.Manager, manager)
}

func TestHub_ManagerDemoted_StopsVenueEvents(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	manager := fixture.connectUser(fixture.Manager)
	fixture.Exec(`UPDATE users SET role = 'staff' WHERE id = $1`, fixture.Manager.ID)
	fixture.publishEvent(buildUserEvent(api.LiveTopicProfile, fixture.Manager))
	manager.readMessage()

	fixture.publishEvent(buildVenueEvent(api.LiveTopicFinance, fixture.VenueID))

	assertNoEarlierEvent(fixture, fixture.Manager, manager)
}

func TestHub_ManagerAddedToVenue_StartsItsEvents(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	manager := fixture.connectUser(fixture.Manager)
	fixture.Exec(`INSERT INTO user_venues VALUES ($1, $2)`, fixture.Manager.ID, fixture.OtherVenueID)
	fixture.publishEvent(buildUserEvent(api.LiveTopicProfile, fixture.Manager))
	manager.readMessage()

	fixture.publishEvent(buildVenueEvent(api.LiveTopicFinance, fixture.OtherVenueID))

	assert.Equal(t, []api.LiveTopic{api.LiveTopicFinance}, manager.readMessage().Topics)
}

func TestPublishAfterCommit_Rollback_PublishesNothing(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	staff := fixture.connectUser(fixture.Staff)

	err := fixture.DB.RunInTransaction(t.Context(), func(tx *postgres.Tx) error {
		fixture.Services.Live.PublishAfterCommit(tx, buildUserEvent(api.LiveTopicSchedule, fixture.Staff))
		return errors.New("roll back")
	})

	require.Error(t, err)
	assertNoEarlierEvent(fixture, fixture.Staff, staff)
}

func TestPublishAfterCommit_AudiencePastPayloadLimit_IsDelivered(t *testing.T) {
	t.Parallel()
	fixture := startHub(t, live.HubConfig{})
	staff := fixture.connectUser(fixture.Staff)
	event := buildUserEvent(api.LiveTopicNotifications, fixture.Staff)
	for range 1000 {
		event.UserIDs = append(event.UserIDs, uuid.New())
	}

	fixture.publishEvent(event)

	assert.Equal(t, []api.LiveTopic{api.LiveTopicNotifications}, staff.readMessage().Topics)
}
