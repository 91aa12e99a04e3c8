package main

import (
	"compress/gzip"
	"encoding/json"
	"fmt"
	"os"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"thikana/server/internal/geocode"
)

// postOffice is a row of India Post's directory.
type postOffice struct {
	Name     string  `json:"o"`
	PIN      string  `json:"p"`
	Type     string  `json:"t"`
	District string  `json:"i"`
	State    string  `json:"s"`
	Lat      float64 `json:"a"`
	Lng      float64 `json:"n"`
	// isApproximate is true when the coordinate is that of the PIN code, not of the office.
	isApproximate bool
}

const unknownDistrict = "NA"

var (
	// officeSuffixPattern matches the office type or a bracket, and everything after it.
	officeSuffixPattern = regexp.MustCompile(`(?i)(\s+(g\.?\s?p|[bshp])\.?\s?o\b|[bsh]\.o\b|\s*[(\[]).*$`)
	// institutionPattern matches offices that are named after an institution, not a locality.
	institutionPattern = regexp.MustCompile(`(?i)\b(ndc|nodal|delivery|sorting|parcel|rms|bpc|courts?|hospital|collectorate|` +
		`kutchery|kutcheri|secretariat|offices?|bhawan|bhavan|college|university|school|polytechnic|institute|campus|` +
		`factory|building|bus stand|jail|airport|r\.?\s?s|railway station|h\.?q)\b`)
	titleCaser = cases.Title(language.English)
)

func (o postOffice) getPoint() geocode.Point {
	return geocode.Point{Lat: o.Lat, Lng: o.Lng}
}

// isBranch is true for a branch office, which serves a village.
func (o postOffice) isBranch() bool {
	return o.Type == "BO"
}

func readPostOffices(path string) ([]postOffice, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	decompressor, err := gzip.NewReader(file)
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	var offices []postOffice
	if err := json.NewDecoder(decompressor).Decode(&offices); err != nil {
		return nil, fmt.Errorf("read %s: %w", path, err)
	}
	fillDistricts(offices)
	return slices.DeleteFunc(offices, func(office postOffice) bool { return office.District == unknownDistrict }), nil
}

// fillDistricts gives an office with no district that of another office with its PIN code.
func fillDistricts(offices []postOffice) {
	officesByPIN := map[string]postOffice{}
	for _, office := range offices {
		if office.District != unknownDistrict {
			officesByPIN[office.PIN] = office
		}
	}
	for index, office := range offices {
		if other, isFound := officesByPIN[office.PIN]; isFound && office.District == unknownDistrict {
			offices[index].District, offices[index].State = other.District, other.State
		}
	}
}

// extractLocalityName returns the locality that officeName stands for, or "" when it names none.
func extractLocalityName(officeName string) string {
	name := officeSuffixPattern.ReplaceAllString(strings.ReplaceAll(officeName, "_", " "), "")
	name = strings.Trim(strings.Join(strings.Fields(name), " "), " .,-")
	if len(geocode.BuildKey(name)) < 3 || institutionPattern.MatchString(name) {
		return ""
	}
	if name == strings.ToUpper(name) && len(name) > 4 || name == strings.ToLower(name) {
		return titleCaser.String(name)
	}
	return name
}
