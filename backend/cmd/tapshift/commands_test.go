package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tapshift/backend/internal/testkit"
)

const linkPattern = `^https://tapshift\.example/admin/set-password\?token=\w+\n$`

var organizationFlags = strings.Fields(
	"-name Harbor -currency eur -timezone Europe/Berlin -owner-name Olivia -owner-email olivia@example.com")

// runCommand runs a command on the database at databaseURL and returns its standard output.
func runCommand(t *testing.T, databaseURL, name string, args ...string) (string, error) {
	t.Helper()
	t.Setenv("DATABASE_URL", databaseURL)
	t.Setenv("PUBLIC_URL", "https://tapshift.example/")
	outputFile, err := os.Create(filepath.Join(t.TempDir(), "stdout"))
	require.NoError(t, err)
	defer outputFile.Close()
	originalStdout := os.Stdout
	os.Stdout = outputFile
	defer func() { os.Stdout = originalStdout }()

	commandErr := commands[name](t.Context(), args)

	output, err := os.ReadFile(outputFile.Name())
	require.NoError(t, err)
	return string(output), commandErr
}

func TestMigrate_TwoReplicasOnEmptyDatabase_BothSucceed(t *testing.T) {
	t.Setenv("DATABASE_URL", testkit.CreateEmptyDatabase(t))

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return runMigrate(t.Context(), nil) })
	}

	assert.NoError(t, group.Wait())
}

func TestCreateOrganization_EmptyDatabase_MigratesAndPrintsLink(t *testing.T) {
	output, err := runCommand(t, testkit.CreateEmptyDatabase(t), "create-organization", organizationFlags...)

	require.NoError(t, err)
	assert.Regexp(t, linkPattern, output)
}

func TestCreateOrganization_InvalidTimezone_NamesFlagAndValue(t *testing.T) {
	_, err := runCommand(t, testkit.CreateDatabase(t), "create-organization", append(organizationFlags, "-timezone", "Berlin")...)

	assert.ErrorContains(t, err, `invalid -timezone "Berlin"`)
}

func TestResetPassword_KnownEmail_PrintsLink(t *testing.T) {
	fixture := testkit.NewServer(t).CreateFixture()

	output, err := runCommand(t, fixture.DatabaseURL, "reset-password", "-email", strings.ToUpper(fixture.Staff.Email))

	require.NoError(t, err)
	assert.Regexp(t, linkPattern, output)
}

func TestResetPassword_UnknownEmail_NamesIt(t *testing.T) {
	_, err := runCommand(t, testkit.CreateDatabase(t), "reset-password", "-email", "nobody@example.com")

	assert.ErrorContains(t, err, "nobody@example.com")
}

func TestServe_TokenSecretEmpty_RefusesToStart(t *testing.T) {
	setRequiredVariables(t)
	t.Setenv("TOKEN_SECRET", "")

	_, err := runCommand(t, testkit.CreateDatabase(t), "serve")

	assert.ErrorContains(t, err, "TOKEN_SECRET")
}
