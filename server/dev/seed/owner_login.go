package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thikana/server/api"
	"thikana/server/dev/seed/illustration"
)

// sampleHome is one of the test owner's listings.
type sampleHome struct {
	status       api.ListingStatus
	localityID   string
	propertyType api.PropertyType
	bedrooms     int
	rent         int
	age          time.Duration
	// dailyViewCount is the mean in the first week.
	dailyViewCount int
	enquiries      []thread
}

var sampleHomes = []sampleHome{
	{status: "active", localityID: "whitefield-bengaluru", propertyType: "villa", bedrooms: 4, rent: 125_000, age: 28*day + time.Hour, dailyViewCount: 5, enquiries: villaEnquiries},
	{status: "active", localityID: "jayanagar-bengaluru", propertyType: "house", bedrooms: 1, rent: 19_000, age: 18 * day, dailyViewCount: 8},
	{status: "active", localityID: "hsr-layout-bengaluru", propertyType: "flat", bedrooms: 2, rent: 28_000, age: 13 * day, dailyViewCount: 18, enquiries: flatEnquiries},
	{status: "paused", localityID: "koramangala-bengaluru", propertyType: "flat", bedrooms: 3, rent: 52_000, age: 16 * day, dailyViewCount: 9},
	{status: "expired", localityID: "btm-layout-bengaluru", propertyType: "flat", bedrooms: 1, rent: 15_500, age: 36 * day, dailyViewCount: 6},
	{status: "draft", localityID: "bellandur-bengaluru", propertyType: "flat", bedrooms: 2, age: day},
}

// seedTestOwner creates the test owner's listings, with their statistics and leads.
func (s *seeder) seedTestOwner(ctx context.Context, renter account) error {
	owner, err := s.createAccount(ctx, ownerEmail, "Meera Krishnan")
	if err != nil {
		return err
	}
	visitors := []account{renter}
	for range visitorCount {
		visitor, err := s.createGeneratedAccount(ctx, "visitor-")
		if err != nil {
			return err
		}
		visitors = append(visitors, visitor)
	}
	for _, home := range sampleHomes {
		if err := s.seedSampleHome(ctx, owner, home, visitors); err != nil {
			return fmt.Errorf("seed the listing in %s: %w", home.localityID, err)
		}
	}
	return nil
}

func (s *seeder) seedSampleHome(ctx context.Context, owner account, home sampleHome, visitors []account) error {
	planned, err := s.planSampleHome(ctx, owner, home)
	if err != nil {
		return err
	}
	if home.status == api.ListingStatusDraft {
		_, err := s.newListingService(planned.publishedAt).SaveListing(ctx, owner.id, planned.id, planned.input)
		return err
	}
	if err := s.publishListing(ctx, planned); err != nil {
		return err
	}

	var inactiveAge time.Duration
	if home.status != api.ListingStatusActive {
		inactiveAge = 6 * day
	}
	if err := s.recordVisits(ctx, planned.id, home, inactiveAge, visitors); err != nil {
		return err
	}
	for _, enquiry := range home.enquiries {
		if err := s.seedThread(ctx, planned, visitors[enquiry.visitorIndex], enquiry); err != nil {
			return err
		}
	}
	switch listings := s.newListingService(s.now.Add(-inactiveAge)); home.status {
	case api.ListingStatusPaused:
		_, err = listings.PauseListing(ctx, owner.id, planned.id)
	case api.ListingStatusExpired:
		err = listings.ExpireListings(ctx)
	}
	return err
}

func (s *seeder) planSampleHome(ctx context.Context, owner account, home sampleHome) (plannedListing, error) {
	locality, isFound := s.services.Gazetteer.GetPlace(home.localityID)
	if !isFound {
		return plannedListing{}, fmt.Errorf("the gazetteer has no locality %q", home.localityID)
	}
	planned := plannedListing{id: s.generateID(), ownerID: owner.id, publishedAt: s.now.Add(-home.age)}
	input := s.generateInput(submarket{locality: locality, metro: metros[0]}, home.propertyType)
	input.Bedrooms, input.BathroomCount, input.IsRoomKitchen = &home.bedrooms, &home.bedrooms, nil
	input.AreaSquareFeet = new(int(areaByBedrooms[home.bedrooms]))
	input.Rent, input.Deposit, input.Maintenance = nil, nil, nil
	input.ContactPhone, input.ShowPhone = &owner.phone, new(true)

	var err error
	if home.status != api.ListingStatusDraft {
		input.Rent, input.Deposit = &home.rent, new(roundToStep(3.6*float64(home.rent), 10_000))
		input.Maintenance = new(roundToStep(0.09*float64(home.rent), 500))
		input.PhotoIds, err = s.uploadIllustrations(ctx, owner, listSampleScenes(home.propertyType))
	}
	planned.input = input
	return planned, err
}

func listSampleScenes(propertyType api.PropertyType) []illustration.Scene {
	rooms := []illustration.Scene{illustration.LivingRoom, illustration.Bedroom, illustration.Kitchen, illustration.Balcony}
	if propertyType == api.PropertyTypeFlat {
		return append(rooms, illustration.BuildingFront)
	}
	return append([]illustration.Scene{illustration.HouseFront}, rooms...)
}

// recordVisits records each day's views, contact attempts and saves, from publication until inactiveAge ago.
func (s *seeder) recordVisits(ctx context.Context, listingID uuid.UUID, home sampleHome, inactiveAge time.Duration, visitors []account) error {
	for age := home.age.Truncate(day); age >= inactiveAge; age -= day {
		// Interest halves over three weeks.
		meanViewCount := float64(home.dailyViewCount) / (1 + float64(home.age-age)/float64(21*day))
		err := s.runAt(age, func() error {
			for range int(meanViewCount*(0.5+s.Float64())) + 1 {
				if err := s.recordVisit(ctx, listingID, visitors); err != nil {
					return err
				}
			}
			return nil
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) recordVisit(ctx context.Context, listingID uuid.UUID, visitors []account) error {
	kinds := []api.EventKind{api.EventKindView}
	if s.chooseBool(0.06) {
		kinds = append(kinds, chooseItem(s.generator, api.EventKindCall, api.EventKindCall, api.EventKindNavigate))
	}
	installationID := s.generateID()
	for _, kind := range kinds {
		event := api.ContactEvent{ID: s.generateID(), ListingID: listingID, Kind: kind, InstallationID: &installationID}
		if err := s.services.Statistics.RecordEvent(ctx, uuid.Nil, event); err != nil {
			return err
		}
	}
	if s.chooseBool(0.09) {
		return s.services.Favourites.AddFavourite(ctx, chooseItem(s.generator, visitors...).id, listingID)
	}
	return nil
}
