package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tapshift/backend/internal/testkit"
)

// These tests start from the valid request in each operation's row of the role-by-operation table.

var badTexts = []any{
	"", "a\x00b", strings.Repeat("x", 20_000), "2026-02-30", "9999-12-31", "0001-01-01", "2100-12-31", "24:60",
	"9999-12-31T23:59:59Z", "0001-01-01T00:00:00Z", "00000000-0000-0000-0000-000000000000",
}

var badNumbers = []any{
	-1, 0, json.Number("2147483648"), json.Number("9223372036854775807"), json.Number("-9223372036854775808"),
	json.Number("1e308"), json.Number("1e999"),
}

func listBadValues(field requestField) []any {
	wrongTypes := []any{nil, testkit.Object{}, []any{}}
	isURLField := !strings.HasPrefix(field.name, "body")
	switch value := field.value.(type) {
	case string:
		if isURLField {
			return slices.Concat(badTexts, badNumbers, []any{"\xff"})
		}
		return slices.Concat(wrongTypes, badTexts)
	case json.Number:
		return slices.Concat(wrongTypes, badNumbers)
	case []any:
		return append(wrongTypes, []any{nil}, slices.Repeat(value, 2), slices.Repeat(value, 600))
	default:
		return append(wrongTypes, "text")
	}
}

// computeChecksum digests the organization's stored data, so that a test can show that nothing changed.
func computeChecksum(fixture *testkit.Fixture) string {
	sources := testkit.QueryValue[[]string](fixture.Server, `
		SELECT array_agg(format('SELECT source::text FROM %I source WHERE %s', relname, CASE
			WHEN relname = 'organizations' THEN 'id = $1'
			WHEN 'org_id' = ANY(column_names) THEN 'org_id = $1'
			WHEN 'user_id' = ANY(column_names) THEN 'user_id IN (SELECT id FROM users WHERE org_id = $1)'
			WHEN 'venue_id' = ANY(column_names) THEN 'venue_id IN (SELECT id FROM venues WHERE org_id = $1)'
			ELSE 'true' END) ORDER BY relname)
		FROM pg_class, LATERAL (SELECT array_agg(attname::text) AS column_names FROM pg_attribute WHERE attrelid = pg_class.oid) AS attributes
		WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> 'sessions' AND relname NOT LIKE 'river%'`)
	return testkit.QueryValue[string](fixture.Server,
		`SELECT md5(string_agg(content, '' ORDER BY content)) FROM (`+strings.Join(sources, " UNION ALL ")+`) AS stored (content)`, fixture.OrgID)
}

// arrangement is an operation's valid request on an organization that no accepted request has changed.
type arrangement struct {
	fixture  *testkit.Fixture
	request  testkit.Request
	checksum string
}

func arrangeOperation(row operationCase, fixture *testkit.Fixture) arrangement {
	request := row.arrange(fixture, fixture.Owner)
	request.AccessToken = fixture.Owner.SignIn().AccessToken
	return arrangement{fixture, request, computeChecksum(fixture)}
}

func matchesAll(operationCase) bool { return true }

func TestBadInput_EachFieldOfEachOperation_NeverFailsOrWritesPartly(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, matchesAll, func(t *testing.T, row operationCase, fixture *testkit.Fixture) {
		current := arrangeOperation(row, fixture)
		for fieldIndex, field := range listRequestFields(t, current.request) {
			for _, badValue := range listBadValues(field) {
				description := fmt.Sprintf("%s = %.40q", field.name, fmt.Sprint(badValue))

				response := fixture.Send(listRequestFields(t, current.request)[fieldIndex].replace(badValue))

				assert.Less(t, response.Status, http.StatusInternalServerError, description)
				if current.request.Method != http.MethodGet && computeChecksum(current.fixture) != current.checksum {
					assert.Less(t, response.Status, http.StatusBadRequest, "%s was refused but changed data", description)
					current = arrangeOperation(row, fixture.CreateFixture())
				}
			}
		}
	})
}

func TestBadInput_UnreadableBody_IsRefusedWithoutWriting(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, matchesAll, func(t *testing.T, row operationCase, fixture *testkit.Fixture) {
		current := arrangeOperation(row, fixture)
		if current.request.Body == nil {
			return
		}
		for _, body := range []string{"", `{"truncated":`, strings.Repeat("[", 20_000), `"` + strings.Repeat("x", 300<<10) + `"`} {
			request := current.request
			request.Body = []byte(body)

			assert.Equal(t, 4, fixture.Send(request).Status/100, "body %.20q", body)
		}
		assert.Equal(t, current.checksum, computeChecksum(fixture))
	})
}

func TestBadInput_IDOfAnotherOrganization_IsNeitherReadNorWrittenNorReferenced(t *testing.T) {
	t.Parallel()
	runForEachOperation(t, matchesAll, func(t *testing.T, row operationCase, fixture *testkit.Fixture) {
		own, foreign := arrangeOperation(row, fixture), arrangeOperation(row, fixture.CreateFixture())
		foreignFields := listRequestFields(t, foreign.request)
		for fieldIndex, field := range listRequestFields(t, own.request) {
			if !field.isRecordID() {
				continue
			}
			foreignID := foreignFields[fieldIndex].value

			response := fixture.Send(field.replace(foreignID))

			assert.Less(t, response.Status, http.StatusInternalServerError, field.name)
			assert.NotContains(t, string(response.Body), foreignID, field.name)
			assert.Equal(t, own.checksum, computeChecksum(own.fixture), field.name)
			assert.Equal(t, foreign.checksum, computeChecksum(foreign.fixture), field.name)
		}
	})
}
