package seed

import (
	"context"
	"slices"

	"thikana/server/api"
)

const favouriteCount = 4

var sampleSearches = []api.SavedSearchInput{
	{
		Name: "1 BHK near Indiranagar", Bbox: api.BoundingBox{12.955, 77.625, 12.995, 77.66},
		Filters: api.SearchFilters{Bedrooms: []int{1}, MaxRent: new(28_000)},
	},
	{
		Name: "2 BHK flats in HSR Layout", Bbox: api.BoundingBox{12.895, 77.622, 12.93, 77.658}, AlertsOn: true,
		Filters: api.SearchFilters{Types: []api.PropertyType{api.PropertyTypeFlat}, Bedrooms: []int{2}, MinRent: new(18_000), MaxRent: new(35_000)},
	},
}

// seedTestRenter gives the test renter favourites, one of them unavailable, threads and saved searches.
func (s *seeder) seedTestRenter(ctx context.Context, market []plannedListing) (account, error) {
	renter, err := s.createAccount(ctx, renterEmail, "Arjun Mehta")
	if err != nil {
		return account{}, err
	}
	shortlist := slices.DeleteFunc(slices.Clone(market), func(planned plannedListing) bool {
		isOlderThanThreads := s.now.Sub(planned.publishedAt) > 2*day
		return !isOlderThanThreads || *planned.input.LocalityID != "hsr-layout-bengaluru" || *planned.input.Type != api.PropertyTypeFlat
	})[:favouriteCount]

	for _, planned := range shortlist {
		if err := s.services.Favourites.AddFavourite(ctx, renter.id, planned.id); err != nil {
			return account{}, err
		}
	}
	if _, err := s.services.Listings.PauseListing(ctx, shortlist[0].ownerID, shortlist[0].id); err != nil {
		return account{}, err
	}
	for index, enquiry := range marketEnquiries {
		if err := s.seedThread(ctx, shortlist[index+1], renter, enquiry); err != nil {
			return account{}, err
		}
	}
	for _, search := range sampleSearches {
		if _, err := s.services.Alerts.SaveSearch(ctx, renter.id, s.generateID(), search); err != nil {
			return account{}, err
		}
	}
	return renter, nil
}
