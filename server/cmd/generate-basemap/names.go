package main

import (
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
	"github.com/paulmach/orb/planar"

	"thikana/server/internal/tile/feature"
)

// States are named from these zooms by area in square degrees. Smaller ones than the last go unnamed.
const (
	largeStateArea    = 3.0
	largeStateMinZoom = 5
	smallStateArea    = 0.3
	smallStateMinZoom = 6
)

type regionName struct {
	class    feature.Class
	name     string
	minZoom  float64
	position orb.Point
}

// regionNames has the seas, the neighbouring countries, and the territories that Natural Earth positions badly.
var regionNames = []regionName{
	{feature.SeaName, "Arabian Sea", 4, orb.Point{69.2, 15.8}},
	{feature.SeaName, "Bay of Bengal", 4, orb.Point{89, 16.5}},
	{feature.SeaName, "Indian Ocean", 2, orb.Point{80, -2}},
	{feature.SeaName, "Andaman Sea", 5, orb.Point{95.8, 10.5}},
	{feature.SeaName, "Laccadive Sea", 5, orb.Point{75.6, 7}},
	{feature.CountryName, "Afghanistan", 5, orb.Point{65.5, 33.8}},
	{feature.CountryName, "Bangladesh", 5, orb.Point{90.1, 24}},
	{feature.CountryName, "Bhutan", 5, orb.Point{90.4, 27.4}},
	{feature.CountryName, "China", 3, orb.Point{93, 35}},
	{feature.CountryName, "Iran", 3, orb.Point{54.5, 32.5}},
	{feature.CountryName, "Kazakhstan", 3, orb.Point{67, 48.5}},
	{feature.CountryName, "Mongolia", 3, orb.Point{102, 46.5}},
	{feature.CountryName, "Oman", 4, orb.Point{56.5, 21}},
	{feature.CountryName, "Russia", 3, orb.Point{88, 59}},
	{feature.CountryName, "Thailand", 5, orb.Point{101.5, 15.8}},
	{feature.CountryName, "Maldives", 5, orb.Point{73.4, 3.5}},
	{feature.CountryName, "Myanmar", 4, orb.Point{96.6, 21}},
	{feature.CountryName, "Nepal", 4, orb.Point{83.8, 28.3}},
	{feature.CountryName, "Pakistan", 4, orb.Point{68.6, 29.6}},
	{feature.CountryName, "Sri Lanka", 4, orb.Point{80.7, 7.6}},
	{feature.StateName, "Andaman and Nicobar", 5, orb.Point{92.8, 9.9}},
	{feature.StateName, "Jammu and Kashmir", 5, orb.Point{74.9, 33.5}},
	{feature.StateName, "Lakshadweep", 5, orb.Point{72.6, 10.4}},
}

func addNames(layers layerSet) {
	for _, region := range regionNames {
		layers.add(region.class, region.name, region.minZoom, region.position)
	}
}

func addStateNames(layers layerSet, states []*geojson.Feature) {
	for _, state := range states {
		name := state.Properties.MustString("name")
		position := orb.Point{state.Properties.MustFloat64("longitude"), state.Properties.MustFloat64("latitude")}
		if slices.ContainsFunc(regionNames, func(region regionName) bool { return region.name == name }) {
			continue
		}
		switch area := planar.Area(state.Geometry); {
		case area >= largeStateArea:
			layers.add(feature.StateName, name, largeStateMinZoom, position)
		case area >= smallStateArea:
			layers.add(feature.StateName, name, smallStateMinZoom, position)
		}
	}
}
