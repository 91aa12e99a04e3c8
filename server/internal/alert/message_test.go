package alert

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"thikana/server/api"
)

func TestDescribeListing(t *testing.T) {
	for expected, summary := range map[string]api.ListingSummary{
		"2 BHK flat in Baner at ₹20,000":    {Type: api.PropertyTypeFlat, Bedrooms: new(2), Rent: 20_000},
		"4 BHK villa in Baner at ₹1,25,000": {Type: api.PropertyTypeVilla, Bedrooms: new(4), Rent: 125_000},
		"1 RK house in Baner at ₹900":       {Type: api.PropertyTypeHouse, Bedrooms: new(1), IsRoomKitchen: new(true), Rent: 900},
		"PG in Baner at ₹8,000":             {Type: api.PropertyTypePg, Rent: 8_000},
		"Shared room in Baner at ₹9,500":    {Type: api.PropertyTypeSharedRoom, Rent: 9_500},
	} {
		summary.LocalityName = "Baner"
		assert.Equal(t, expected, describeListing(summary))
	}
}
