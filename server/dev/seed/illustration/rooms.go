package illustration

// floorY is where the back wall meets the floor.
const floorY = 285

func drawLivingRoom(c *canvas) {
	drawWallAndFloor(c)
	if c.chooseBool() {
		c.drawAt(425, 62, 1, drawWindow)
		c.drawAt(205, 120, 1, chooseItem(c, drawPictures, drawPictures, drawWallShelf))
		drawRug(c, 250, 345, 190)
		c.drawAt(205, 312, 1, drawSofa)
		c.drawAt(c.chooseNumber(250, 300), 356, 1, drawCoffeeTable)
		c.drawAt(455, 330, 1.1, chooseItem(c, drawPlant, drawArmchair))
		c.drawAt(48, 305, 1, chooseItem(c, drawFloorLamp, drawPlant))
		return
	}
	if c.chooseBool() {
		c.drawAt(290, 58, 0.9, drawWindow)
	} else {
		c.drawAt(290, 122, 1.1, drawPictures)
		c.drawAt(130, 0, 1, drawPendantLamp)
	}
	c.drawAt(500, 296, 1, chooseItem(c, drawBookcase, drawFloorLamp))
	drawRug(c, 290, 348, 200)
	c.drawAt(290, 316, 1.05, drawSofa)
	c.drawAt(290, 362, 1, drawCoffeeTable)
	c.drawAt(95, 318, 1.15, drawPlant)
}

func drawBedroom(c *canvas) {
	drawWallAndFloor(c)
	bedX := c.chooseNumber(225, 250)
	c.drawAt(bedX, 108, 0.9, chooseItem(c, drawPictures, drawWallShelf))
	if c.chooseBool() {
		c.drawAt(495, 298, 1, drawWardrobe)
	} else {
		c.drawAt(485, 70, 0.85, drawWindow)
		c.drawAt(525, 325, 1, drawPlant)
	}
	drawRug(c, bedX, 350, 205)
	c.drawAt(bedX-148, 300, 1, drawBedsideTable)
	c.drawAt(bedX+148, 300, 1, drawBedsideTable)
	c.drawAt(bedX, 350, 1, func(c *canvas) { drawBed(c, 2, c.primary) })
}

func drawSharedRoom(c *canvas) {
	drawWallAndFloor(c)
	c.drawAt(300, 62, 0.8, drawWindow)
	c.drawAt(120, 125, 0.8, drawWallShelf)
	drawRug(c, 300, 355, 105)
	c.drawAt(300, 300, 1, drawDesk)
	c.drawAt(135, 350, 0.95, func(c *canvas) { drawBed(c, 1, c.primary) })
	if c.chooseBool() {
		c.drawAt(490, 305, 1, drawWardrobe)
		return
	}
	c.drawAt(478, 122, 0.75, drawPictures)
	c.drawAt(465, 350, 0.95, func(c *canvas) { drawBed(c, 1, c.accent) })
}

func drawWallAndFloor(c *canvas) {
	c.fillBackground(c.wall)
	switch c.random.IntN(4) {
	case 0:
		c.fillRectangle(c.wall.blend(c.primary, 0.16), 0, 200, canvasWidth, floorY-200)
		c.fillRectangle(white, 0, 197, canvasWidth, 4)
	case 1:
		c.wall = c.wall.blend(chooseItem(c, c.primary, c.accent), 0.24)
		c.fillBackground(c.wall)
	}
	c.fillRectangle(c.floor, 0, floorY, canvasWidth, canvasHeight-floorY)
	for x := -60.0; x <= canvasWidth+60; x += 72 {
		c.strokeLine(c.floor.darken(0.07), 1, x, floorY, x+(x-canvasWidth/2)*0.55, canvasHeight)
	}
	c.fillRectangle(white, 0, floorY-8, canvasWidth, 9)
}

func drawRug(c *canvas, x, y, halfWidth float64) {
	fill := chooseItem(c, cream, c.accent.lighten(0.65))
	if c.chooseBool() {
		c.fillEllipse(fill, x, y, halfWidth, 30)
		return
	}
	c.fillTrapezoid(fill, x, y-28, halfWidth*1.7, halfWidth*2.1, 58)
	c.fillTrapezoid(fill.blend(c.accent, 0.3), x, y-21, halfWidth*1.6, halfWidth*1.9, 44)
	c.fillTrapezoid(fill, x, y-18, halfWidth*1.55, halfWidth*1.8, 38)
}
