package photo

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
)

const (
	// gracePeriod lets a draft that is still on a device sync with the photos that it uploaded.
	gracePeriod         = 30 * 24 * time.Hour
	cleanupBatchSize    = 2000
	deletionConcurrency = 8
)

// DeleteUnreferencedPhotos deletes the revoked photos, and those that no listing has used for gracePeriod.
func (s *Service) DeleteUnreferencedPhotos(ctx context.Context) error {
	if err := s.revokeAbandonedPhotos(ctx); err != nil {
		return err
	}
	for {
		deletedCount, err := s.deleteRevokedBatch(ctx)
		if err != nil || deletedCount < cleanupBatchSize {
			return err
		}
	}
}

// revokeAbandonedPhotos skips a photo that a save has locked, and rechecks last_used_at of one that
// a save has just committed.
func (s *Service) revokeAbandonedPhotos(ctx context.Context) error {
	cutoff := s.clock.Now().Add(-gracePeriod)
	lastID := uuid.Nil
	for {
		var revokedIDs []uuid.UUID
		err := s.pool.QueryRow(ctx, `
			WITH revoked AS (
				UPDATE photos SET owner_id = NULL WHERE id = ANY(ARRAY(
					SELECT id FROM photos
					WHERE id > $1 AND owner_id IS NOT NULL AND last_used_at < $2 AND `+isUnreferenced+`
					ORDER BY id LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED
				)) RETURNING id
			)
			SELECT array_agg(id ORDER BY id) FROM revoked`, lastID, cutoff, cleanupBatchSize).Scan(&revokedIDs)
		if err != nil {
			return fmt.Errorf("revoke abandoned photos: %w", err)
		}
		if len(revokedIDs) < cleanupBatchSize {
			return nil
		}
		lastID = revokedIDs[len(revokedIDs)-1]
	}
}

// deleteRevokedBatch deletes the files before the rows, so that an interrupted run leaves no orphan file.
func (s *Service) deleteRevokedBatch(ctx context.Context) (int, error) {
	var photoIDs []uuid.UUID
	err := s.pool.QueryRow(ctx, `SELECT ARRAY(SELECT id FROM photos WHERE owner_id IS NULL LIMIT $1)`, cleanupBatchSize).Scan(&photoIDs)
	if err != nil {
		return 0, fmt.Errorf("list revoked photos: %w", err)
	}

	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(deletionConcurrency)
	for _, photoID := range photoIDs {
		group.Go(func() error {
			return errors.Join(
				s.storage.Delete(groupContext, buildKey(photoID, VariantFull)),
				s.storage.Delete(groupContext, buildKey(photoID, VariantCard)))
		})
	}
	if err := group.Wait(); err != nil {
		return 0, fmt.Errorf("delete photo files: %w", err)
	}

	if _, err := s.pool.Exec(ctx, `DELETE FROM photos WHERE id = ANY($1)`, photoIDs); err != nil {
		return 0, fmt.Errorf("delete photo rows: %w", err)
	}
	return len(photoIDs), nil
}
