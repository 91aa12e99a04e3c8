package geocode

import (
	"bytes"
	"compress/gzip"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strconv"
	"strings"

	"thikana/server/api"
)

// listSeparator separates the values within one CSV field.
const listSeparator = "|"

var recordHeader = []string{"id", "name", "city", "kind", "lat", "lng", "pins", "prominence", "population", "curated", "subdivided", "retired", "aliases"}

// Record is one row of the embedded data.
type Record struct {
	Place
	PINs    []string
	Aliases []string
	// IsSubdivided is true for a city that has localities of its own.
	IsSubdivided bool
	// IsRetired is true for a place that left the sources. It keeps its id, and only GetPlace returns it.
	IsRetired bool
}

// WriteRecords writes records as gzipped CSV.
func WriteRecords(output io.Writer, records []Record) error {
	compressor, err := gzip.NewWriterLevel(output, gzip.BestCompression)
	if err != nil {
		return err
	}
	rows := [][]string{recordHeader}
	for _, record := range records {
		rows = append(rows, formatRecord(record))
	}
	return errors.Join(csv.NewWriter(compressor).WriteAll(rows), compressor.Close())
}

// ReadRecords calls visit for each record in content, which is the output of WriteRecords.
func ReadRecords(content []byte, visit func(Record)) error {
	decompressor, err := gzip.NewReader(bytes.NewReader(content))
	if err != nil {
		return err
	}
	reader := csv.NewReader(decompressor)
	reader.FieldsPerRecord = len(recordHeader)
	reader.ReuseRecord = true
	if _, err := reader.Read(); err != nil {
		return fmt.Errorf("read header: %w", err)
	}
	for {
		row, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		record, err := parseRecord(row)
		if err != nil {
			return fmt.Errorf("parse place %q: %w", row[0], err)
		}
		visit(record)
	}
}

func formatRecord(record Record) []string {
	return []string{
		record.ID, record.Name, record.City, string(record.Kind),
		formatDegrees(record.Lat), formatDegrees(record.Lng), strings.Join(record.PINs, listSeparator),
		strconv.Itoa(record.Prominence), strconv.Itoa(record.Population),
		formatFlag(record.IsCurated), formatFlag(record.IsSubdivided), formatFlag(record.IsRetired),
		strings.Join(record.Aliases, listSeparator),
	}
}

func parseRecord(row []string) (Record, error) {
	lat, latErr := strconv.ParseFloat(row[4], 64)
	lng, lngErr := strconv.ParseFloat(row[5], 64)
	prominence, prominenceErr := strconv.Atoi(row[7])
	population, populationErr := strconv.Atoi(row[8])
	return Record{
		Place: Place{
			Place:      api.Place{ID: row[0], Name: row[1], City: row[2], Kind: api.PlaceKind(row[3]), Lat: lat, Lng: lng},
			Prominence: prominence,
			Population: population,
			IsCurated:  row[9] != "",
		},
		PINs:         SplitList(row[6]),
		IsSubdivided: row[10] != "",
		IsRetired:    row[11] != "",
		Aliases:      SplitList(row[12]),
	}, errors.Join(latErr, lngErr, prominenceErr, populationErr)
}

// SplitList returns the values in a CSV field, and nil for an empty field.
func SplitList(field string) []string {
	if field == "" {
		return nil
	}
	return strings.Split(field, listSeparator)
}

// formatDegrees keeps four decimals, which is about 11 m.
func formatDegrees(degrees float64) string {
	return strconv.FormatFloat(degrees, 'f', 4, 64)
}

func formatFlag(isSet bool) string {
	if isSet {
		return "1"
	}
	return ""
}
