package web_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/application"
	"tapshift/backend/internal/testkit"
)

const (
	playStoreURL = "https://android.example/tapshift"
	// appStepCheckmark selects the tick of the checklist's step "Get the app".
	appStepCheckmark = ".checklist li:last-child [aria-label=Done]"
)

func setPlayStoreURL(options *application.Options) { options.Auth.PlayStoreURL = playStoreURL }

func TestChecklist_OnlyPlayStoreURL_LinksToThatStore(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t, setPlayStoreURL).CreateFixture()

	page := newSignedInBrowser(f, f.Owner).get("/admin/start")

	assert.Equal(t, "Google Play", page.getText(".store-links"))
	assert.Equal(t, playStoreURL, page.Find(".store-links a").AttrOr("href", ""))
}

func TestChecklist_NoStoreURL_SaysWhomToAsk(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	assert.Contains(t, newSignedInBrowser(f, f.Owner).get("/admin/start").getText(".checklist"), "Ask whoever runs your Tapshift server")
}

func TestChecklist_OnlyStaffUsedApp_LeavesAppStepOpen(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	f.Staff.SignIn()

	assert.Zero(t, newSignedInBrowser(f, f.Owner).get("/admin/start").Find(appStepCheckmark).Length())
}

func TestChecklist_OwnerSignedInAndOutOfApp_TicksAppStep(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	require.NoError(t, f.Services.Auth.SignOut(t.Context(), f.Owner.SignIn().RefreshToken))

	assert.Equal(t, 1, newSignedInBrowser(f, f.Owner).get("/admin/start").Find(appStepCheckmark).Length())
}
