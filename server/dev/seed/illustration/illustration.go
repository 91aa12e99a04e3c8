// Package illustration draws flat pictures of homes, which stand in for photographs in the seed data.
package illustration

import (
	"image"
	"math/rand/v2"
)

// Scene is the subject of an illustration.
type Scene int

const (
	LivingRoom Scene = iota
	Bedroom
	Kitchen
	SharedRoom
	Balcony
	BuildingFront
	HouseFront
)

var drawFunctions = map[Scene]func(*canvas){
	LivingRoom:    drawLivingRoom,
	Bedroom:       drawBedroom,
	Kitchen:       drawKitchen,
	SharedRoom:    drawSharedRoom,
	Balcony:       drawBalcony,
	BuildingFront: drawBuildingFront,
	HouseFront:    drawHouseFront,
}

// Draw returns scene with the palette and layout that seed selects.
func Draw(scene Scene, seed uint64) image.Image {
	c := newCanvas(rand.New(rand.NewPCG(seed, uint64(scene))))
	drawFunctions[scene](c)
	return c.context.Image()
}
