package illustration

// groundY is where a building meets the ground.
const groundY = 330

func drawBuildingFront(c *canvas) {
	drawSky(c, groundY)
	c.drawAt(452, groundY, 0.72, drawApartmentBlock)
	c.drawAt(c.chooseNumber(245, 275), groundY, 1, drawApartmentBlock)
	drawGarden(c)
	c.fillRectangle(steel.lighten(0.4), 0, 338, canvasWidth, 5)
	c.fillRectangle(charcoal.lighten(0.3), 0, 343, canvasWidth, 57)
	for x := 10.0; x < canvasWidth; x += 80 {
		c.fillRounded(cream, x, 372, 40, 3, 1.5)
	}
	c.drawAt(c.chooseNumber(120, 480), 350, 0.85, drawCar)
}

func drawApartmentBlock(c *canvas) {
	const storeyHeight, bayWidth = 46, 56
	storeyCount, bayCount := chooseItem(c, 4, 5, 5), chooseItem(c, 3, 4, 5)
	width, top := float64(bayCount)*bayWidth+16, -float64(storeyCount+1)*storeyHeight
	facade := chooseItem(c, cream, c.wall.blend(c.accent, 0.3))
	c.fillRounded(charcoal, -width/2+24, top-24, 24, 22, 4)
	c.fillRectangle(facade, -width/2, top, width, -top)
	c.fillRounded(c.primary, -width/2-6, top-6, width+12, 10, 2)
	for bay := range bayCount {
		x := -width/2 + 8 + (float64(bay)+0.5)*bayWidth
		hasBalcony := bay == 0 || bay == bayCount-1
		if !hasBalcony {
			c.fillRectangle(facade.blend(c.primary, 0.3), x-bayWidth/2, top+4, bayWidth+0.5, -top-4)
		}
		for storey := range storeyCount {
			y := top + 13 + float64(storey)*storeyHeight
			drawExteriorWindow(c, x, y, 32, 28)
			if hasBalcony {
				c.fillDome(leaf, x+c.chooseNumber(-14, 14), y+21, 7, 8)
				c.fillRounded(c.accent, x-24, y+20, 48, 14, 2)
			}
		}
	}
	c.fillRectangle(c.primary.darken(0.2), -width/2, -storeyHeight+4, width, storeyHeight-4)
	drawExteriorWindow(c, 0, -32, 44, 32)
	c.fillRounded(white, -40, -storeyHeight+2, 80, 7, 2)
}

func drawHouseFront(c *canvas) {
	drawSky(c, groundY)
	facade := chooseItem(c, white, cream, c.wall.blend(c.accent, 0.35))
	c.drawAt(300, groundY, 1.05, func(c *canvas) { chooseItem(c, drawTiledHouse, drawModernHouse)(c, facade) })
	drawGarden(c)
	c.fillTrapezoid(cream.darken(0.08), 300, groundY, 56, 130, canvasHeight-groundY)
	for _, x := range []float64{170, 208, 392, 430} {
		c.drawAt(x, groundY+10, c.chooseNumber(0.8, 1.1), drawShrub)
	}
}

func drawTiledHouse(c *canvas, facade rgb) {
	roof := chooseItem(c, terracotta, terracotta, c.primary)
	c.fillRectangle(facade, -105, -190, 210, 100)
	c.fillRectangle(shadow, -105, -186, 210, 9)
	c.fillTrapezoid(roof, 0, -238, chooseItem(c, 0.0, 140), 256, 52)
	c.fillRectangle(facade, -155, -95, 310, 95)
	c.fillRectangle(shadow, -155, -88, 310, 9)
	c.fillTrapezoid(roof, 0, -114, 290, 350, 26)
	for _, x := range []float64{-64, 0, 64} {
		c.fillRectangle(c.primary, x-24, -166, 48, 38)
		drawExteriorWindow(c, x, -166, 28, 38)
	}
	drawExteriorWindow(c, -98, -66, 58, 40)
	drawExteriorWindow(c, 98, -66, 58, 40)
	c.fillRectangle(facade.darken(0.1), -48, -88, 8, 88)
	c.fillRectangle(facade.darken(0.1), 40, -88, 8, 88)
	drawFrontDoor(c)
}

