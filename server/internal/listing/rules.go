package listing

import (
	"thikana/server/api"
	"thikana/server/internal/apperror"
	"thikana/server/internal/phone"
)

const (
	minRent          = 500
	maxRent          = 1_000_000
	maxDepositMonths = 12
)

// violations holds a message for each ListingInput field that breaks a publish rule.
type violations map[string]string

// checkPublishRules returns one error with every rule that listing violates, or nil.
func checkPublishRules(listing api.Listing) error {
	found := violations{}
	found.checkBasics(listing)
	found.checkLocation(listing)
	found.checkPrice(listing)
	if len(listing.PhotoIds) == 0 {
		found["photoIds"] = "Add at least 1 photo"
	}
	if _, isValid := phone.Normalize(getValueOr(listing.ContactPhone, "")); !isValid {
		found["contactPhone"] = phone.InvalidMessage
	}
	if len(found) > 0 {
		return apperror.NewFieldErrors(found)
	}
	return nil
}

func (v violations) checkBasics(listing api.Listing) {
	if listing.Type == nil {
		v["type"] = "Choose the property type"
	} else if listing.Bedrooms == nil && !isRentedPerBed(listing.Type) {
		v["bedrooms"] = "Choose the number of bedrooms"
	}
	if listing.Furnishing == nil {
		v["furnishing"] = "Choose the furnishing"
	}
	v.checkRange("bedrooms", listing.Bedrooms, 1, 10, "Bedrooms must be between 1 and 10")
	v.checkRange("sharingCount", listing.SharingCount, 1, 10, "A room can be shared by 1 to 10 people")
	v.checkRange("bathroomCount", listing.BathroomCount, 0, 10, "Bathrooms must be between 0 and 10")
	v.checkRange("areaSquareFeet", listing.AreaSquareFeet, 50, 100_000, "Area must be between 50 and 1,00,000 sq ft")
}

func (v violations) checkLocation(listing api.Listing) {
	switch {
	case listing.Lat == nil || listing.Lng == nil:
		v["lat"] = "Mark the location on the map"
	case !isWithinIndiaBounds(*listing.Lat, *listing.Lng):
		v["lat"] = "The location must be in India"
	case listing.LocalityID == nil:
		v["lat"] = "The location must be in or near a town in India"
	}
}

func (v violations) checkPrice(listing api.Listing) {
	if listing.Rent == nil {
		v["rent"] = "Enter the monthly rent"
	}
	v.checkRange("rent", listing.Rent, minRent, maxRent, "Rent must be between ₹500 and ₹10,00,000")
	v.checkRange("maintenance", &listing.Maintenance, 0, maxRent, "Maintenance must be between ₹0 and ₹10,00,000")
	switch {
	case listing.Deposit == nil:
		v["deposit"] = "Enter the deposit, or 0 if there is none"
	case *listing.Deposit < 0:
		v["deposit"] = "Deposit cannot be less than ₹0"
	case listing.Rent != nil && *listing.Deposit > maxDepositMonths*max(*listing.Rent, 0):
		v["deposit"] = "Deposit can be at most 12 months' rent"
	}
}

// checkRange accepts a nil value. Both bounds are inclusive.
func (v violations) checkRange(field string, value *int, minimum, maximum int, message string) {
	if value != nil && (*value < minimum || *value > maximum) {
		v[field] = message
	}
}

func isWithinIndiaBounds(lat, lng float64) bool {
	return lat >= 6 && lat <= 37 && lng >= 68 && lng <= 98
}
