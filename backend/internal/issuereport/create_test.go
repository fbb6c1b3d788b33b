package issuereport_test

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"testing/iotest"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/api"
	"tapshift/backend/internal/application"
	"tapshift/backend/internal/storage"
	"tapshift/backend/internal/testkit"
)

// observedStore is a disk store whose files can be counted and whose deletes can be made to fail.
type observedStore struct {
	storage.Store
	directory string
	deleteErr error
}

func (o *observedStore) Delete(ctx context.Context, key string) error {
	if o.deleteErr != nil {
		return o.deleteErr
	}
	return o.Store.Delete(ctx, key)
}

func (o *observedStore) countFiles() int {
	paths, _ := filepath.Glob(filepath.Join(o.directory, "*", "*"))
	return len(paths)
}

func createFixtureWithStore(t *testing.T) (*testkit.Fixture, *observedStore) {
	t.Helper()
	directory := t.TempDir()
	diskStore, err := storage.NewDiskStore(directory)
	require.NoError(t, err)
	store := &observedStore{Store: diskStore, directory: directory}
	return testkit.NewServer(t, func(options *application.Options) { options.PhotoStore = store }).CreateFixture(), store
}

func createReport(fixture *testkit.Fixture, overrides map[string]string, photos ...[]byte) api.IssueReport {
	return testkit.Decode[api.IssueReport](fixture.Staff.Send(fixture.BuildReportRequest(overrides, photos...)))
}

func TestCreateReport_TwoPhotos_IsOpenAndServesThemInOrder(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	photos := [][]byte{fixture.EncodePhoto(8), fixture.EncodePhoto(16)}

	report := createReport(fixture, nil, photos...)

	assert.Equal(t, api.IssueReportStatusOpen, report.Status)
	require.Len(t, report.PhotoPaths, 2)
	for index, path := range report.PhotoPaths {
		assert.Equal(t, photos[index], fixture.Manager.Get(path).Body)
	}
}

func TestCreateReport_Damage_NotifiesVenueManagerOnly(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	createReport(fixture, nil)

	assert.Equal(t, []string{"damageReported"}, fixture.Manager.ListNotificationKinds())
	assert.Empty(t, fixture.Owner.ListNotificationKinds())
}

func TestCreateReport_RepeatedClientID_DuplicatesNothing(t *testing.T) {
	t.Parallel()
	fixture, store := createFixtureWithStore(t)
	fields := map[string]string{"clientId": uuid.NewString()}
	first := createReport(fixture, fields, fixture.EncodePhoto(8))

	second := createReport(fixture, fields, fixture.EncodePhoto(8))

	assert.Equal(t, first, second)
	assert.Equal(t, 1, store.countFiles())
	assert.Len(t, fixture.Manager.ListNotificationKinds(), 1)
}

func TestCreateReport_PhotoOfExactly5MiB_IsAccepted(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()
	photo := make([]byte, 5<<20)
	copy(photo, fixture.EncodePhoto(8))

	assert.Len(t, createReport(fixture, nil, photo).PhotoPaths, 1)
}

func TestCreateReport_CRLFLineBreaks_CountAsOneCharacter(t *testing.T) {
	t.Parallel()
	fixture := testkit.NewServer(t).CreateFixture()

	report := createReport(fixture, map[string]string{"description": strings.Repeat("a\r\n", 999) + "ab"})

	assert.Len(t, report.Description, 2000)
}

