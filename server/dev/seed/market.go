package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"thikana/server/api"
	"thikana/server/dev/seed/illustration"
	"thikana/server/internal/database"
)

const (
	maxListingAge = 24 * day
	// About a fifth of real listings share their coordinate with another.
	sharedBuildingProbability = 0.14
	publishConcurrency        = 8
)

// portfolio is a kind of owner. An owner's listings share one set of photos, which keeps seeding quick.
type portfolio struct {
	propertyTypes []api.PropertyType
	ownerCount    int
	scenes        []illustration.Scene
	// The first coverCount scenes can be a cover.
	coverCount int
}

var portfolios = []portfolio{
	{
		propertyTypes: []api.PropertyType{api.PropertyTypeFlat}, ownerCount: 16, coverCount: 7,
		scenes: []illustration.Scene{
			illustration.LivingRoom, illustration.LivingRoom, illustration.LivingRoom, illustration.Bedroom,
			illustration.Kitchen, illustration.Balcony, illustration.BuildingFront,
		},
	},
	{
		propertyTypes: []api.PropertyType{api.PropertyTypeHouse, api.PropertyTypeVilla}, ownerCount: 6, coverCount: 4,
		scenes: []illustration.Scene{
			illustration.HouseFront, illustration.HouseFront, illustration.HouseFront, illustration.LivingRoom,
			illustration.Bedroom, illustration.Kitchen,
		},
	},
	{
		propertyTypes: []api.PropertyType{api.PropertyTypePg, api.PropertyTypeSharedRoom}, ownerCount: 7, coverCount: 3,
		scenes: []illustration.Scene{
			illustration.SharedRoom, illustration.SharedRoom, illustration.SharedRoom, illustration.Kitchen, illustration.BuildingFront,
		},
	},
}

type marketOwner struct {
	account
	portfolio portfolio
	photoIDs  []uuid.UUID
}

// plannedListing is a listing to publish.
type plannedListing struct {
	id          uuid.UUID
	ownerID     uuid.UUID
	input       api.ListingInput
	publishedAt time.Time
}

// seedMarket publishes every metro's listings, and returns them.
func (s *seeder) seedMarket(ctx context.Context) ([]plannedListing, error) {
	ownersByType, err := s.createMarketOwners(ctx)
	if err != nil {
		return nil, err
	}
	var listings []plannedListing
	for _, city := range metros {
		listings = append(listings, s.planMetro(city, ownersByType)...)
	}

	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(publishConcurrency)
	for _, planned := range listings {
		group.Go(func() error { return s.publishListing(groupContext, planned) })
	}
	return listings, group.Wait()
}

func (s *seeder) createMarketOwners(ctx context.Context) (map[api.PropertyType][]marketOwner, error) {
	ownersByType := map[api.PropertyType][]marketOwner{}
	for _, kind := range portfolios {
		for range kind.ownerCount {
			owner, err := s.createGeneratedAccount(ctx, marketOwnerPrefix)
			if err != nil {
				return nil, err
			}
			photoIDs, err := s.uploadIllustrations(ctx, owner, kind.scenes)
			if err != nil {
				return nil, err
			}
			for _, propertyType := range kind.propertyTypes {
				ownersByType[propertyType] = append(ownersByType[propertyType], marketOwner{account: owner, portfolio: kind, photoIDs: photoIDs})
			}
		}
	}
	return ownersByType, nil
}

func (s *seeder) planMetro(city metro, ownersByType map[api.PropertyType][]marketOwner) []plannedListing {
	submarkets := city.listSubmarkets(s.services.Gazetteer)
	listings := make([]plannedListing, city.listingCount)
	previousInputs := map[string]api.ListingInput{}
	for index := range listings {
		market, propertyType := s.chooseSubmarket(submarkets), s.choosePropertyType()
		input := s.generateInput(market, propertyType)

		buildingKey := market.locality.ID + string(propertyType)
		if previous, isFound := previousInputs[buildingKey]; isFound && s.chooseBool(sharedBuildingProbability) {
			input.Lat, input.Lng, input.BuildingName = previous.Lat, previous.Lng, previous.BuildingName
		}
		previousInputs[buildingKey] = input

		owner := chooseItem(s.generator, ownersByType[propertyType]...)
		input.PhotoIds, input.ContactPhone = s.choosePhotos(owner), &owner.phone
		age := time.Duration(s.Int64N(int64(maxListingAge)))
		listings[index] = plannedListing{id: s.generateID(), ownerID: owner.id, input: input, publishedAt: s.now.Add(-age)}
	}
	return listings
}

// choosePhotos returns a cover, then one photo of each other scene.
func (s *seeder) choosePhotos(owner marketOwner) []uuid.UUID {
	scenes := owner.portfolio.scenes
	var photoIDs []uuid.UUID
	var usedScenes []illustration.Scene
	for _, index := range slices.Concat([]int{s.IntN(owner.portfolio.coverCount)}, s.Perm(len(scenes))) {
		if !slices.Contains(usedScenes, scenes[index]) {
			photoIDs, usedScenes = append(photoIDs, owner.photoIDs[index]), append(usedScenes, scenes[index])
		}
	}
	return photoIDs
}

func (s *seeder) publishListing(ctx context.Context, planned plannedListing) error {
	listings := s.newListingService(planned.publishedAt)
	if _, err := listings.SaveListing(ctx, planned.ownerID, planned.id, planned.input); err != nil {
		return fmt.Errorf("save seed listing: %w", err)
	}
	if _, err := listings.PublishListing(ctx, planned.ownerID, planned.id); err != nil {
		return fmt.Errorf("publish seed listing: %w", err)
	}
	return nil
}

// renewMarket keeps the map filled in a database that is older than a listing's term.
func (s *seeder) renewMarket(ctx context.Context) error {
	if err := s.services.Listings.ExpireListings(ctx); err != nil {
		return err
	}
	expiredListings, err := database.QueryAll[api.Listing](ctx, s.pool, `
		SELECT l.id, l.owner_id FROM listings l JOIN users u ON u.id = l.owner_id
		WHERE l.status = 'expired' AND u.email LIKE $1 AND u.suspended_at IS NULL`, marketOwnerPrefix+"%"+emailDomain)
	if err != nil {
		return fmt.Errorf("list expired seed listings: %w", err)
	}
	for _, expired := range expiredListings {
		if _, err := s.services.Listings.RenewListing(ctx, expired.OwnerID, expired.ID); err != nil {
			return fmt.Errorf("renew seed listing: %w", err)
		}
	}
	return nil
}
