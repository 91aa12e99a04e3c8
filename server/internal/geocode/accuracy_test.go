package geocode

import (
	"encoding/csv"
	"os"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// ownerName is a row of testdata/owner_names.csv, a model-labelled list of names as owners write them.
type ownerName struct {
	query      string
	cityCenter Point
	expected   Point
}

func readOwnerNames(t testing.TB, gazetteer *Gazetteer) []ownerName {
	file, err := os.Open("testdata/owner_names.csv")
	require.NoError(t, err)
	defer file.Close()
	rows, err := csv.NewReader(file).ReadAll()
	require.NoError(t, err)
	var names []ownerName
	for _, row := range rows[1:] {
		lat, err := strconv.ParseFloat(row[2], 64)
		require.NoError(t, err)
		lng, err := strconv.ParseFloat(row[3], 64)
		require.NoError(t, err)
		city := requirePlace(t, gazetteer, strings.ToLower(row[1]))
		names = append(names, ownerName{query: row[0], cityCenter: city.GetPoint(), expected: Point{Lat: lat, Lng: lng}})
	}
	return names
}

func TestSearchFindsNineInTenOwnerNamesWithin3KilometersInTheTopThree(t *testing.T) {
	gazetteer := loadGazetteer(t)
	names := readOwnerNames(t, gazetteer)

	foundCount := 0
	for _, name := range names {
		places := gazetteer.Search(name.query, &name.cityCenter)
		isNear := func(place Place) bool { return MeasureDistance(place.GetPoint(), name.expected) <= 3000 }
		if slices.ContainsFunc(places[:min(len(places), 3)], isNear) {
			foundCount++
		} else {
			t.Logf("missed %q", name.query)
		}
	}

	t.Logf("found %d of %d", foundCount, len(names))
	assert.GreaterOrEqual(t, float64(foundCount)/float64(len(names)), 0.9)
}
