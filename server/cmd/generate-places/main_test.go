package main

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thikana/server/internal/geocode"
)

const kothrudRow = "Kothrud,Pune,locality,18.5060,73.8100,411038,86,,"

func newOffice(name, pin string, lat, lng float64) postOffice {
	return postOffice{Name: name + " S.O", PIN: pin, Type: "PO", District: "PUNE", State: "MAHARASHTRA", Lat: lat, Lng: lng}
}

// writeInputs writes a generator's inputs with the town of Pune, the office of Kothrud, and extraOffices.
func writeInputs(t *testing.T, extraOffices ...postOffice) filePaths {
	directory := t.TempDir()
	writeFile := func(name, content string) string {
		path := filepath.Join(directory, name)
		require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
		return path
	}
	var offices bytes.Buffer
	compressor := gzip.NewWriter(&offices)
	require.NoError(t, json.NewEncoder(compressor).Encode(append([]postOffice{newOffice("Kothrud", "411038", 18.50, 73.81)}, extraOffices...)))
	require.NoError(t, compressor.Close())
	return filePaths{
		postOffices:      writeFile("pincodes.json.gz", offices.String()),
		towns:            writeFile("cities.json", `[{"name":"Pūne","lat":"18.52","lng":"73.86","country":"IN","admin1":"16"}]`),
		states:           writeFile("admin1.json", `[{"code":"IN.16","name":"Maharashtra"}]`),
		populations:      writeFile("cities500.txt", "1\tPune\tPune\tPNQ,Poona\t18.52\t73.86\tP\tPPL\tIN\t\t16\t\t\t\t3124458\t\n"),
		curatedDirectory: directory,
		output:           filepath.Join(directory, "places.csv.gz"),
	}
}

func runGenerator(t *testing.T, paths filePaths, curatedLines ...string) error {
	content := strings.Join(append([]string{strings.Join(curatedHeader, ",")}, curatedLines...), "\n")
	require.NoError(t, os.WriteFile(filepath.Join(paths.curatedDirectory, "pune.csv"), []byte(content), 0o600))
	return generatePlaces(paths)
}

// generateRecords runs the generator, and returns its output by id.
func generateRecords(t *testing.T, paths filePaths, curatedLines ...string) map[string]geocode.Record {
	require.NoError(t, runGenerator(t, paths, curatedLines...))
	records, err := readPreviousRecords(paths.output)
	require.NoError(t, err)
	recordsByID := map[string]geocode.Record{}
	for _, record := range records {
		recordsByID[record.ID] = record
	}
	return recordsByID
}

func TestCuratedRowReplacesThePostOfficeOfItsName(t *testing.T) {
	records := generateRecords(t, writeInputs(t), kothrudRow)

	assert.True(t, records["kothrud-pune"].IsCurated)
	assert.NotContains(t, records, "kothrud-pune-2")
}

func TestTownGetsItsEnglishAlternateNames(t *testing.T) {
	records := generateRecords(t, writeInputs(t), kothrudRow)

	assert.Equal(t, []string{"Poona"}, records["pune"].Aliases)
}

func TestBranchOfficeAmidACitysMainOfficesIsDropped(t *testing.T) {
	village := newOffice("Village", "411001", 18.525, 73.88)
	village.Type = "BO"
	paths := writeInputs(t, newOffice("Camp", "411001", 18.52, 73.88), newOffice("Bund Garden", "411001", 18.54, 73.88), village)

	records := generateRecords(t, paths, kothrudRow)

	assert.Contains(t, records, "camp-pune")
	assert.NotContains(t, records, "village-pune")
}

func TestSwappedCoordinateIsRepaired(t *testing.T) {
	records := generateRecords(t, writeInputs(t, newOffice("Saswad", "412301", 74.03, 18.34)), kothrudRow)

	assert.Equal(t, 18.34, records["saswad-pune"].Lat)
}

func TestMisplacedOfficeMovesToItsPINCode(t *testing.T) {
	paths := writeInputs(t, newOffice("Saswad", "412301", 18.34, 74.03),
		newOffice("Missing", "412301", 0, 0), newOffice("Offshore", "412301", 18.34, 72.5), newOffice("Interstate", "412301", 12.97, 77.59))

	records := generateRecords(t, paths, kothrudRow)

	for _, id := range []string{"missing-pune", "offshore-pune", "interstate-pune"} {
		assert.Equal(t, geocode.Point{Lat: 18.34, Lng: 74.03}, new(records[id]).GetPoint(), id)
	}
}

func TestCuratedRowFarFromItsPINCodeFails(t *testing.T) {
	paths := writeInputs(t)

	err := runGenerator(t, paths, "Wagholi,Pune,locality,18.5800,73.9800,411038,74,,")

	assert.ErrorContains(t, err, "pune.csv:2: Wagholi is 20.0 km from the medoid of PIN 411038")
	assert.NoFileExists(t, paths.output)
}

func TestCuratedRowWithAPINNoteOverrulesThePostOffices(t *testing.T) {
	paths := writeInputs(t, newOffice("Bakori", "412207", 18.54, 74.13))

	records := generateRecords(t, paths, "Wagholi,Pune,locality,18.5800,73.9800,412207,74,,The offices are misplaced")

	assert.Equal(t, 73.98, records["bakori-pune"].Lng)
}

func TestRepeatedCuratedRowFails(t *testing.T) {
	assert.ErrorContains(t, runGenerator(t, writeInputs(t), kothrudRow, kothrudRow), "pune.csv:3: Kothrud repeats")
}

func TestRegeneratingKeepsTheIDOfARemovedRow(t *testing.T) {
	paths := writeInputs(t)
	generateRecords(t, paths, kothrudRow, "Karve Nagar,Pune,locality,18.4900,73.8200,411038,66,,")

	records := generateRecords(t, paths, kothrudRow)

	assert.True(t, records["karve-nagar-pune"].IsRetired)
}

func TestEmbeddedDataMatchesTheCuratedTable(t *testing.T) {
	rows, err := readCuratedRows("curated")
	require.NoError(t, err)
	gazetteer, err := geocode.Load()
	require.NoError(t, err)

	embedded := map[geocode.Place]bool{}
	for _, place := range gazetteer.ListPlaces() {
		if place.IsCurated {
			place.ID, place.Population = "", 0
			embedded[place] = true
		}
	}

	assert.Equal(t, len(rows), len(embedded))
	for _, row := range rows {
		assert.True(t, embedded[row.Place], "%s: %s is not embedded; run generate-places", row.source, row.Name)
	}
}
