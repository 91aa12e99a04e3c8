package main

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strconv"

	"thikana/server/api"
	"thikana/server/internal/geocode"
)

const maxPINDistanceMeters = 5_000

var curatedHeader = []string{"name", "city", "kind", "lat", "lng", "pin", "prominence", "aliases", "pin_note"}

type curatedRow struct {
	geocode.Record
	pin string
	// pinNote says why the PIN code's medoid is no check for this row.
	pinNote string
	// source is the row's file and line.
	source string
}

func readCuratedRows(directory string) ([]curatedRow, error) {
	paths, err := filepath.Glob(filepath.Join(directory, "*.csv"))
	if err != nil || len(paths) == 0 {
		return nil, fmt.Errorf("no CSV file in the curated directory %s", directory)
	}
	var rows []curatedRow
	for _, path := range paths {
		content, err := os.ReadFile(path)
		if err != nil {
			return nil, err
		}
		lines, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
		if err != nil {
			return nil, fmt.Errorf("%s: %w", path, err)
		}
		if len(lines) == 0 || !slices.Equal(lines[0], curatedHeader) {
			return nil, fmt.Errorf("%s: the header must be %v", path, curatedHeader)
		}
		for index, fields := range lines[1:] {
			row, err := parseCuratedRow(fields)
			row.source = fmt.Sprintf("%s:%d", path, index+2)
			if err != nil {
				return nil, fmt.Errorf("%s: %w", row.source, err)
			}
			rows = append(rows, row)
		}
	}
	return rows, nil
}

func parseCuratedRow(fields []string) (curatedRow, error) {
	lat, latErr := strconv.ParseFloat(fields[3], 64)
	lng, lngErr := strconv.ParseFloat(fields[4], 64)
	prominence, prominenceErr := strconv.Atoi(fields[6])
	record := newRecord(fields[0], fields[1], api.PlaceKind(fields[2]), geocode.Point{Lat: lat, Lng: lng})
	record.PINs, record.Prominence, record.Aliases = geocode.SplitList(fields[5]), prominence, geocode.SplitList(fields[7])
	record.IsCurated, record.IsSubdivided = true, record.Kind == api.PlaceKindCity
	err := errors.Join(latErr, lngErr, prominenceErr)
	if !record.Kind.Valid() {
		err = errors.Join(err, fmt.Errorf("kind %q must be city, locality or landmark", record.Kind))
	}
	return curatedRow{Record: record, pin: fields[5], pinNote: fields[8]}, err
}

// checkCuratedRows reports every row that is repeated, or that disagrees with its PIN code and has no pin_note.
func checkCuratedRows(rows []curatedRow, pinCenters map[string]geocode.Point) error {
	var errs []error
	sourcesByID := map[string]string{}
	for _, row := range rows {
		id := buildBaseID(row.Name, row.City)
		if source, isFound := sourcesByID[id]; isFound {
			errs = append(errs, fmt.Errorf("%s: %s repeats %s", row.source, row.Name, source))
		}
		sourcesByID[id] = row.source
		if row.Kind == api.PlaceKindCity || row.pinNote != "" {
			continue
		}
		center, isFound := pinCenters[row.pin]
		if !isFound {
			errs = append(errs, fmt.Errorf("%s: %s has PIN %q, which has no located post office", row.source, row.Name, row.pin))
		} else if distance := geocode.MeasureDistance(row.GetPoint(), center); distance > maxPINDistanceMeters {
			errs = append(errs, fmt.Errorf("%s: %s is %.1f km from the medoid of PIN %s (%.4f, %.4f)",
				row.source, row.Name, distance/1000, row.pin, center.Lat, center.Lng))
		}
	}
	return errors.Join(errs...)
}