func drawModernHouse(c *canvas, facade rgb) {
	c.fillRectangle(facade, -155, -100, 310, 100)
	c.fillRectangle(facade, -155, -205, 190, 106)
	c.fillRectangle(c.wood.lighten(0.15), -155, -205, 52, 205)
	for x := -147.0; x < -104; x += 9 {
		c.fillRectangle(c.wood, x, -205, 1.5, 205)
	}
	drawExteriorWindow(c, -34, -182, 104, 66)
	c.drawAt(120, -106, 0.5, drawPlant)
	for x := 42.0; x <= 154; x += 14 {
		c.fillRectangle(charcoal, x, -134, 1.5, 28)
	}
	c.fillRectangle(charcoal, 35, -136, 121, 2.5)
	c.fillRounded(c.primary, -168, -215, 220, 12, 2)
	c.fillRectangle(shadow, -155, -96, 310, 9)
	c.fillRounded(c.primary, -168, -107, 336, 12, 2)
	drawExteriorWindow(c, 92, -72, 88, 52)
	drawExteriorWindow(c, -64, -72, 36, 52)
	drawFrontDoor(c)
}

func drawFrontDoor(c *canvas) {
	c.fillRounded(c.wood, -21, -70, 42, 70, 3)
	c.fillRounded(c.wood.lighten(0.15), -15, -63, 30, 26, 2)
	c.fillCircle(lampLight, 13, -30, 2.2)
	c.fillRectangle(steel, -32, -4, 64, 5)
}

// drawExteriorWindow centres the window on x.
func drawExteriorWindow(c *canvas, x, top, width, height float64) {
	frame := charcoal.lighten(0.2)
	c.fillRectangle(frame, x-width/2, top, width, height)
	c.fillRectangle(chooseItem(c, glass, glass, glass, lampLight), x-width/2+2, top+2, width-4, height-4)
	c.fillRectangle(frame, x-0.75, top, 1.5, height)
}

func drawBalcony(c *canvas) {
	const railY, deckY = 205, 305
	drawSky(c, deckY)
	for x := 30.0; x < canvasWidth; x += 75 {
		c.fillDome(chooseItem(c, lightLeaf, lightLeaf.darken(0.12)), x, deckY, 62, c.chooseNumber(45, 85))
	}
	for x := 8.0; x < canvasWidth; x += 20 {
		c.fillRectangle(charcoal, x, railY, 2.5, deckY-railY)
	}
	c.fillRectangle(c.wood, 0, railY-5, canvasWidth, 8)
	c.fillRectangle(c.floor, 0, deckY, canvasWidth, canvasHeight-deckY)
	c.fillRectangle(c.wall, 0, 0, canvasWidth, 34)
	c.fillRectangle(c.wall, 0, 0, 46, deckY+10)
	c.fillRectangle(c.wall, canvasWidth-46, 0, 46, deckY+10)
	for x := 70.0; x < canvasWidth-50; x += 38 {
		length := c.chooseNumber(14, 36)
		c.fillRectangle(charcoal, x-0.5, 34, 1, length)
		c.fillCircle(lampLight.blend(c.accent, 0.3), x, 36+length, 5)
	}
	drawRug(c, 300, 352, 180)
	c.drawAt(195, 348, 1, drawArmchair)
	c.drawAt(405, 348, 1, chooseItem(c, drawArmchair, drawPlant))
	c.drawAt(300, 358, 0.8, drawCoffeeTable)
	c.drawAt(72, 340, 1.25, drawPlant)
	c.drawAt(528, 340, 1.1, drawPlant)
}
