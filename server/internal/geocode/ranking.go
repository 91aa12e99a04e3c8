package geocode

import (
	"math"
	"slices"
	"sort"
	"strings"
)

const maxResultCount = 8

// A result's score is the score of its match, plus the place's prominence (0 to 100) times prominenceWeight,
// plus the bonuses, minus the penalties.
const (
	scoreExact  = 100.0
	scorePrefix = 75.0

	prominenceWeight = 0.6
	bonusCurated     = 10.0
	bonusSpelling    = 12.0
	bonusNamedCity   = 25.0
	// bonusProximity applies in full at the bias point, and by half at halfProximityMeters.
	bonusProximity      = 35.0
	halfProximityMeters = 30_000

	penaltyAlias       = 3.0
	penaltyFragment    = 25.0
	penaltyTypo        = 18.0
	penaltyOmittedWord = 4.0
	penaltyAddressPart = 20.0
	penaltyLaterWord   = 6.0

	// maxScoreGap drops the results that are far worse than the best one.
	maxScoreGap = 60.0
	// nearbyCityRadiusMeters is the reach of a city, its suburbs included.
	nearbyCityRadiusMeters = 60_000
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
	// matchCount counts the matches inside city, including those that rank too low for best.
	matchCount    int
	typoScanCount int
}

// addEntry adds the place of entry, and reports false when it is outside the named city.
func (r *ranking) addEntry(entry *nameEntry, typed searchName, score float64) bool {
	if r.city != nil && !r.isInNamedCity(&r.places[entry.placeIndex]) {
		return false
	}
	r.matchCount++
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
	return true
}

func (r *ranking) add(index int, score float64) {
	place := &r.places[index]
	score += prominenceWeight * float64(place.Prominence)
	if place.IsCurated {
		score += bonusCurated
	}
	score += r.scoreLocation(place)
	if len(r.best) == maxResultCount && score <= r.best[maxResultCount-1].score {
		return
	}
	if position := slices.IndexFunc(r.best, func(result scoredPlace) bool { return result.index == index }); position >= 0 {
		if score <= r.best[position].score {
			return
		}
		r.best = slices.Delete(r.best, position, position+1)
	}
	position := sort.Search(len(r.best), func(position int) bool { return r.best[position].score < score })
	r.best = slices.Insert(r.best, position, scoredPlace{index: index, score: score})
	r.best = r.best[:min(len(r.best), maxResultCount)]
}

func (r *ranking) scoreLocation(place *Place) float64 {
	score := bonusProximity * halfProximityMeters / (halfProximityMeters + r.measureDistance(place))
	if r.city != nil && place.City == r.city.Name {
		score += bonusNamedCity
	}
	return score
}

func (r *ranking) isInNamedCity(place *Place) bool {
	return place.City == r.city.Name || r.isNearby(place)
}

func (r *ranking) isNearby(place *Place) bool {
	return r.measureDistance(place) <= nearbyCityRadiusMeters
}

// measureDistance returns the metres from the named city, or else from the bias. With neither it is infinite.
func (r *ranking) measureDistance(place *Place) float64 {
	switch {
	case r.city != nil:
		return MeasureDistance(r.city.GetPoint(), place.GetPoint())
	case r.bias != nil:
		return MeasureDistance(*r.bias, place.GetPoint())
	default:
		return math.Inf(1)
	}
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
