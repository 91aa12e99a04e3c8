package main

import "math"

// The prominence of places outside the curated table.
const (
	prominenceApproximate = 3
	prominenceBranch      = 8
	prominenceOffice      = 18
	prominenceSuburb      = 25
	minTownProminence     = 20
	maxTownProminence     = 90
)

// computeTownProminence gives 30 for 10,000 people, and 25 more for each factor of ten.
func computeTownProminence(population int) int {
	prominence := 30 + 25*math.Log10(float64(max(population, 1))/10_000)
	return min(max(int(prominence), minTownProminence), maxTownProminence)
}

func computeOfficeProminence(office postOffice) int {
	switch {
	case office.isApproximate:
		return prominenceApproximate
	case !office.isBranch():
		return prominenceOffice
	default:
		return prominenceBranch
	}
}
