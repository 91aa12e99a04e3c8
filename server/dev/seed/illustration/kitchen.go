package illustration

const (
	counterY     = 232
	cabinetWidth = 70
)

func drawKitchen(c *canvas) {
	drawWallAndFloor(c)
	const left, cabinetCount = 40, 6
	const width = cabinetCount * cabinetWidth
	lowerColor := chooseItem(c, c.primary, c.primary, c.wood)
	upperColor := chooseItem(c, white, c.primary.lighten(0.25), c.wood.lighten(0.3))

	tile := chooseItem(c, white, c.accent.lighten(0.6))
	c.fillRectangle(tile.darken(0.08), left, 142, width, counterY-142)
	for row := range 5 {
		for column := range width / 30 {
			c.fillRectangle(tile, left+float64(column)*30+0.6, 142.6+float64(row)*18, 28.8, 16.8)
		}
	}
	c.fillRectangle(charcoal, left+5, 316, width-10, 10)
	for index := range cabinetCount {
		x := left + float64(index)*cabinetWidth
		drawCabinet(c, lowerColor, x, counterY+8, 78, 10)
		if index != 3 && index != 4 {
			drawCabinet(c, upperColor, x, 58, 84, 70)
		}
	}
	c.fillRounded(chooseItem(c, charcoal, steel.lighten(0.4)), left-5, counterY, width+10, 10, 3)

	c.drawAt(left+4*cabinetWidth, counterY, 1, drawStove)
	c.drawAt(left+1.5*cabinetWidth, counterY, 1, drawSink)
	c.drawAt(left+28, counterY, 0.42, drawPlant)
	for index, fill := range []rgb{c.accent, terracotta, cream} {
		x := left + 364 + float64(index)*18
		c.fillRounded(fill, x, counterY-24, 15, 24, 3)
		c.fillRounded(c.wood, x+1, counterY-28, 13, 5, 2)
	}
	c.drawAt(522, 328, 1, drawRefrigerator)
	c.fillTrapezoid(c.accent.lighten(0.45), 250, 342, 220, 250, 30)
}

func drawCabinet(c *canvas, fill rgb, x, y, height, handleOffset float64) {
	c.fillRectangle(fill.darken(0.14), x, y, cabinetWidth, height)
	c.fillRounded(fill, x+2, y+2, cabinetWidth-4, height-4, 2)
	c.fillRounded(steel, x+23, y+handleOffset, 24, 3.5, 1.75)
}

func drawStove(c *canvas) {
	c.fillRectangle(steel.darken(0.1), -17, -232, 34, 95)
	c.fillTrapezoid(steel, 0, -140, 34, 112, 30)
	c.fillRounded(charcoal, -58, -111, 116, 7, 2)
	c.fillRounded(charcoal.lighten(0.15), -52, -9, 104, 9, 3)
	c.fillRounded(c.accent, -44, -34, 38, 24, 5)
	c.fillDome(c.accent.darken(0.18), -25, -33, 21, 7)
	c.fillRounded(steel.darken(0.2), 10, -38, 32, 28, 5)
	c.fillRounded(charcoal, 20, -42, 44, 4, 2)
}

func drawSink(c *canvas) {
	metal := steel.darken(0.35)
	c.fillRounded(steel, -40, -3, 80, 5, 2)
	c.strokeLine(metal, 4, 0, -3, 0, -40)
	c.strokeLine(metal, 4, 0, -40, 20, -40)
	c.strokeLine(metal, 4, 20, -40, 20, -31)
}

func drawRefrigerator(c *canvas) {
	body := chooseItem(c, steel, white, c.accent)
	c.fillEllipse(shadow, 0, 0, 56, 6)
	c.fillRounded(body, -47, -212, 94, 212, 10)
	c.fillRectangle(body.darken(0.18), -47, -140, 94, 3)
	c.fillRounded(body.darken(0.45), -36, -184, 4, 32, 2)
	c.fillRounded(body.darken(0.45), -36, -126, 4, 46, 2)
	c.fillRectangle(lampLight, 6, -186, 20, 24)
	c.fillCircle(c.primary, 16, -186, 3)
}
