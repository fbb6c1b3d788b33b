package faults_test

import (
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/testkit"
)

func TestPhotoStorageFailing_DuringUploads_StoresEachReportOnceWithItsPhoto(t *testing.T) {
	t.Parallel()
	bucket := s3mem.New()
	require.NoError(t, bucket.CreateBucket("photos"))
	s3Handler := gofakes3.New(bucket).Server()
	var remainingFailureCount atomic.Int64
	s3Server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Method == http.MethodPut && remainingFailureCount.Add(-1) >= 0 {
			w.WriteHeader(http.StatusInsufficientStorage)
			return
		}
		s3Handler.ServeHTTP(w, r)
	}))
	t.Cleanup(s3Server.Close)
	fixture := testkit.NewServer(t).CreateFixture()
	process := testkit.StartProcess(t, fixture.DatabaseURL,
		"S3_ENDPOINT="+s3Server.URL, "S3_BUCKET=photos", "S3_ACCESS_KEY_ID=test", "S3_SECRET_ACCESS_KEY=test")
	photo := fixture.EncodePhoto(64)

	buildUploadWorkload(fixture, process, photo).runWithFaults(t, process, func() { remainingFailureCount.Store(clientCount) })

	assertReportsStoredOnce(t, fixture, process, photo)
}
