package storage_test

import (
	"io"
	"io/fs"
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tapshift/backend/internal/storage"
)

const key = "organization/photo.jpg"

// runForEachStore runs check on a temporary directory and on a local S3 server.
func runForEachStore(t *testing.T, check func(*testing.T, storage.Store)) {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("photos"))
	s3Server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(s3Server.Close)

	for name, config := range map[string]storage.Config{
		"disk": {Directory: t.TempDir()},
		"s3":   {S3: storage.S3Config{Bucket: "photos", Endpoint: s3Server.URL, Region: "us-east-1", AccessKeyID: "test", SecretAccessKey: "test"}},
	} {
		t.Run(name, func(t *testing.T) {
			store, err := storage.NewStore(config)
			require.NoError(t, err)
			check(t, store)
		})
	}
}

func TestOpen_StoredKey_ReturnsContent(t *testing.T) {
	runForEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Put(t.Context(), key, "image/jpeg", []byte("content")))

		file, err := store.Open(t.Context(), key)

		require.NoError(t, err)
		defer file.Close()
		content, err := io.ReadAll(file)
		require.NoError(t, err)
		assert.Equal(t, "content", string(content))
	})
}

func TestOpen_DeletedKey_ReturnsErrNotExist(t *testing.T) {
	runForEachStore(t, func(t *testing.T, store storage.Store) {
		require.NoError(t, store.Put(t.Context(), key, "image/jpeg", []byte("content")))
		require.NoError(t, store.Delete(t.Context(), key))

		_, err := store.Open(t.Context(), key)

		assert.ErrorIs(t, err, fs.ErrNotExist)
	})
}

func TestDelete_UnknownKey_Succeeds(t *testing.T) {
	runForEachStore(t, func(t *testing.T, store storage.Store) {
		assert.NoError(t, store.Delete(t.Context(), key))
	})
}
