package main

import (
	"math"
	"slices"

	"thikana/server/api"
	"thikana/server/internal/geocode"
)

const (
	// minSubdividedPopulation is the population from which a town's post offices become its localities.
	minSubdividedPopulation = 100_000
	// peoplePerSquareKilometer converts a population to the radius of its built-up area.
	peoplePerSquareKilometer = 5_000
	maxCityRadiusMeters      = 20_000
	// maxPeoplePerOffice caps a population by the post offices nearby: GeoNames gives some towns their district's.
	maxPeoplePerOffice = 60_000
	officeRadiusMeters = 10_000
	// Two places with one name are the same place within these distances.
	duplicateRadiusMeters        = 6_000
	curatedDuplicateRadiusMeters = 15_000
	maxDistrictSearchMeters      = 50_000
)

// The prominence of places outside the curated table.
const (
	prominenceApproximate = 3
	prominenceBranch      = 8
	prominenceOffice      = 18
	prominenceSuburb      = 25
	minTownProminence     = 20
	maxTownProminence     = 90
)

// merger combines the sources in order of trust. A later source adds only the places that are new.
type merger struct {
	records           []geocode.Record
	indexesByKey      map[string][]int
	curatedLocalities geocode.PointIndex
	largeTowns        geocode.PointIndex
	offices           []postOffice
	officePoints      geocode.PointIndex
}

func mergeSources(curatedRows []curatedRow, towns []town, offices []postOffice) []geocode.Record {
	m := &merger{indexesByKey: map[string][]int{}, offices: offices}
	for index, office := range offices {
		m.officePoints.Add(index, office.getPoint())
	}
	for _, row := range curatedRows {
		if row.Kind == api.PlaceKindLocality {
			m.curatedLocalities.Add(len(m.records), row.GetPoint())
		}
		m.addRecord(row.Record)
	}
	for _, town := range towns {
		m.addTown(town)
	}
	for _, office := range offices {
		m.addOffice(office)
	}
	return m.records
}

func newRecord(name, city string, kind api.PlaceKind, point geocode.Point) geocode.Record {
	return geocode.Record{Place: geocode.Place{Place: api.Place{Name: name, City: city, Kind: kind, Lat: point.Lat, Lng: point.Lng}}}
}

// addRecord appends record without the aliases that have the search key of an earlier name of it.
func (m *merger) addRecord(record geocode.Record) {
	keys := []string{geocode.BuildKey(record.Name)}
	var aliases []string
	for _, alias := range record.Aliases {
		if key := geocode.BuildKey(alias); !slices.Contains(keys, key) {
			keys, aliases = append(keys, key), append(aliases, alias)
		}
	}
	record.Aliases = aliases
	for _, key := range keys {
		m.indexesByKey[key] = append(m.indexesByKey[key], len(m.records))
	}
	m.records = append(m.records, record)
}

func (m *merger) addTown(town town) {
	population := min(town.population, maxPeoplePerOffice*max(1, m.countMainOffices(town.point)))
	if duplicate := m.findDuplicate(town.name, "", town.point); duplicate != nil {
		if duplicate.Kind == api.PlaceKindCity {
			duplicate.Population = max(duplicate.Population, population)
		}
		return
	}
	if city := m.findMetroCity(town.point); city != "" {
		record := newRecord(town.name, city, api.PlaceKindLocality, town.point)
		record.Prominence = prominenceSuburb
		m.addRecord(record)
		return
	}
	record := newRecord(town.name, town.name, api.PlaceKindCity, town.point)
	record.Population, record.Prominence, record.Aliases = population, computeTownProminence(population), town.aliases
	if population >= minSubdividedPopulation {
		m.largeTowns.Add(len(m.records), town.point)
	} else if neighbors := m.officePoints.FindWithin(town.point, maxDistrictSearchMeters); len(neighbors) > 0 {
		record.City = titleCaser.String(m.offices[neighbors[0].Index].District)
	}
	m.addRecord(record)
}

func (m *merger) addOffice(office postOffice) {
	name, point := extractLocalityName(office.Name), office.getPoint()
	if name == "" {
		return
	}
	if duplicate := m.findDuplicate(name, office.PIN, point); duplicate != nil {
		if duplicate.PIN == "" {
			duplicate.PIN = office.PIN
		}
		return
	}
	record := newRecord(name, titleCaser.String(office.District), api.PlaceKindLocality, point)
	record.PIN, record.Prominence = office.PIN, computeOfficeProminence(office)
	if city := m.findMetroCity(point); city != "" {
		record.City = city
	} else if town := m.findLargeTown(point); town != nil {
		record.City, town.IsSubdivided = town.Name, true
	}
	m.addRecord(record)
}

// findDuplicate returns the record that has name and either pin or a coordinate near point, or nil.
func (m *merger) findDuplicate(name, pin string, point geocode.Point) *geocode.Record {
	for _, index := range m.indexesByKey[geocode.BuildKey(name)] {
		record := &m.records[index]
		radius := float64(duplicateRadiusMeters)
		if record.IsCurated || record.Population >= minSubdividedPopulation {
			radius = curatedDuplicateRadiusMeters
		}
		if pin != "" && pin == record.PIN || geocode.MeasureDistance(point, record.GetPoint()) <= radius {
			return record
		}
	}
	return nil
}

// findMetroCity returns the city of the curated locality that covers point, or "".
func (m *merger) findMetroCity(point geocode.Point) string {
	if neighbors := m.curatedLocalities.FindWithin(point, geocode.MetroRadiusMeters); len(neighbors) > 0 {
		return m.records[neighbors[0].Index].City
	}
	return ""
}

// findLargeTown returns the nearest large town whose built-up area covers point, or nil.
func (m *merger) findLargeTown(point geocode.Point) *geocode.Record {
	for _, neighbor := range m.largeTowns.FindWithin(point, maxCityRadiusMeters) {
		town := &m.records[neighbor.Index]
		if neighbor.DistanceMeters <= 1000*math.Sqrt(float64(town.Population)/peoplePerSquareKilometer/math.Pi) {
			return town
		}
	}
	return nil
}

// countMainOffices returns the number of head and sub offices near point.
func (m *merger) countMainOffices(point geocode.Point) int {
	count := 0
	for _, neighbor := range m.officePoints.FindWithin(point, officeRadiusMeters) {
		if !m.offices[neighbor.Index].isBranch() {
			count++
		}
	}
	return count
}

// computeTownProminence gives 30 for 10,000 people, and 25 more for each factor of ten.
func computeTownProminence(population int) int {
	prominence := 30 + 25*math.Log10(float64(max(population, 1))/10_000)
	return min(max(int(prominence), minTownProminence), maxTownProminence)
}

func computeOfficeProminence(office postOffice) int {
	switch {
	case !office.isBranch():
		return prominenceOffice
	case office.isApproximate:
		return prominenceApproximate
	default:
		return prominenceBranch
	}
}
