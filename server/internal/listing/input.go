package listing

import (
	"math"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/mmcloughlin/geohash"
	"github.com/oapi-codegen/runtime/types"

	"thikana/server/api"
	"thikana/server/internal/geocode"
	"thikana/server/internal/phone"
	"thikana/server/internal/usertext"
)

const (
	geohashLength = 7
	// Six decimals are about 10 cm, and keep the map's response small.
	coordinateScale = 1e6
)

// applyInput returns listing with every editable field replaced by its normalised value in input.
func (s *Service) applyInput(listing api.Listing, input api.ListingInput) api.Listing {
	listing.Type = input.Type
	listing.Bedrooms = input.Bedrooms
	listing.IsRoomKitchen = getValueOr(input.IsRoomKitchen, false)
	listing.Furnishing = input.Furnishing
	listing.Facing = input.Facing
	listing.Parking = input.Parking
	listing.Description = strings.TrimSpace(getValueOr(input.Description, ""))
	listing.OccupantGender = input.OccupantGender
	listing.SharingCount = input.SharingCount
	listing.MealsIncluded = input.MealsIncluded
	listing.AreaSquareFeet = input.AreaSquareFeet
	listing.BathroomCount = input.BathroomCount
	listing.BuildingName = normalizeOptionalLine(input.BuildingName)
	listing.BachelorsAllowed = input.BachelorsAllowed
	listing.PetsAllowed = input.PetsAllowed
	listing.Lat = roundCoordinate(input.Lat)
	listing.Lng = roundCoordinate(input.Lng)
	listing.Rent = input.Rent
	listing.Deposit = input.Deposit
	listing.Maintenance = getValueOr(input.Maintenance, 0)
	listing.AvailableFrom = input.AvailableFrom
	listing.PhotoIds = append([]uuid.UUID{}, input.PhotoIds...)
	listing.ContactPhone = normalizePhone(input.ContactPhone)
	listing.ShowPhone = getValueOr(input.ShowPhone, true)

	clearInapplicableFields(&listing)
	s.deriveLocality(&listing, getValueOr(input.LocalityID, ""))
	return listing
}

// applyPublishDefaults fills the optional fields that a published listing always has.
func applyPublishDefaults(listing *api.Listing, today time.Time) {
	listing.Parking = new(getValueOr(listing.Parking, api.ParkingNone))
	listing.AvailableFrom = new(getValueOr(listing.AvailableFrom, types.Date{Time: today}))
	if isRentedPerBed(listing.Type) {
		listing.BachelorsAllowed = new(getValueOr(listing.BachelorsAllowed, true))
	}
}

func clearInapplicableFields(listing *api.Listing) {
	switch {
	case isRentedPerBed(listing.Type):
		listing.Bedrooms, listing.AreaSquareFeet, listing.BathroomCount = nil, nil, nil
		listing.IsRoomKitchen = false
	case listing.Type != nil:
		listing.OccupantGender, listing.SharingCount, listing.MealsIncluded = nil, nil, nil
	}
	if listing.IsRoomKitchen {
		listing.Bedrooms = new(getValueOr(listing.Bedrooms, 1))
		listing.IsRoomKitchen = *listing.Bedrooms == 1
	}
}

// deriveLocality sets the fields that follow from the pin. preferredID applies only when it is near the pin.
func (s *Service) deriveLocality(listing *api.Listing, preferredID string) {
	listing.Geohash, listing.LocalityID, listing.LocalityName, listing.City = nil, nil, nil, nil
	if listing.Lat == nil || listing.Lng == nil || !isWithinIndiaBounds(*listing.Lat, *listing.Lng) {
		return
	}
	listing.Geohash = new(geohash.EncodeWithPrecision(*listing.Lat, *listing.Lng, geohashLength))
	for index, locality := range s.gazetteer.FindLocalities(geocode.Point{Lat: *listing.Lat, Lng: *listing.Lng}) {
		if index == 0 || locality.ID == preferredID {
			listing.LocalityID, listing.LocalityName, listing.City = &locality.ID, &locality.Name, &locality.City
		}
	}
}

func isRentedPerBed(propertyType *api.PropertyType) bool {
	return propertyType != nil && (*propertyType == api.PropertyTypePg || *propertyType == api.PropertyTypeSharedRoom)
}

// normalizeOptionalLine returns nil for blank text.
func normalizeOptionalLine(typed *string) *string {
	if line := usertext.NormalizeLine(getValueOr(typed, "")); line != "" {
		return &line
	}
	return nil
}

// normalizePhone keeps an invalid number as typed, since a draft may be incomplete.
func normalizePhone(typed *string) *string {
	if normalized, isValid := phone.Normalize(getValueOr(typed, "")); isValid {
		return &normalized
	}
	return normalizeOptionalLine(typed)
}

func roundCoordinate(degrees *float64) *float64 {
	if degrees == nil {
		return nil
	}
	return new(math.Round(*degrees*coordinateScale) / coordinateScale)
}

func getValueOr[T any](pointer *T, fallback T) T {
	if pointer == nil {
		return fallback
	}
	return *pointer
}
