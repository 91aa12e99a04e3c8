package main

import (
	"cmp"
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

// districtNames replaces the directory's names for the districts around large cities.
var districtNames = map[string]string{
	"VISAKHAPATANAM":      "Visakhapatnam",
	"AHMADABAD":           "Ahmedabad",
	"BENGALURU URBAN":     "Bengaluru",
	"GAUTAM BUDDHA NAGAR": "Greater Noida",
	"MUMBAI SUBURBAN":     "Mumbai",
	"24 PARAGANAS NORTH":  "North 24 Parganas",
	"24 PARAGANAS SOUTH":  "South 24 Parganas",
}

var (
	// officeSuffixPattern matches the office type or a bracket, and everything after it.
	officeSuffixPattern = regexp.MustCompile(`(?i)(\s+(g\.?\s?p|[bshp])\.?\s?o\b|[bsh]\.o\b|\s*[(\[]).*$`)
	// institutionPattern matches offices that are named after an institution, not a locality.
	institutionPattern = regexp.MustCompile(`(?i)\b(ndc|nodal|delivery|sorting|parcel|rms|bpc|courts?|hospital|collectorate|` +
		`kutchery|kutcheri|secretariate?|assembly|offices?|bhawan|bhavan|college|university|school|polytechnic|institute|campus|` +
		`sectt|ibc|counter|c\W*p\W*m\W*g|factory|building|bus stand|jail|airport|r\.?\s?s|railway station|h\.?q)\b`)
	// sectorPattern matches a name such as "SEC-17", once its district is removed.
	sectorPattern = regexp.MustCompile(`^\W*SEC(?:TOR)?\W*(\d+[A-Z]?)\W*(?:NOIDA|GURGAON)?$`)
	titleCaser    = cases.Title(language.English)
	capitalizer   = cases.Title(language.English, cases.NoLower)
)

func (o postOffice) getPoint() geocode.Point {
	return geocode.Point{Lat: o.Lat, Lng: o.Lng}
}

func (o postOffice) hasCoordinate() bool {
	return o.Lat != 0
}

// formatDistrict returns the name that people use for the office's district.
func (o postOffice) formatDistrict() string {
	if o.State == "DELHI" {
		return "Delhi"
	}
	return cmp.Or(districtNames[o.District], titleCaser.String(strings.TrimSuffix(o.District, " DISTRICT")))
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

// extractLocalityName returns the locality that office stands for, or "" when it names none.
func extractLocalityName(office postOffice) string {
	name := officeSuffixPattern.ReplaceAllString(strings.ReplaceAll(office.Name, "_", " "), "")
	name = strings.Trim(strings.Join(strings.Fields(name), " "), " .,-")
	if len(geocode.BuildKey(name)) < 3 || institutionPattern.MatchString(name) {
		return ""
	}
	withoutDistrict := strings.ReplaceAll(strings.ToUpper(name), office.District, "")
	if match := sectorPattern.FindStringSubmatch(withoutDistrict); match != nil {
		return "Sector " + match[1]
	}
	// A short name in capitals is an abbreviation.
	if name == strings.ToUpper(name) && len(name) > 4 {
		return titleCaser.String(name)
	}
	return capitalizer.String(name)
}
