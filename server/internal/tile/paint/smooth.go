package paint

import (
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

const cornerStepCount = 12

// roundCorners replaces each corner of path that touches visibleBound with a quadratic curve, which starts at
// most maxRadius from the corner. A curve depends only on the adjacent points, so adjacent tiles agree.
func roundCorners(path orb.LineString, maxRadius float64, visibleBound orb.Bound) orb.LineString {
	isClosed := path[0] == path[len(path)-1]
	lastIndex := len(path) - 1
	nearBound := visibleBound.Pad(maxRadius)
	rounded := make(orb.LineString, 0, len(path))
	for index, corner := range path {
		isEnd := index == 0 || index == lastIndex
		if isEnd && !isClosed || !nearBound.Contains(corner) {
			rounded = append(rounded, corner)
			continue
		}
		if index == lastIndex {
			return append(rounded, rounded[0])
		}
		previous, next := path[(index+lastIndex-1)%lastIndex], path[index+1]
		start := interpolate(corner, previous, min(0.5, maxRadius/planar.Distance(corner, previous)))
		end := interpolate(corner, next, min(0.5, maxRadius/planar.Distance(corner, next)))
		for step := range cornerStepCount + 1 {
			progress := float64(step) / cornerStepCount
			rounded = append(rounded, interpolate(interpolate(start, corner, progress), interpolate(corner, end, progress), progress))
		}
	}
	return rounded
}

func interpolate(from, to orb.Point, progress float64) orb.Point {
	return orb.Point{from[0] + (to[0]-from[0])*progress, from[1] + (to[1]-from[1])*progress}
}
