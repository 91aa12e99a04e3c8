package illustration

// drawWindow has its origin at the middle of its top edge.
func drawWindow(c *canvas) {
	const width, height = 156, 158
	c.fillRounded(white, -width/2-7, 0, width+14, height+14, 4)
	c.fillRectangle(c.sky, -width/2, 7, width, height)
	c.drawAt(c.chooseNumber(-35, 35), 48, 0.6, drawCloud)
	if c.chooseBool() {
		drawSkyline(c, -width/2, width/2, height+7, 85)
	}
	c.fillDome(lightLeaf, -38, height+7, 36, 34)
	c.fillDome(lightLeaf.darken(0.12), 36, height+7, 40, 44)
	c.fillRectangle(white, -2.5, 7, 5, height)
	if c.chooseBool() {
		c.fillRectangle(white, -width/2, 58, width, 4)
	}
	c.fillRounded(white, -width/2-14, height+7, width+28, 8, 3)

	curtain := chooseItem(c, c.accent, c.accent, c.primary.lighten(0.4))
	c.fillRounded(c.wood, -width/2-36, -11, width+72, 4, 2)
	for _, x := range []float64{-width/2 - 28, width/2 - 6} {
		c.fillRounded(curtain, x, -14, 34, height+52, 5)
		c.fillRectangle(curtain.darken(0.1), x+10, -14, 3, height+52)
		c.fillRectangle(curtain.darken(0.1), x+22, -14, 3, height+52)
	}
}

// drawPictures has its origin at the centre of the group.
func drawPictures(c *canvas) {
	frame := chooseItem(c, white, c.wood, charcoal)
	motifs := []func(*canvas){drawSunMotif, drawMountainMotif, drawLeafMotif, drawArchMotif}
	pictureCount := chooseItem(c, 2, 3)
	for index, motifIndex := range c.random.Perm(len(motifs))[:pictureCount] {
		x := (float64(index) - float64(pictureCount-1)/2) * 72
		c.drawAt(x, float64(index%2)*12-6, 1, func(c *canvas) {
			c.fillRounded(shadow, -28, -35, 60, 76, 3)
			c.fillRounded(frame, -30, -38, 60, 76, 3)
			c.fillRectangle(white, -27, -35, 54, 70)
			motifs[motifIndex](c)
		})
	}
}

func drawSunMotif(c *canvas) {
	c.fillCircle(c.accent, 0, -6, 16)
	c.fillRounded(c.primary, -18, 16, 36, 4, 2)
}

func drawMountainMotif(c *canvas) {
	c.fillCircle(c.accent, 12, -18, 6)
	c.fillTrapezoid(c.primary.lighten(0.35), 9, -2, 0, 26, 24)
	c.fillTrapezoid(c.primary, -6, -12, 0, 32, 34)
}

func drawLeafMotif(c *canvas) {
	c.fillLeaf(lightLeaf, 0, 24, 36, 11, -32)
	c.fillLeaf(lightLeaf, 0, 24, 36, 11, 32)
	c.fillLeaf(darkLeaf, 0, 24, 50, 13, 0)
}

func drawArchMotif(c *canvas) {
	c.fillDome(c.primary, 0, 18, 20, 38)
	c.fillDome(c.accent, 0, 18, 13, 27)
	c.fillDome(white, 0, 18, 6, 15)
}

// drawWallShelf has its origin above the middle of the board.
func drawWallShelf(c *canvas) {
	c.fillRounded(c.wood, -80, 22, 160, 6, 2)
	drawBooks(c, -70, 22)
	c.fillCircle(charcoal, 10, 8, 14)
	c.fillCircle(white, 10, 8, 11.5)
	c.strokeLine(charcoal, 1.2, 10, 8, 10, 0)
	c.strokeLine(charcoal, 1.2, 10, 8, 16, 10)
	c.drawAt(54, 22, 0.42, drawPlant)
}

func drawBooks(c *canvas, left, bottom float64) {
	for index := range 4 + c.random.IntN(3) {
		height := c.chooseNumber(24, 36)
		cover := chooseItem(c, c.primary, c.accent, cream, c.primary.lighten(0.45))
		c.fillRounded(cover, left+float64(index)*9.5, bottom-height, 8.5, height, 1)
	}
}

// drawPendantLamp has its origin on the ceiling.
func drawPendantLamp(c *canvas) {
	c.fillRectangle(charcoal, -0.75, 0, 1.5, 72)
	c.fillCircle(lampLight, 0, 94, 8)
	c.fillDome(c.accent, 0, 94, 27, 25)
}
