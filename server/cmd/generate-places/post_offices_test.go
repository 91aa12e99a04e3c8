package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestExtractLocalityNameRemovesPostalSuffixes(t *testing.T) {
	for officeName, expected := range map[string]string{
		"Kothimir B.O":               "Kothimir",
		"Garia SO South 24 Parganas": "Garia",
		"Indira Nagar S.O (Nashik)":  "Indira Nagar",
		"Annigere(Yagati) B.O":       "Annigere",
		"Bhanpur kalan B.O":          "Bhanpur Kalan",
		"LAKHANI S.O":                "Lakhani",
		"Sec-17 Chandigarh SO":       "Sector 17",
	} {
		assert.Equal(t, expected, extractLocalityName(postOffice{Name: officeName, District: "CHANDIGARH"}))
	}
}

func TestExtractLocalityNameDropsInstitutions(t *testing.T) {
	for _, officeName := range []string{"NDC ELURU", "Kannur District Hospital SO", "High Court S.O"} {
		assert.Empty(t, extractLocalityName(postOffice{Name: officeName, District: "KANNUR"}), officeName)
	}
}
