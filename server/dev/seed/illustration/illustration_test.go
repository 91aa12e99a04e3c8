package illustration

import (
	"bytes"
	"image"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEachSceneIsDrawnAndVariesWithItsSeed(t *testing.T) {
	for scene := LivingRoom; scene <= HouseFront; scene++ {
		assert.False(t, bytes.Equal(Draw(scene, 1).(*image.RGBA).Pix, Draw(scene, 2).(*image.RGBA).Pix), "scene %d", scene)
	}
}
