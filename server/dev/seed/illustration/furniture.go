package illustration

// Each piece of furniture has its origin on the floor, below its centre.

func drawSofa(c *canvas) {
	drawSeat(c, c.primary, chooseItem(c, 2, 3), 210)
	c.fillRounded(c.accent, -90, -92, 42, 40, 10)
	c.fillRounded(cream, 48, -92, 42, 40, 10)
}

func drawArmchair(c *canvas) {
	drawSeat(c, c.accent, 1, 62)
	c.fillRounded(cream, -18, -84, 36, 32, 9)
}

func drawSeat(c *canvas, fabric rgb, cushionCount int, width float64) {
	left, radius := -width/2, chooseItem(c, 8.0, 16)
	c.fillEllipse(shadow, 0, 0, width/2+26, 7)
	c.fillTrapezoid(c.wood, left, -16, 9, 5, 16)
	c.fillTrapezoid(c.wood, -left, -16, 9, 5, 16)
	cushionWidth := width / float64(cushionCount)
	c.fillRounded(fabric.darken(0.2), left-10, -70, width+20, 56, 8)
	for index := range cushionCount {
		x := left + float64(index)*cushionWidth
		c.fillRounded(fabric, x+0.5, -114, cushionWidth-1, 70, radius)
		c.fillRounded(fabric.lighten(0.14), x+0.5, -55, cushionWidth-1, 24, 7)
	}
	c.fillRounded(fabric.darken(0.12), left-22, -76, 24, 62, 11)
	c.fillRounded(fabric.darken(0.12), -left-2, -76, 24, 62, 11)
}

func drawCoffeeTable(c *canvas) {
	c.fillEllipse(shadow, 0, 0, 56, 6)
	c.strokeLine(c.wood.darken(0.25), 5, -36, -28, -44, -1)
	c.strokeLine(c.wood.darken(0.25), 5, 36, -28, 44, -1)
	c.fillEllipse(c.wood.darken(0.25), 0, -28, 62, 11)
	c.fillEllipse(c.wood, 0, -32, 62, 11)
	c.fillRounded(c.accent, -32, -39, 34, 6, 2)
	c.fillRounded(cream, -28, -44, 28, 5, 2)
	c.fillTrapezoid(white, 26, -46, 14, 10, 14)
}

func drawBed(c *canvas, pillowCount int, blanket rgb) {
	width := 50 + 75*float64(pillowCount)
	c.fillEllipse(shadow, 0, 0, width/2+40, 8)
	c.fillRounded(chooseItem(c, c.wood, blanket.darken(0.3)), -width/2-6, -178, width+12, 110, chooseItem(c, 8.0, 28))
	c.fillTrapezoid(white, 0, -112, width, width+44, 62)
	for index := range pillowCount {
		x := (float64(index) - float64(pillowCount-1)/2) * 92
		c.fillRounded(cream, x-41, -140, 82, 38, 13)
		c.fillRounded(c.accent.lighten(0.2), x-21, -126, 42, 28, 9)
	}
	c.fillTrapezoid(c.wood.darken(0.2), -width/2-8, -14, 11, 7, 14)
	c.fillTrapezoid(c.wood.darken(0.2), width/2+8, -14, 11, 7, 14)
	c.fillRounded(c.wood, -width/2-23, -30, width+46, 19, 4)
	c.fillTrapezoid(blanket.lighten(0.12), 0, -90, width+20, width+52, 40)
	c.fillTrapezoid(blanket.lighten(0.5), 0, -92, width+18, width+27, 11)
	c.fillRectangle(blanket, -width/2-26, -51, width+52, 12)
	c.fillRounded(blanket, -width/2-26, -51, width+52, 30, 8)
}

func drawBedsideTable(c *canvas) {
	c.fillRectangle(c.wood.darken(0.2), -21, -12, 5, 12)
	c.fillRectangle(c.wood.darken(0.2), 16, -12, 5, 12)
	c.fillRounded(c.wood, -26, -54, 52, 44, 4)
	c.fillRounded(c.wood.lighten(0.18), -21, -48, 42, 16, 2)
	c.fillCircle(cream, 0, -40, 2.2)
	c.fillRectangle(charcoal, -1.5, -86, 3, 20)
	c.fillEllipse(c.accent, 0, -65, 9, 11)
	c.fillTrapezoid(lampLight, 0, -110, 22, 38, 27)
}

func drawWardrobe(c *canvas) {
	door := chooseItem(c, c.wood.lighten(0.22), cream)
	c.fillEllipse(shadow, 0, 0, 74, 6)
	c.fillRounded(c.wood, -64, -222, 128, 222, 5)
	c.fillRounded(door, -58, -216, 56, 172, 3)
	c.fillRounded(door, 2, -216, 56, 172, 3)
	c.fillRounded(glass.lighten(0.45), 18, -202, 30, 120, 15)
	c.fillRounded(door, -58, -40, 116, 30, 3)
	c.fillRounded(charcoal, -11, -140, 3, 26, 1.5)
	c.fillRounded(charcoal, 8, -140, 3, 26, 1.5)
	c.fillRounded(charcoal, -14, -27, 28, 3, 1.5)
}

func drawBookcase(c *canvas) {
	c.fillRounded(c.wood, -48, -200, 96, 200, 4)
	for shelfY := -152.0; shelfY < 0; shelfY += 47 {
		c.fillRectangle(c.wood.darken(0.35), -42, shelfY-41, 84, 41)
		drawBooks(c, c.chooseNumber(-41, -20), shelfY)
	}
	c.drawAt(18, -200, 0.34, drawPlant)
}

func drawDesk(c *canvas) {
	c.fillRectangle(c.wood.darken(0.2), -58, -66, 6, 66)
	c.fillRectangle(c.wood.darken(0.2), 52, -66, 6, 66)
	c.fillRounded(c.wood, -64, -72, 128, 9, 3)
	c.fillRounded(charcoal, -40, -104, 46, 31, 3)
	c.fillRectangle(glass, -37, -101, 40, 24)
	c.drawAt(38, -72, 0.3, drawPlant)
	c.strokeLine(charcoal, 3, -12, -22, -19, 16)
	c.strokeLine(charcoal, 3, 20, -22, 27, 16)
	c.fillRounded(c.accent.darken(0.15), -21, -28, 50, 9, 4)
	c.fillRounded(c.accent, -18, -64, 44, 39, 11)
}

func drawFloorLamp(c *canvas) {
	c.fillEllipse(charcoal, 0, -2, 20, 4)
	c.fillRectangle(charcoal, -1.5, -150, 3, 148)
	c.fillTrapezoid(lampLight, 0, -186, 34, 58, 42)
}

func drawPlant(c *canvas) {
	c.fillEllipse(shadow, 0, 0, 24, 4)
	leafWidth := c.chooseNumber(14, 28)
	for index, degrees := range []float64{-52, 50, -30, 28, -11, 9} {
		length := 58 + 7*float64(index) + c.chooseNumber(0, 12)
		c.fillLeaf([]rgb{leaf, darkLeaf, darkLeaf, leaf}[index%4], 0, -34, length, leafWidth, degrees)
	}
	pot := chooseItem(c, terracotta, white, c.accent)
	c.fillTrapezoid(pot, 0, -38, 42, 30, 38)
	c.fillRounded(pot.darken(0.1), -24, -43, 48, 9, 3)
}
