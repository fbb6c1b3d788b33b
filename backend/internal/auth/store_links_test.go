package auth_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/application"
	"tapshift/backend/internal/postgres"
	"tapshift/backend/internal/testkit"
)

func sendInvitation(fixture *testkit.Fixture) (body string) {
	ctx := fixture.T.Context()
	require.NoError(fixture.T, fixture.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		return fixture.Services.Auth.EnqueueInvitations(ctx, tx, fixture.Staff.Email)
	}))
	fixture.StartWorkers()
	return fixture.WaitForMail().Body
}

func TestInvitation_StoreURLsSet_ListsLinks(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t, func(options *application.Options) {
		options.Auth.AppStoreURL, options.Auth.PlayStoreURL = "https://ios.example/tapshift", "https://android.example/?id=tapshift&hl=en"
	}).CreateFixture()

	assert.Contains(t, sendInvitation(fixture),
		"Get the app here:\nApp Store: https://ios.example/tapshift\nGoogle Play: https://android.example/?id=tapshift&hl=en")
}

func TestInvitation_NoStoreURL_SaysWhomToAsk(t *testing.T) {
	t.Parallel()

	assert.Contains(t, sendInvitation(testkit.NewServer(t).CreateFixture()), "Ask whoever invited you where to get it.")
}
