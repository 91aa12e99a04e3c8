package seed

import (
	"bytes"
	"context"
	"fmt"
	"image/jpeg"
	"runtime"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"thikana/server/dev/seed/illustration"
)

const (
	emailDomain = "@thikana.example"
	// Market owners' addresses start with this.
	marketOwnerPrefix = "market-"
)

var (
	givenNames = []string{
		"Anita", "Ramesh", "Farah", "Suresh", "Lakshmi", "Imran", "Deepa", "Joseph", "Kavita", "Harpreet", "Vikram", "Shalini", "Naveen",
	}
	familyNames = []string{"Rao", "Nair", "Sharma", "Reddy", "Patel", "Das", "Menon", "Kulkarni", "Gupta", "Iyer", "Bose"}
)

// account is a seeded user.
type account struct {
	id    uuid.UUID
	phone string
}

// createAccount inserts the user directly: a sign-in would print a code, and block the next one for a minute.
func (s *seeder) createAccount(ctx context.Context, email, displayName string) (account, error) {
	s.accountCount++
	created := account{id: s.generateID(), phone: fmt.Sprintf("+919000000%03d", s.accountCount)}
	_, err := s.pool.Exec(ctx,
		`INSERT INTO users (id, email, display_name, phone, created_at) VALUES ($1, $2, $3, $4, $5)`,
		created.id, email, displayName, created.phone, s.now.Add(-90*day))
	if err != nil {
		return account{}, fmt.Errorf("insert seed account: %w", err)
	}
	return created, nil
}

func (s *seeder) createGeneratedAccount(ctx context.Context, emailPrefix string) (account, error) {
	givenName, familyName := givenNames[s.accountCount%len(givenNames)], familyNames[s.accountCount%len(familyNames)]
	email := emailPrefix + strings.ToLower(givenName+"."+familyName) + emailDomain
	return s.createAccount(ctx, email, givenName+" "+familyName)
}

// uploadIllustrations draws and uploads one photo for each of scenes, and returns their ids in the same order.
func (s *seeder) uploadIllustrations(ctx context.Context, owner account, scenes []illustration.Scene) ([]uuid.UUID, error) {
	photoIDs := make([]uuid.UUID, len(scenes))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(2 * runtime.GOMAXPROCS(0))
	for index, scene := range scenes {
		layoutSeed := s.Uint64()
		group.Go(func() error {
			var content bytes.Buffer
			if err := jpeg.Encode(&content, s.drawScene(scene, layoutSeed), &jpeg.Options{Quality: 95}); err != nil {
				return err
			}
			uploaded, err := s.services.Photos.UploadPhoto(ctx, owner.id, bytes.NewReader(content.Bytes()), int64(content.Len()))
			photoIDs[index] = uploaded.ID
			return err
		})
	}
	return photoIDs, group.Wait()
}
