package issuereport

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"tapshift/backend/internal/access"
	"tapshift/backend/internal/apperror"
	"tapshift/backend/internal/postgres"
)

const (
	// pendingPhotoTimeout is far longer than any request, so an older pending photo is an orphan.
	pendingPhotoTimeout = time.Hour
	cleanupTimeout      = 10 * time.Second
)

type deleteOrphanPhotosArgs struct{}

func (deleteOrphanPhotosArgs) Kind() string { return "deleteOrphanPhotos" }

// OpenPhoto returns a report's photo to those who may read the report. The caller closes it.
func (s *Service) OpenPhoto(ctx context.Context, actor access.Actor, reportID uuid.UUID, index int) (io.ReadCloser, error) {
	if _, err := s.GetReport(ctx, actor, reportID); err != nil {
		return nil, err
	}
	var keys []string
	if err := s.DB.QueryRow(ctx, `SELECT photo_keys FROM issue_reports WHERE id = $1`, reportID).Scan(&keys); err != nil {
		return nil, fmt.Errorf("read photo keys: %w", err)
	}
	if index < 0 || index >= len(keys) {
		return nil, apperror.ErrNotFound
	}
	photo, err := s.photoStore.Open(ctx, keys[index])
	if errors.Is(err, fs.ErrNotExist) {
		slog.WarnContext(ctx, "photo is missing from storage", "key", keys[index])
		return nil, apperror.ErrNotFound
	}
	return photo, err
}

// DeleteOrphanPhotos deletes the photos of uploads that could not clean up, for example after a crash.
func (s *Service) DeleteOrphanPhotos(ctx context.Context) error {
	keys, err := postgres.QueryColumn[string](ctx, s.DB, `SELECT key FROM pending_photos WHERE created_at < $1`, s.Now().Add(-pendingPhotoTimeout))
	if err != nil {
		return fmt.Errorf("list orphan photos: %w", err)
	}
	return s.deletePendingPhotos(ctx, keys)
}

// storePendingPhoto records key before it writes the file, so that no file is ever untracked.
func (s *Service) storePendingPhoto(ctx context.Context, key string, content []byte) error {
	if _, err := s.DB.Exec(ctx, `INSERT INTO pending_photos (key, created_at) VALUES ($1, $2)`, key, s.Now()); err != nil {
		return fmt.Errorf("record pending photo: %w", err)
	}
	if err := s.photoStore.Put(ctx, key, "image/jpeg", content); err != nil {
		return fmt.Errorf("store photo: %w", err)
	}
	return nil
}

// cleanUpUpload is deletePendingPhotos for a request whose client may have disconnected.
func (s *Service) cleanUpUpload(ctx context.Context, keys []string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cleanupTimeout)
	defer cancel()
	if err := s.deletePendingPhotos(ctx, keys); err != nil {
		slog.WarnContext(ctx, "upload cleanup is left to deleteOrphanPhotos", "error", err)
	}
}

// deletePendingPhotos deletes those of keys that no report has claimed.
func (s *Service) deletePendingPhotos(ctx context.Context, keys []string) error {
	if len(keys) == 0 {
		return nil
	}
	return s.DB.RunInTransaction(ctx, func(tx *postgres.Tx) error {
		// The row locks make this wait for a report's transaction whose outcome is not yet known.
		unclaimedKeys, err := postgres.QueryColumn[string](ctx, tx, `DELETE FROM pending_photos WHERE key = ANY($1) RETURNING key`, keys)
		if err != nil {
			return fmt.Errorf("delete pending photo records: %w", err)
		}
		for _, key := range unclaimedKeys {
			if err := s.photoStore.Delete(ctx, key); err != nil {
				return fmt.Errorf("delete photo %q: %w", key, err)
			}
		}
		return nil
	})
}
