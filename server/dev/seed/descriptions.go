package seed

import (
	"fmt"
	"strings"

	"thikana/server/api"
)

var (
	buildingPrefixes = []string{
		"Gulmohar", "Ashoka", "Lakeview", "Sai Krupa", "Amaltas", "Silver Oak", "Green Park", "Nandana", "Parijat", "Sunrise",
		"Palm Grove", "Kaveri", "Shanti", "Maple", "Neelgiri", "Jacaranda", "Samruddhi", "Champa", "Tulsi", "Meadow",
	}
	buildingSuffixes = map[api.PropertyType][]string{
		"flat":        {"Residency", "Apartments", "Heights", "Enclave", "Towers", "Court"},
		"house":       {"Nivas", "Nilaya", "Bhavan", "House"},
		"villa":       {"Villas", "Gardens", "Estate"},
		"pg":          {"PG", "Comforts", "Stay", "Co-living"},
		"shared_room": {"Residency", "Apartments", "Enclave"},
	}

	// Each opening takes the locality's name.
	openings = map[api.PropertyType][]string{
		"flat": {
			"Bright, airy flat on a quiet lane in %s.", "Well-kept second-floor flat in the heart of %s.",
			"Corner flat with good cross ventilation, in a gated society in %s.", "Freshly painted flat in a small building in %s, with a lift.",
			"Sunny top-floor flat in %s, with a balcony that faces the trees.",
		},
		"house": {
			"Independent house on a tree-lined street in %s.", "First floor of our family house in %s, with its own entrance.",
			"Ground-floor house in %s, with a small garden in front.",
		},
		"villa": {"Spacious villa with a private garden, in a gated community in %s.", "Duplex villa in %s, with a terrace and a study."},
		"pg": {
			"Clean, quiet PG for students and working people in %s.", "Newly built PG in %s, with a warden on the premises.",
			"Family-run PG on a safe, well-lit street in %s.",
		},
		"shared_room": {"Room in a 3 BHK flat in %s, shared with working professionals.", "A flatmate is moving out of our flat in %s."},
	}
	fittingSentences = map[api.Furnishing][]string{
		"unfurnished": {"Fans, lights and a geyser are fitted.", "Unfurnished, with lofts for storage in every room."},
		"semi":        {"Comes with wardrobes, a modular kitchen and geysers.", "Wardrobes, a chimney and curtain rods are already in place."},
		"full":        {"Beds, wardrobes, a fridge and a washing machine are included.", "Fully furnished, with Wi-Fi: just bring your suitcase."},
	}
	facilitySentences = []string{
		"Water supply is round the clock.", "There is power backup for lights and fans.", "The entrance has CCTV and a security guard.",
		"The terrace is open for drying clothes.", "The electricity meter is separate.", "Fibre broadband reaches the building.",
	}
	surroundingSentences = []string{
		"The bus stop and a supermarket are a five-minute walk away.", "There is a park at the end of the road.",
		"Schools, clinics and a vegetable market are all close by.", "Offices and cafés are a short ride away.",
		"It is set back from the main road, so the nights are quiet.",
	}
	closingSentences = []string{
		"Visits are welcome after 6 pm and at weekends.", "Message me to fix a time to see it.", "The agreement is for 11 months.",
		"No brokerage.", "One month's notice on either side.",
	}
)

func (g *generator) generateBuildingName(propertyType api.PropertyType) *string {
	if g.chooseBool(0.15) {
		return nil
	}
	return new(chooseItem(g, buildingPrefixes...) + " " + chooseItem(g, buildingSuffixes[propertyType]...))
}

func (g *generator) generateDescription(input api.ListingInput, localityName string) string {
	sentences := []string{
		fmt.Sprintf(chooseItem(g, openings[*input.Type]...), localityName),
		chooseItem(g, fittingSentences[*input.Furnishing]...),
	}
	if input.MealsIncluded != nil && *input.MealsIncluded {
		sentences = append(sentences, chooseItem(g, "Breakfast and dinner are home-cooked.", "Three meals a day, North and South Indian."))
	}
	if g.chooseBool(0.8) {
		sentences = append(sentences, chooseItem(g, facilitySentences...))
	}
	description := strings.Join(sentences, " ")
	if g.chooseBool(0.85) {
		description += "\n\n" + chooseItem(g, surroundingSentences...) + " " + chooseItem(g, closingSentences...)
	}
	return description
}
