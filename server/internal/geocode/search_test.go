package geocode

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var (
	bengaluruCenter = Point{Lat: 12.9719, Lng: 77.5937}
	mumbaiCenter    = Point{Lat: 19.0728, Lng: 72.8826}
	noidaCenter     = Point{Lat: 28.57, Lng: 77.355}
	gurugramCenter  = Point{Lat: 28.4595, Lng: 77.04}
)

// assertFirstResults checks the first result of each query, which is a key of expectedIDs.
func assertFirstResults(t *testing.T, bias *Point, expectedIDs map[string]string) {
	t.Helper()
	for query, expectedID := range expectedIDs {
		actualIDs := listIDs(loadGazetteer(t).Search(query, bias))
		if assert.NotEmpty(t, actualIDs, "query %q", query) {
			assert.Equal(t, expectedID, actualIDs[0], "query %q gave %v", query, actualIDs)
		}
	}
}

func TestSearchIgnoresCasePunctuationAndSpacing(t *testing.T) {
	assertFirstResults(t, nil, map[string]string{
		"H.S.R. layout":     "hsr-layout-bengaluru",
		"indira nagar":      "indiranagar-bengaluru",
		"  WHITEFIELD, ":    "whitefield-bengaluru",
		"K R Puram":         "kr-puram-bengaluru",
		"Korāmangala\u200b": "koramangala-bengaluru",
	})
}

func TestSearchCompletesAPrefix(t *testing.T) {
	assertFirstResults(t, &bengaluruCenter, map[string]string{
		"hsr":   "hsr-layout-bengaluru",
		"kor":   "koramangala-bengaluru",
		"white": "whitefield-bengaluru",
		"mumb":  "mumbai",
	})
}

func TestSearchToleratesATypo(t *testing.T) {
	assertFirstResults(t, nil, map[string]string{
		"koramangla": "koramangala-bengaluru",
		"whitefeild": "whitefield-bengaluru",
		"gachibowly": "gachibowli-hyderabad",
		"kohtrud":    "kothrud-pune",
		"velacherry": "velachery-chennai",
	})
}

func TestSearchToleratesATypoInAPrefix(t *testing.T) {
	assertFirstResults(t, &bengaluruCenter, map[string]string{"kormang": "koramangala-bengaluru"})
}

func TestSearchMatchesTransliterationVariants(t *testing.T) {
	assertFirstResults(t, nil, map[string]string{
		"Maratahali": "marathahalli-bengaluru",
		"Kukatpalli": "kukatpally-hyderabad",
		"Vakad":      "wakad-pune",
		"Chattarpur": "chhatarpur-delhi",
	})
}

func TestSearchMatchesOldAndAlternativeNames(t *testing.T) {
	assertFirstResults(t, nil, map[string]string{
		"Bangalore": "bengaluru",
		"Bombay":    "mumbai",
		"Baroda":    "vadodara",
		"Mysore":    "mysuru",
		"Halasuru":  "ulsoor-bengaluru",
		"RR Nagar":  "rajarajeshwari-nagar-bengaluru",
	})
}

func TestSearchLooksInTheNamedCityWhereverTheMapIs(t *testing.T) {
	assertFirstResults(t, &bengaluruCenter, map[string]string{
		"sec 56 gurgaon":              "sector-56-gurugram",
		"Noida Sector 62":             "sector-62-noida",
		"Shivaji Nagar, Pune":         "shivajinagar-pune",
		"Indira Nagar, Lucknow":       "indira-nagar-lucknow",
		"Vashi, Navi Mumbai":          "vashi-navi-mumbai",
		"Baner, Pune, Maharashtra":    "baner-pune",
		"Ashok Nagar, Chen":           "ashok-nagar-chennai",
		"Sector 62, Noida, Delhi NCR": "sector-62-noida",
	})
}

func TestSearchKeepsACityNameThatIsPartOfAPlaceName(t *testing.T) {
	assertFirstResults(t, nil, map[string]string{
		"Mysore Road":    "mysore-road-bengaluru",
		"Navi Mumbai":    "navi-mumbai",
		"Thane West":     "thane-west-thane",
		"IIT Bombay":     "iit-bombay-mumbai",
		"Greater Noida":  "greater-noida",
		"Mumbai Central": "mumbai-central-mumbai",
	})
}

