package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"thikana/server/internal/geocode"
)

const (
	countryCode = "IN"
	// maxTownShiftMeters is how far apart the two GeoNames extracts may place one town.
	maxTownShiftMeters = 10_000
)

// The columns of a GeoNames dump.
const (
	columnASCIIName      = 2
	columnAlternateNames = 3
	columnLat            = 4
	columnLng            = 5
	columnCountry        = 8
	columnPopulation     = 14
)

// aliasPattern keeps English spellings. GeoNames writes airport codes in capitals and romanisations in lower case.
var aliasPattern = regexp.MustCompile(`^[A-Z][a-z]{2,}( [A-Z][a-z]+)?$`)

// townRenames replaces the GeoNames names that are out of use. The old name stays as an alias.
var townRenames = map[string]string{
	"Barddhaman": "Bardhaman", "Kanayannur": "Ernakulam", "Ramgundam": "Ramagundam", "Shahjanpur": "Shahjahanpur",
	"Sholapur": "Solapur", "Teni": "Theni", "Tumkur": "Tumakuru", "Chanda": "Chandrapur",
}

type town struct {
	name       string
	state      string
	point      geocode.Point
	population int
	aliases    []string
}

// readTowns returns India's towns, the most populous first.
func readTowns(paths filePaths) ([]town, error) {
	var rows []struct {
		Name      string  `json:"name"`
		Country   string  `json:"country"`
		StateCode string  `json:"admin1"`
		Lat       float64 `json:"lat,string"`
		Lng       float64 `json:"lng,string"`
	}
	var states []struct{ Code, Name string }
	detailsByKey, detailsErr := readTownDetails(paths.populations)
	if err := errors.Join(detailsErr, readJSON(paths.towns, &rows), readJSON(paths.states, &states)); err != nil {
		return nil, err
	}
	stateNames := map[string]string{}
	for _, state := range states {
		stateNames[state.Code] = strings.ToUpper(state.Name)
	}
	var towns []town
	for _, row := range rows {
		if row.Country != countryCode {
			continue
		}
		name, _, err := transform.String(transform.Chain(norm.NFD, runes.Remove(runes.In(unicode.Mn))), row.Name)
		if err != nil {
			return nil, fmt.Errorf("remove diacritics from %q: %w", row.Name, err)
		}
		current := town{name: name, state: stateNames[countryCode+"."+row.StateCode], point: geocode.Point{Lat: row.Lat, Lng: row.Lng}}
		for _, details := range detailsByKey[geocode.BuildKey(name)] {
			if geocode.MeasureDistance(current.point, details.point) <= maxTownShiftMeters && details.population >= current.population {
				current.population, current.aliases = details.population, details.aliases
			}
		}
		if newName, isFound := townRenames[name]; isFound && current.population >= minSubdividedPopulation {
			current.name, current.aliases = newName, append([]string{name}, current.aliases...)
		}
		towns = append(towns, current)
	}
	slices.SortStableFunc(towns, func(a, b town) int { return b.population - a.population })
	return towns, nil
}

func readJSON(path string, value any) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(content, value); err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}
	return nil
}

// readTownDetails returns the Indian rows of a GeoNames dump, under the search key of each of their names.
func readTownDetails(path string) (map[string][]town, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	detailsByKey := map[string][]town{}
	for line := range strings.Lines(string(content)) {
		columns := strings.Split(line, "\t")
		if len(columns) <= columnPopulation || columns[columnCountry] != countryCode {
			continue
		}
		lat, latErr := strconv.ParseFloat(columns[columnLat], 64)
		lng, lngErr := strconv.ParseFloat(columns[columnLng], 64)
		population, populationErr := strconv.Atoi(columns[columnPopulation])
		if latErr != nil || lngErr != nil || populationErr != nil {
			return nil, fmt.Errorf("read %s: invalid coordinate or population for %q", path, columns[columnASCIIName])
		}
		details := town{point: geocode.Point{Lat: lat, Lng: lng}, population: population, aliases: []string{columns[columnASCIIName]}}
		for alias := range strings.SplitSeq(columns[columnAlternateNames], ",") {
			if aliasPattern.MatchString(alias) {
				details.aliases = append(details.aliases, alias)
			}
		}
		for _, alias := range details.aliases {
			key := geocode.BuildKey(alias)
			detailsByKey[key] = append(detailsByKey[key], details)
		}
	}
	return detailsByKey, nil
}
