// Command generate-basemap writes the bundled base map. docs/tiles.md says where its inputs come from.
package main

import (
	"errors"
	"flag"
	"fmt"
	"log"
	"os"
	"path/filepath"

	"github.com/paulmach/orb/geojson"
)

// sources are the generator's inputs, in degrees.
type sources struct {
	land, states, lakes, rivers, urbanAreas, roads, railways []*geojson.Feature
	// officialStates has Jammu and Kashmir and Ladakh as India publishes them.
	officialStates []*geojson.Feature
}

func main() {
	naturalEarthDirectory := flag.String("natural-earth", "", "directory of Natural Earth 10m layers as GeoJSON")
	officialStatesPath := flag.String("official-states", "", "path of Apache Superset's india.geojson")
	outputPath := flag.String("output", "internal/tile/basemap/basemap.mvt.gz", "path of the file to write")
	flag.Parse()
	if err := generateBaseMap(*naturalEarthDirectory, *officialStatesPath, *outputPath); err != nil {
		log.Fatal(err)
	}
}

func generateBaseMap(naturalEarthDirectory, officialStatesPath, outputPath string) error {
	if naturalEarthDirectory == "" || officialStatesPath == "" {
		return errors.New("-natural-earth and -official-states are required")
	}
	inputs, err := readSources(naturalEarthDirectory, officialStatesPath)
	if err != nil {
		return err
	}
	layers := layerSet{}
	addWorldLand(layers, inputs.land)
	if err := addIndia(layers, inputs); err != nil {
		return err
	}
	addRegionalDetail(layers, inputs)
	addNames(layers)

	data, err := layers.encode()
	if err != nil {
		return err
	}
	return os.WriteFile(outputPath, data, 0o644)
}

func readSources(naturalEarthDirectory, officialStatesPath string) (sources, error) {
	buildPath := func(layer string) string { return filepath.Join(naturalEarthDirectory, "ne_10m_"+layer+".json") }
	var inputs sources
	for path, destination := range map[string]*[]*geojson.Feature{
		buildPath("land"): &inputs.land,
		buildPath("admin_1_states_provinces_lakes"): &inputs.states,
		buildPath("lakes"):                          &inputs.lakes,
		buildPath("rivers_lake_centerlines"):        &inputs.rivers,
		buildPath("urban_areas"):                    &inputs.urbanAreas,
		buildPath("roads"):                          &inputs.roads,
		buildPath("railroads"):                      &inputs.railways,
		officialStatesPath:                          &inputs.officialStates,
	} {
		data, err := os.ReadFile(path)
		if err != nil {
			return sources{}, err
		}
		collection, err := geojson.UnmarshalFeatureCollection(data)
		if err != nil {
			return sources{}, fmt.Errorf("parse %s: %w", path, err)
		}
		*destination = collection.Features
	}
	return inputs, nil
}
