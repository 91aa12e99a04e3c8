// Package photo validates, resizes and stores listing photos.
package photo

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/clock"
)

// MaxFileBytes is the size limit of an upload.
const MaxFileBytes = 10 << 20

// Variant selects one of the stored copies of a photo.
type Variant string

const (
	VariantFull Variant = "full"
	VariantCard Variant = "card"
)

var (
	// ErrFileTooLarge refuses an upload above MaxFileBytes.
	ErrFileTooLarge = apperror.New(apperror.KindTooLarge, "photo_too_large", "A photo can be at most 10 MB")
	// ErrNotFound covers an unknown and a revoked photo.
	ErrNotFound = apperror.New(apperror.KindNotFound, "photo_not_found", "This photo is no longer available")
)

// Service holds the package's rules and their SQL.
type Service struct {
	pool    *pgxpool.Pool
	clock   clock.Clock
	storage Storage
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock, storage Storage) *Service {
	return &Service{pool: pool, clock: clock, storage: storage}
}

// BuildURL returns the path of the full-sized copy of photoID.
func BuildURL(photoID uuid.UUID) string {
	return "/photos/" + photoID.String()
}

// BuildCardURL returns the path of the card-sized copy of photoID.
func BuildCardURL(photoID uuid.UUID) string {
	return BuildURL(photoID) + "/card"
}

// UploadPhoto converts the sizeBytes bytes of file and stores the copies for ownerID.
func (s *Service) UploadPhoto(ctx context.Context, ownerID uuid.UUID, file io.ReaderAt, sizeBytes int64) (api.Photo, error) {
	if sizeBytes > MaxFileBytes {
		return api.Photo{}, ErrFileTooLarge
	}
	copies, err := convertImage(ctx, io.NewSectionReader(file, 0, sizeBytes))
	if err != nil {
		return api.Photo{}, err
	}

	// The row comes first, so that the clean-up job finds the files of an interrupted upload.
	photoID := uuid.New()
	_, err = s.pool.Exec(ctx, `INSERT INTO photos (id, owner_id, last_used_at) VALUES ($1, $2, $3)`, photoID, ownerID, s.clock.Now())
	if err != nil {
		return api.Photo{}, fmt.Errorf("insert photo: %w", err)
	}
	for variant, content := range copies {
		if err := s.storage.Write(ctx, buildKey(photoID, variant), content); err != nil {
			return api.Photo{}, fmt.Errorf("store photo: %w", err)
		}
	}
	return api.Photo{ID: photoID, URL: BuildURL(photoID)}, nil
}

// OpenPhoto returns the JPEG data of a photo that is not revoked. The caller must close it.
func (s *Service) OpenPhoto(ctx context.Context, photoID uuid.UUID, variant Variant) (io.ReadSeekCloser, error) {
	result, err := s.pool.Exec(ctx, `SELECT FROM photos WHERE id = $1 AND owner_id IS NOT NULL`, photoID)
	if err != nil {
		return nil, fmt.Errorf("read photo: %w", err)
	}
	if result.RowsAffected() == 0 {
		return nil, ErrNotFound
	}
	content, err := s.storage.Open(ctx, buildKey(photoID, variant))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, ErrNotFound
	}
	return content, err
}

// buildKey spreads the files over 256 directories.
func buildKey(photoID uuid.UUID, variant Variant) string {
	return fmt.Sprintf("%02x/%s-%s.jpg", photoID[0], photoID, variant)
}
