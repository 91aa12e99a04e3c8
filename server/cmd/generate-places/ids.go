package main

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"thikana/server/internal/geocode"
)

// maxMoveMeters is how far a place may move between two runs and still be the same place.
const maxMoveMeters = 15_000

var idSeparatorPattern = regexp.MustCompile(`[^a-z0-9]+`)

// assignIDs returns records with their ids, sorted by id. Listings store these ids, so a place that is in
// previousRecords keeps its id, and one that is only there stays as a retired record.
func assignIDs(records, previousRecords []geocode.Record) []geocode.Record {
	inheritIDs(records, previousRecords)
	isUsed := map[string]bool{}
	for _, record := range records {
		isUsed[record.ID] = true
	}
	for _, previous := range previousRecords {
		if !isUsed[previous.ID] {
			isUsed[previous.ID], previous.IsRetired = true, true
			records = append(records, previous)
		}
	}
	for index, record := range records {
		if record.ID != "" {
			continue
		}
		baseID := buildBaseID(record.Name, record.City)
		id := baseID
		for number := 2; isUsed[id]; number++ {
			id = fmt.Sprintf("%s-%d", baseID, number)
		}
		records[index].ID, isUsed[id] = id, true
	}
	slices.SortFunc(records, func(a, b geocode.Record) int { return strings.Compare(a.ID, b.ID) })
	return records
}

// idCandidate pairs a record with a previous record that may be the same place.
type idCandidate struct {
	index      int
	previousID string
	// nameRank is 0 when the previous name is the record's name, and higher when it is one of its aliases.
	nameRank       int
	distanceMeters float64
}

// inheritIDs gives each record the id of the nearest previous record with its name, or else with one of its aliases.
func inheritIDs(records, previousRecords []geocode.Record) {
	previousByKey := map[string][]geocode.Record{}
	for _, previous := range previousRecords {
		key := geocode.BuildKey(previous.Name)
		previousByKey[key] = append(previousByKey[key], previous)
	}
	var candidates []idCandidate
	for index, record := range records {
		for nameRank, name := range append([]string{record.Name}, record.Aliases...) {
			for _, previous := range previousByKey[geocode.BuildKey(name)] {
				distance := geocode.MeasureDistance(record.GetPoint(), previous.GetPoint())
				if distance <= maxMoveMeters || len(record.PINs) > 0 && slices.Contains(previous.PINs, record.PINs[0]) {
					candidates = append(candidates, idCandidate{index, previous.ID, nameRank, distance})
				}
			}
		}
	}
	slices.SortStableFunc(candidates, func(a, b idCandidate) int {
		return cmp.Or(cmp.Compare(a.nameRank, b.nameRank), cmp.Compare(a.distanceMeters, b.distanceMeters))
	})
	isInherited := map[string]bool{}
	for _, candidate := range candidates {
		if records[candidate.index].ID == "" && !isInherited[candidate.previousID] {
			records[candidate.index].ID, isInherited[candidate.previousID] = candidate.previousID, true
		}
	}
}

// buildBaseID returns an id such as "hsr-layout-bengaluru", or "bengaluru" for the city itself.
func buildBaseID(name, city string) string {
	if name != city {
		name += " " + city
	}
	return strings.Trim(idSeparatorPattern.ReplaceAllString(strings.ToLower(name), "-"), "-")
}