func TestSearchSkipsStageAndBlockWords(t *testing.T) {
	assertFirstResults(t, nil, map[string]string{
		"BTM 2nd Stage":            "btm-layout-bengaluru",
		"Koramangala 5th Block":    "koramangala-bengaluru",
		"Sector 2, HSR Layout":     "hsr-layout-bengaluru",
		"Electronics City Phase 1": "electronic-city-bengaluru",
	})
}

func TestSearchReadsANumberedDivisionInAnyForm(t *testing.T) {
	assertFirstResults(t, nil, map[string]string{
		"Electronic City Phase II": "electronic-city-phase-2-bengaluru",
		"JP Nagar 7th Phase":       "jp-nagar-7th-phase-bengaluru",
		"7th phase JP Nagar":       "jp-nagar-7th-phase-bengaluru",
		"Sector 12 Dwarka":         "dwarka-sector-12-delhi",
		"Andheri (E)":              "andheri-east-mumbai",
	})
}

func TestSearchNeverTreatsAnotherNumberAsATypo(t *testing.T) {
	assert.NotContains(t, listIDs(loadGazetteer(t).Search("Sector 56", &gurugramCenter)), "sector-57-gurugram")
}

func TestSearchNeverCompletesANumberThatComesWithACity(t *testing.T) {
	assert.NotContains(t, listIDs(loadGazetteer(t).Search("Sector 1, Noida", nil)), "sector-137-noida")
}

func TestSearchNeverTreatsTheCityOfAnAddressAsATypo(t *testing.T) {
	assert.Empty(t, listIDs(loadGazetteer(t).Search("Xqzvk Vihar, Gurgaon", &gurugramCenter)))
}

func TestSearchFindsTheLocalityInAnAddress(t *testing.T) {
	assertFirstResults(t, nil, map[string]string{
		"Flat 302, Green View Apartments, Kasavanahalli Main Road, Bangalore 560035": "kasavanahalli-bengaluru",
		"2 bhk near Manyata Tech Park": "manyata-tech-park-bengaluru",
	})
}

func TestSearchFindsAPINCode(t *testing.T) {
	assertFirstResults(t, nil, map[string]string{
		"560034":  "koramangala-bengaluru",
		"560 034": "koramangala-bengaluru",
		"५६००३४":  "koramangala-bengaluru",
		"560081":  "chandapura-bengaluru",
		"400076":  "powai-mumbai",
	})
}

func TestSearchPrefersThePlaceNearTheBias(t *testing.T) {
	assertFirstResults(t, &noidaCenter, map[string]string{"Sector 15": "sector-15-noida"})
	assertFirstResults(t, &gurugramCenter, map[string]string{"Sector 15": "sector-15-gurugram"})
	assertFirstResults(t, &mumbaiCenter, map[string]string{"Tilak Nagar": "tilak-nagar-mumbai"})
}

func TestSearchFindsADistantCityByItsFullName(t *testing.T) {
	assertFirstResults(t, &bengaluruCenter, map[string]string{"Jaipur": "jaipur", "Kochi": "kochi", "Agra": "agra"})
}

func TestSearchMissesTextThatNamesNoPlace(t *testing.T) {
	for _, query := range []string{
		"", " ,. ", "zzzzzz", "asdfgh", "qwertyuiop", "xyzzy nagar", "xqzvk, Bengaluru", "999999", "🏠",
		"'; DROP TABLE places; --", strings.Repeat("ab ", 40),
	} {
		assert.Empty(t, listIDs(loadGazetteer(t).Search(query, &bengaluruCenter)), "query %q", query)
	}
}

func TestSearchFindsEveryCuratedPlaceFirstByItsNameAndCity(t *testing.T) {
	gazetteer := loadGazetteer(t)
	expectedIDs := map[string]string{}
	for _, place := range gazetteer.ListPlaces() {
		if place.IsCurated && place.Name != place.City {
			expectedIDs[place.Name+", "+place.City] = place.ID
		}
	}

	require.NotEmpty(t, expectedIDs)
	assertFirstResults(t, nil, expectedIDs)
}

func FuzzSearch(f *testing.F) {
	for _, seed := range []string{"hsr", "2nd", "Sector 5 Block", "delhi delhi", "कोरमंगला ५६००३४", "\xff"} {
		f.Add(seed)
	}
	gazetteer := loadGazetteer(f)
	f.Fuzz(func(t *testing.T, query string) {
		assert.LessOrEqual(t, len(gazetteer.Search(query, &bengaluruCenter)), maxResultCount)
	})
}
