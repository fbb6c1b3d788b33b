package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/testkit"
)

// audience is the least privileged caller that an operation accepts.
type audience int

const (
	anyone audience = iota
	signedInUsers
	managers
	owners
)

// operationCase is one row of the role-by-operation table.
type operationCase struct {
	audience audience
	// hasScopedID is set when the request names a record at fixture.VenueID or of the caller.
	// Another organization's owner and another venue's manager must then get 404.
	hasScopedID bool
	// arrange stores what the operation needs and returns a request that succeeds for an allowed caller.
	arrange func(fixture *testkit.Fixture, caller *testkit.User) testkit.Request
}

// operationCases holds one row per operationId. Each access_<feature>_test.go registers its own.
var operationCases = map[string]operationCase{}

func registerOperations(cases map[string]operationCase) { maps.Copy(operationCases, cases) }

// runForEachOperation runs check with a new organization for each row that matches.
func runForEachOperation(t *testing.T, matches func(operationCase) bool, check func(*testing.T, operationCase, *testkit.Fixture)) {
	t.Helper()
	server := testkit.NewServer(t)
	startTime := server.Now()
	for _, operationID := range slices.Sorted(maps.Keys(operationCases)) {
		if row := operationCases[operationID]; matches(row) {
			t.Run(operationID, func(subtest *testing.T) {
				server.T = subtest
				server.SetNow(startTime)
				check(subtest, row, server.CreateFixture())
			})
		}
	}
	server.T = t
}

func acceptsRole(role audience) func(operationCase) bool {
	return func(row operationCase) bool { return row.audience <= role }
}

func refusesRole(role audience) func(operationCase) bool {
	return func(row operationCase) bool { return row.audience > role }
}

func TestAccessTable_EveryOperation_HasRow(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var operationIDs []string
	for _, pathItem := range spec.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
		}
	}

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(operationCases)))
}

func TestAccess_NoToken_ReturnsUnauthenticated(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, refusesRole(anyone), func(_ *testing.T, row operationCase, fixture *testkit.Fixture) {
		fixture.Send(row.arrange(fixture, fixture.Owner)).RequireError(http.StatusUnauthorized, "unauthenticated")
	})
}

func TestAccess_StaffOnOwnOperation_SucceedsWithoutRatesOrCosts(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, acceptsRole(signedInUsers), func(t *testing.T, row operationCase, fixture *testkit.Fixture) {
		response := fixture.Staff.Send(row.arrange(fixture, fixture.Staff))

		response.RequireSuccess()
		assert.NotRegexp(t, `"\w*(Cents|[rR]ate|[cC]ost)\w*":`, string(response.Body))
	})
}

func TestAccess_StaffOnManagerOperation_ReturnsForbidden(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, refusesRole(signedInUsers), func(_ *testing.T, row operationCase, fixture *testkit.Fixture) {
		fixture.Staff.Send(row.arrange(fixture, fixture.Staff)).RequireError(http.StatusForbidden, "forbidden")
	})
}

func TestAccess_ManagerOfVenue_Succeeds(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, acceptsRole(managers), func(_ *testing.T, row operationCase, fixture *testkit.Fixture) {
		fixture.Manager.Send(row.arrange(fixture, fixture.Manager)).RequireSuccess()
	})
}

func TestAccess_ManagerOnOwnerOperation_ReturnsForbidden(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, refusesRole(managers), func(_ *testing.T, row operationCase, fixture *testkit.Fixture) {
		fixture.Manager.Send(row.arrange(fixture, fixture.Manager)).RequireError(http.StatusForbidden, "forbidden")
	})
}

func TestAccess_Owner_Succeeds(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, acceptsRole(owners), func(_ *testing.T, row operationCase, fixture *testkit.Fixture) {
		fixture.Owner.Send(row.arrange(fixture, fixture.Owner)).RequireSuccess()
	})
}

func TestAccess_ManagerOfAnotherVenue_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	matches := func(row operationCase) bool { return row.hasScopedID && row.audience <= managers }
	runForEachOperation(t, matches, func(_ *testing.T, row operationCase, fixture *testkit.Fixture) {
		outsider := fixture.CreateUser("Other Manager", api.RoleManager, fixture.CreateVenue("Third Venue"))

		outsider.Send(row.arrange(fixture, fixture.Manager)).RequireError(http.StatusNotFound, "not_found")
	})
}

func TestAccess_OwnerOfAnotherOrganization_ReturnsNotFound(t *testing.T) {
	t.Parallel()
	matches := func(row operationCase) bool { return row.hasScopedID }
	runForEachOperation(t, matches, func(_ *testing.T, row operationCase, fixture *testkit.Fixture) {
		outsider := fixture.CreateFixture().Owner

		outsider.Send(row.arrange(fixture, fixture.Owner)).RequireError(http.StatusNotFound, "not_found")
	})
}
