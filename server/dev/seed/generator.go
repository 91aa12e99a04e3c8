package seed

import (
	"math"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"thikana/server/api"
	"thikana/server/internal/geocode"
)

const metersPerDegree = 111_000

var (
	// Rent and area are relative to a 2 BHK flat. Index 0 is a 1 RK.
	rentFactorByBedrooms   = []float64{0.38, 0.62, 1, 1.5, 2.2, 2.9}
	areaByBedrooms         = []float64{320, 620, 1100, 1550, 2400, 3200}
	rentFactorBySharing    = map[int]float64{1: 0.48, 2: 0.3, 3: 0.23, 4: 0.19}
	rentFactorByType       = map[api.PropertyType]float64{"flat": 1, "house": 0.88, "villa": 1.5, "pg": 1, "shared_room": 0.95}
	rentFactorByFurnishing = map[api.Furnishing]float64{"unfurnished": 0.88, "semi": 1, "full": 1.18}
)

// generator produces the same values on every run.
type generator struct {
	*rand.Rand
	source *rand.ChaCha8
	today  time.Time
}

func newGenerator(today time.Time) *generator {
	source := rand.NewChaCha8([32]byte{})
	return &generator{Rand: rand.New(source), source: source, today: today}
}

// chooseItem gives a repeated item a higher probability.
func chooseItem[T any](g *generator, items ...T) T {
	return items[g.IntN(len(items))]
}

func (g *generator) chooseBool(probability float64) bool {
	return g.Float64() < probability
}

func (g *generator) generateID() uuid.UUID {
	return uuid.Must(uuid.NewRandomFromReader(g.source))
}

func (g *generator) chooseSubmarket(submarkets []submarket) submarket {
	var chosen submarket
	totalRate := 0.0
	for _, candidate := range submarkets {
		totalRate += candidate.sampleRate
		if g.chooseBool(candidate.sampleRate / totalRate) {
			chosen = candidate
		}
	}
	return chosen
}

func (g *generator) choosePropertyType() api.PropertyType {
	switch percentile := g.IntN(100); {
	case percentile < 64:
		return api.PropertyTypeFlat
	case percentile < 75:
		return api.PropertyTypeHouse
	case percentile < 79:
		return api.PropertyTypeVilla
	case percentile < 93:
		return api.PropertyTypePg
	default:
		return api.PropertyTypeSharedRoom
	}
}

// generateInput returns a valid listing, except for its photos and phone number.
func (g *generator) generateInput(market submarket, propertyType api.PropertyType) api.ListingInput {
	point := g.scatterPoint(market.locality.GetPoint(), market.metro.spreadMeters)
	input := api.ListingInput{
		Type: &propertyType, Lat: &point.Lat, Lng: &point.Lng, LocalityID: &market.locality.ID,
		AvailableFrom: &types.Date{Time: g.today.AddDate(0, 0, chooseItem(g, -20, -10, -3, 0, 0, 7, 14, 21, 35))},
		ShowPhone:     new(g.chooseBool(0.85)),
	}
	if g.chooseBool(0.85) {
		input.Facing = new(chooseItem[api.Facing](g, "E", "E", "E", "N", "N", "NE", "W", "S", "SE", "NW", "SW"))
	}
	rent := market.typicalRent * rentFactorByType[propertyType] * math.Exp(0.13*g.NormFloat64())
	if propertyType == api.PropertyTypePg || propertyType == api.PropertyTypeSharedRoom {
		g.fillBedFields(&input, rent)
	} else {
		g.fillHomeFields(&input, rent, market.metro)
	}
	input.BuildingName = g.generateBuildingName(propertyType)
	input.Description = new(g.generateDescription(input, market.locality.Name))
	return input
}

func (g *generator) fillHomeFields(input *api.ListingInput, twoBedroomRent float64, city metro) {
	size := chooseItem(g, 0, 1, 1, 1, 2, 2, 2, 2, 2, 2, 2, 2, 2, 3, 3, 3, 3, 4)
	if *input.Type == api.PropertyTypeVilla {
		size = chooseItem(g, 3, 4, 4, 5)
	}
	input.Bedrooms, input.IsRoomKitchen = new(max(size, 1)), new(size == 0)
	input.BathroomCount = new(max(size-chooseItem(g, 0, 0, 0, 1), 1))
	input.AreaSquareFeet = new(roundToStep(areaByBedrooms[size]*(0.85+0.3*g.Float64()), 10))
	input.Furnishing = new(chooseItem[api.Furnishing](g, "unfurnished", "semi", "semi", "semi", "full"))
	input.Parking = new(chooseItem[api.Parking](g, "car", "car", "car", "two_wheeler"))
	if size <= 1 {
		input.Parking = new(chooseItem[api.Parking](g, "none", "two_wheeler", "two_wheeler", "car"))
	}
	input.BachelorsAllowed, input.PetsAllowed = new(g.chooseBool(0.65)), new(g.chooseBool(0.4))

	rent := roundRent(twoBedroomRent * rentFactorByBedrooms[size] * rentFactorByFurnishing[*input.Furnishing])
	input.Rent = &rent
	input.Deposit = new(roundToStep(float64(rent*chooseItem(g, city.depositMonths...)), 5000))
	if *input.Type != api.PropertyTypeHouse && g.chooseBool(0.7) {
		input.Maintenance = new(roundToStep(float64(rent)*0.08, 500))
	}
}

func (g *generator) fillBedFields(input *api.ListingInput, twoBedroomRent float64) {
	isPG := *input.Type == api.PropertyTypePg
	input.SharingCount = new(chooseItem(g, 1, 1, 2))
	if isPG {
		input.SharingCount = new(chooseItem(g, 1, 2, 2, 2, 3, 3, 4))
	}
	input.OccupantGender = new(chooseItem[api.OccupantGender](g, "women", "women", "men", "men", "any"))
	input.MealsIncluded = new(isPG && g.chooseBool(0.75))
	input.Furnishing = new(chooseItem[api.Furnishing](g, "full", "full", "full", "semi"))
	input.Parking = new(chooseItem[api.Parking](g, "none", "two_wheeler", "two_wheeler"))
	input.PetsAllowed = new(!isPG && g.chooseBool(0.3))
	input.Rent = new(roundRent(twoBedroomRent * rentFactorBySharing[*input.SharingCount]))
	input.Deposit = new(*input.Rent * chooseItem(g, 1, 2))
}

func (g *generator) scatterPoint(center geocode.Point, spreadMeters float64) geocode.Point {
	generateOffset := func() float64 { return min(max(g.NormFloat64(), -2.2), 2.2) * spreadMeters / metersPerDegree }
	return geocode.Point{Lat: center.Lat + generateOffset(), Lng: center.Lng + generateOffset()}
}

func roundRent(rupees float64) int {
	switch {
	case rupees < 25_000:
		return roundToStep(rupees, 500)
	case rupees < 80_000:
		return roundToStep(rupees, 1000)
	default:
		return roundToStep(rupees, 5000)
	}
}

func roundToStep(value float64, step int) int {
	return int(math.Round(value/float64(step))) * step
}
