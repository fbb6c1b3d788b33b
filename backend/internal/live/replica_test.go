package live_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

func TestReplicas_PublishOnOneProcess_ReachesClientOfTheOther(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	fixture.InsertShift(fixture.Staff, fixture.VenueID, api.ShiftStatusDraft, "2026-10-19 18:00", "2026-10-20 02:00")
	firstReplica, secondReplica := testkit.StartProcess(t, fixture.DatabaseURL), testkit.StartProcess(t, fixture.DatabaseURL)
	staff := connectClient(t, secondReplica.GetURL()+"/live", secondReplica.SignIn(fixture.Staff))

	firstReplica.Send(testkit.Request{
		Method: http.MethodPost, Path: "/shifts/publish", AccessToken: firstReplica.SignIn(fixture.Manager),
		Body: testkit.Object{"venueId": fixture.VenueID, "week": "2026-10-19"},
	}).RequireSuccess()

	// The two topics can fall into separate batches.
	topics := staff.readMessage().Topics
	if len(topics) == 1 {
		topics = append(topics, staff.readMessage().Topics...)
	}
	assert.ElementsMatch(t, []api.LiveTopic{api.LiveTopicSchedule, api.LiveTopicNotifications}, topics)
}
