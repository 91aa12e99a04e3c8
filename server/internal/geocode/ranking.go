package geocode

import (
	"math"
	"slices"
	"strings"
)

const maxResultCount = 8

// A result's score is the score of its match, plus the place's prominence (0 to 100) times prominenceWeight,
// plus the bonuses, minus the penalties.
const (
	scoreExact  = 100.0
	scorePrefix = 75.0
	scorePIN    = 55.0

	prominenceWeight = 0.6
	bonusCurated     = 10.0
	bonusSpelling    = 12.0
	bonusNamedCity   = 10.0
	// bonusProximity applies in full at the bias point, and by half at halfProximityMeters.
	bonusProximity      = 35.0
	halfProximityMeters = 30_000

	penaltyAlias       = 3.0
	penaltyFragment    = 25.0
	penaltyTypo        = 18.0
	penaltyOmittedWord = 4.0
	penaltyAddressPart = 20.0

	// maxScoreGap drops the results that are far worse than the best one.
	maxScoreGap = 60.0
	// cityRadiusMeters is how far a result may lie from the city that the query names.
	cityRadiusMeters = 60_000
)

type scoredPlace struct {
	index int
	score float64
}

// ranking keeps the best results of one search.
type ranking struct {
	places []Place
	bias   *Point
	// city, when set, restricts further results to its surroundings and replaces bias.
	city *Place
	// best is sorted by descending score, and holds each place once.
	best []scoredPlace
}

func (r *ranking) addEntries(entries nameIndex, typed nameEntry, score float64) {
	for index := range entries {
		r.addEntry(&entries[index], typed, score)
	}
}

func (r *ranking) addEntry(entry *nameEntry, typed nameEntry, score float64) {
	if strings.HasPrefix(entry.spelling, typed.spelling) {
		score += bonusSpelling
	}
	if entry.isAlias {
		score -= penaltyAlias
	}
	if entry.isFragment {
		score -= penaltyFragment
	}
	r.add(int(entry.placeIndex), score)
}

func (r *ranking) add(index int, score float64) {
	place := &r.places[index]
	score += prominenceWeight * float64(place.Prominence)
	if place.IsCurated {
		score += bonusCurated
	}
	score += r.scoreLocation(place)
	if math.IsInf(score, -1) || len(r.best) == maxResultCount && score <= r.best[maxResultCount-1].score {
		return
	}
	if position := slices.IndexFunc(r.best, func(result scoredPlace) bool { return result.index == index }); position >= 0 {
		if score <= r.best[position].score {
			return
		}
		r.best = slices.Delete(r.best, position, position+1)
	}
	position := len(r.best)
	for position > 0 && r.best[position-1].score < score {
		position--
	}
	r.best = slices.Insert(r.best, position, scoredPlace{index: index, score: score})
	r.best = r.best[:min(len(r.best), maxResultCount)]
}

// scoreLocation returns the bonus for where place lies, or negative infinity when it is outside the named city.
func (r *ranking) scoreLocation(place *Place) float64 {
	if r.city == nil {
		if r.bias == nil {
			return 0
		}
		return scoreProximity(MeasureDistance(*r.bias, place.GetPoint()))
	}
	distance := MeasureDistance(r.city.GetPoint(), place.GetPoint())
	switch {
	case place.City == r.city.Name:
		return scoreProximity(distance) + bonusNamedCity
	case distance <= cityRadiusMeters:
		return scoreProximity(distance)
	default:
		return math.Inf(-1)
	}
}

func scoreProximity(distanceMeters float64) float64 {
	return bonusProximity * halfProximityMeters / (halfProximityMeters + distanceMeters)
}

func (r *ranking) listPlaces() []Place {
	var places []Place
	for _, result := range r.best {
		if result.score >= r.best[0].score-maxScoreGap {
			places = append(places, r.places[result.index])
		}
	}
	return places
}
