package peopleimport_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/peopleimport"
	"tapshift/backend/internal/testkit"
)

func importFile(f *testkit.Fixture, user *testkit.User, content []byte) (int, error) {
	return peopleimport.ImportFile(f.T.Context(), f.Services.Organization, user.LoadActor(), content)
}

func TestImportFile_SameFileTwice_CreatesNoDuplicates(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	firstCount, err := importFile(f, f.Owner, readSample(t))
	require.NoError(t, err)

	secondCount, err := importFile(f, f.Owner, readSample(t))

	require.NoError(t, err)
	assert.Equal(t, []int{3, 0}, []int{firstCount, secondCount})
}

func TestImportFile_OneUnknownPosition_CreatesNobody(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()

	_, err := importFile(f, f.Manager, []byte("Name,E-mail,Rate,Position\nGia,gia@example.com,12,Waiter\nBen,ben@example.com,12,Juggler"))

	require.EqualError(t, err, "import_has_problems")
	assert.Zero(t, testkit.QueryValue[int](f.Server, `SELECT count(*) FROM users WHERE email = 'gia@example.com'`))
}

func TestImportFile_MaximumRowCount_CreatesEveryone(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	content := []byte("Name,E-mail,Rate\n")
	for index := range peopleimport.MaxRowCount {
		content = fmt.Appendf(content, "Person %d,person%d@example.com,12\n", index, index)
	}

	createdCount, err := importFile(f, f.Manager, content)

	require.NoError(t, err)
	assert.Equal(t, peopleimport.MaxRowCount, createdCount)
}

func TestPreviewFile_RowBreaksPersonRule_ReportsProblem(t *testing.T) {
	t.Parallel()
	f := testkit.NewServer(t).CreateFixture()
	const firstRows = "Name,E-mail,Rate,Role,Venue,Employee number\nGia,gia@example.com,12,,,1\n"

	for expectedKey, row := range map[string]string{
		"error.email_repeated":        "Ben,GIA@example.com,12,,,",
		"error.employee_number_taken": "Ben,ben@example.com,12,,,1",
		"error.role_needs_owner":      "Ben,ben@example.com,12,Owner,,",
		"error.import_unknown_venue":  "Ben,ben@example.com,12,,Corner Café,",
		"error.import_invalid_rate":   "Ben,ben@example.com,twelve,,,",
		"error.email_taken":           "Ben," + f.Owner.Email + ",12,,,",
	} {
		preview, err := peopleimport.PreviewFile(t.Context(), f.Services.Organization, f.Manager.LoadActor(), []byte(firstRows+row))

		require.NoError(t, err)
		require.Len(t, preview.Rows[1].Problems, 1, row)
		assert.Equal(t, expectedKey, preview.Rows[1].Problems[0].Message.Key)
	}
}

func TestImportFile_TwentyTimesTheRows_RunsAsManyQueries(t *testing.T) {
	t.Parallel()
	countQueries := func(rowCount int) int {
		f := testkit.NewServer(t).CreateFixture()
		content := []byte("Name,E-mail,Rate\n")
		for index := range rowCount {
			content = fmt.Appendf(content, "Gia,gia%d@example.com,12\n", index)
		}
		return f.CountQueries(func() {
			_, err := importFile(f, f.Manager, content)
			require.NoError(t, err)
		})
	}

	assert.Equal(t, countQueries(1), countQueries(20))
}
