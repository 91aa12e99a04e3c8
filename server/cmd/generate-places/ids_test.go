package main

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"thikana/server/api"
	"thikana/server/internal/geocode"
)

func newLocality(name, city string, lat float64, aliases ...string) geocode.Record {
	record := newRecord(name, city, api.PlaceKindLocality, geocode.Point{Lat: lat, Lng: 77})
	record.Aliases = aliases
	return record
}

func mapLatitudesByID(records []geocode.Record) map[string]float64 {
	latitudes := map[string]float64{}
	for _, record := range records {
		latitudes[record.ID] = record.Lat
	}
	return latitudes
}

func TestNamesakesGetNumberedIDs(t *testing.T) {
	actual := assignIDs([]geocode.Record{newLocality("Rampur", "Gaya", 24), newLocality("Rampur", "Gaya", 25)}, nil)

	assert.Equal(t, map[string]float64{"rampur-gaya": 24, "rampur-gaya-2": 25}, mapLatitudesByID(actual))
}

func TestNewNamesakeDoesNotTakeAnExistingID(t *testing.T) {
	previous := assignIDs([]geocode.Record{newLocality("Rampur", "Gaya", 25)}, nil)

	actual := assignIDs([]geocode.Record{newLocality("Rampur", "Gaya", 25.1), newLocality("Rampur", "Gaya", 25)}, previous)

	assert.Equal(t, map[string]float64{"rampur-gaya": 25, "rampur-gaya-2": 25.1}, mapLatitudesByID(actual))
}

func TestPlaceKeepsItsIDWhenItsCityAndCoordinateChange(t *testing.T) {
	previous := assignIDs([]geocode.Record{newLocality("Ponmar", "Chengalpattu", 12.85)}, nil)

	actual := assignIDs([]geocode.Record{newLocality("Ponmar", "Chennai", 12.86)}, previous)

	assert.Equal(t, map[string]float64{"ponmar-chengalpattu": 12.86}, mapLatitudesByID(actual))
}

func TestRenamedPlaceKeepsItsIDThroughAnAlias(t *testing.T) {
	previous := assignIDs([]geocode.Record{newLocality("Ulsoor", "Bengaluru", 12.98)}, nil)

	actual := assignIDs([]geocode.Record{newLocality("Halasuru", "Bengaluru", 12.98, "Ulsoor")}, previous)

	assert.Equal(t, map[string]float64{"ulsoor-bengaluru": 12.98}, mapLatitudesByID(actual))
	assert.Equal(t, "Halasuru", actual[0].Name)
}

func TestRemovedPlaceIsRetiredAndItsIDIsNotReused(t *testing.T) {
	previous := assignIDs([]geocode.Record{newLocality("Rampur", "Gaya", 24)}, nil)

	actual := assignIDs([]geocode.Record{newLocality("Rampur", "Gaya", 25)}, previous)

	assert.Equal(t, map[string]float64{"rampur-gaya": 24, "rampur-gaya-2": 25}, mapLatitudesByID(actual))
	assert.True(t, actual[0].IsRetired)
}
