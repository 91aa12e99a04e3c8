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
	maxPeoplePerOffice = 80_000
	officeRadiusMeters = 10_000
	// A point is urban when minUrbanOfficeCount main offices lie within urbanRadiusMeters.
	minUrbanOfficeCount = 2
	urbanRadiusMeters   = 2_500
	// Two places with one name are the same place within these distances.
	duplicateRadiusMeters        = 6_000
	curatedDuplicateRadiusMeters = 20_000
	maxDistrictSearchMeters      = 50_000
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
	attachUnusedPINs(m.records, offices)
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
	if duplicate := m.findDuplicate(town.name, "", town.point); duplicate != nil {
		if duplicate.IsCurated && duplicate.Kind == api.PlaceKindCity {
			duplicate.Population = max(duplicate.Population, town.population)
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
	record.Population = min(town.population, maxPeoplePerOffice*max(1, m.countMainOffices(town.point, officeRadiusMeters)))
	record.Prominence, record.Aliases = computeTownProminence(record.Population), town.aliases
	if record.Population >= minSubdividedPopulation {
		m.largeTowns.Add(len(m.records), town.point)
	} else if offices := m.officePoints.FindWithin(town.point, maxDistrictSearchMeters); len(offices) > 0 {
		record.City = m.offices[offices[0].Index].formatDistrict()
	}
	m.addRecord(record)
}

func (m *merger) addOffice(office postOffice) {
	name, point := extractLocalityName(office), office.getPoint()
	if name == "" {
		return
	}
	if duplicate := m.findDuplicate(name, office.PIN, point); duplicate != nil {
		isNear := geocode.MeasureDistance(point, duplicate.GetPoint()) <= duplicateRadiusMeters
		if isNear && !slices.Contains(duplicate.PINs, office.PIN) {
			duplicate.PINs = append(duplicate.PINs, office.PIN)
		}
		return
	}
	record := newRecord(name, office.formatDistrict(), api.PlaceKindLocality, point)
	record.PINs, record.Prominence = []string{office.PIN}, computeOfficeProminence(office)
	if city := m.findMetroCity(point); city != "" {
		record.City = city
	} else if town := m.findLargeTown(point); town != nil {
		// A branch office serves a village, so one amid a city's main offices carries a default coordinate.
		if office.isBranch() && m.countMainOffices(point, urbanRadiusMeters) >= minUrbanOfficeCount {
			return
		}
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
		if slices.Contains(record.PINs, pin) || geocode.MeasureDistance(point, record.GetPoint()) <= radius {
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

// countMainOffices returns the number of head and sub offices within radiusMeters of point.
func (m *merger) countMainOffices(point geocode.Point, radiusMeters float64) int {
	count := 0
	for _, office := range m.officePoints.FindWithin(point, radiusMeters) {
		if !m.offices[office.Index].isBranch() {
			count++
		}
	}
	return count
}