func TestCreateReport_InvalidUpload_IsRefusedAndLeavesNoFile(t *testing.T) {
	t.Parallel()
	fixture, store := createFixtureWithStore(t)
	photo := fixture.EncodePhoto(8)
	buildWithField := func(name, value string) testkit.Request {
		return fixture.BuildReportRequest(map[string]string{name: value}, photo)
	}
	for _, testCase := range []struct {
		request        testkit.Request
		expectedStatus int
		expectedCode   string
	}{
		{fixture.BuildReportRequest(nil, photo, photo, photo, photo, photo), http.StatusUnprocessableEntity, "too_many_photos"},
		{fixture.BuildReportRequest(nil, photo, slices.Concat(photo, make([]byte, 5<<20))), http.StatusRequestEntityTooLarge, "photo_too_large"},
		{fixture.BuildReportRequest(nil, photo, []byte("plain text")), http.StatusUnprocessableEntity, "photo_not_jpeg"},
		{buildWithField("title", " "), http.StatusUnprocessableEntity, "validation_failed"},
		{buildWithField("title", strings.Repeat("a", 121)), http.StatusUnprocessableEntity, "validation_failed"},
		{buildWithField("title", "a\x00b"), http.StatusUnprocessableEntity, "invalid_text"},
		{buildWithField("description", strings.Repeat("a", 2001)), http.StatusUnprocessableEntity, "validation_failed"},
		{buildWithField("type", "other"), http.StatusBadRequest, "malformed_request"},
		{buildWithField("venueId", uuid.NewString()), http.StatusNotFound, "not_found"},
	} {
		fixture.Staff.Send(testCase.request).RequireError(testCase.expectedStatus, testCase.expectedCode)

		assert.Zero(t, store.countFiles(), testCase.expectedCode)
	}
}

func TestCreateReport_ConnectionLostAfterFirstPhoto_StoresNothing(t *testing.T) {
	t.Parallel()
	fixture, store := createFixtureWithStore(t)
	request := fixture.BuildReportRequest(nil, fixture.EncodePhoto(8), fixture.EncodePhoto(16))
	_, boundary, _ := strings.Cut(request.Header.Get("Content-Type"), "boundary=")
	body := request.Body.([]byte)
	lastHeaderIndex := bytes.LastIndex(body, []byte("Content-Disposition"))

	for _, length := range []int{lastHeaderIndex - 10, lastHeaderIndex, lastHeaderIndex + 10, len(body) - 100} {
		// net/http reports a lost connection to the handler as io.ErrUnexpectedEOF.
		partialBody := io.MultiReader(bytes.NewReader(body[:length]), iotest.ErrReader(io.ErrUnexpectedEOF))

		_, err := fixture.Services.IssueReports.CreateReport(t.Context(), fixture.Staff.LoadActor(), multipart.NewReader(partialBody, boundary))

		require.Error(t, err)
		assert.Zero(t, store.countFiles())
	}
}

func TestCreateReport_BodyEndsWithoutClosingDelimiter_StoresNothing(t *testing.T) {
	t.Parallel()
	fixture, store := createFixtureWithStore(t)
	request := fixture.BuildReportRequest(nil, fixture.EncodePhoto(8), fixture.EncodePhoto(16))
	body := request.Body.([]byte)
	lastHeaderIndex := bytes.LastIndex(body, []byte("Content-Disposition"))

	for _, length := range []int{lastHeaderIndex - 2, lastHeaderIndex, lastHeaderIndex + 30, len(body) - len("--\r\n")} {
		request.Body = body[:length]

		fixture.Staff.Send(request).RequireError(http.StatusBadRequest, "malformed_request")

		assert.Zero(t, store.countFiles())
	}
}

func TestCreateReport_NoLineBreakAfterClosingDelimiter_StoresReport(t *testing.T) {
	t.Parallel()
	fixture, store := createFixtureWithStore(t)
	request := fixture.BuildReportRequest(nil, fixture.EncodePhoto(8))
	request.Body = bytes.TrimSpace(request.Body.([]byte))

	fixture.Staff.Send(request).RequireSuccess()

	assert.Equal(t, 1, store.countFiles())
}

func TestDeleteOrphanPhotos_CleanupFailedEarlier_DeletesOnlyOrphan(t *testing.T) {
	t.Parallel()
	fixture, store := createFixtureWithStore(t)
	report := createReport(fixture, nil, fixture.EncodePhoto(8))
	store.deleteErr = errors.New("storage is unavailable")
	fixture.Staff.Send(fixture.BuildReportRequest(map[string]string{"title": ""}, fixture.EncodePhoto(8)))
	require.Equal(t, 2, store.countFiles())
	store.deleteErr = nil
	fixture.AdvanceClock(2 * time.Hour)

	require.NoError(t, fixture.Services.IssueReports.DeleteOrphanPhotos(t.Context()))

	assert.Equal(t, 1, store.countFiles())
	fixture.Staff.Get(report.PhotoPaths[0]).RequireSuccess()
}
