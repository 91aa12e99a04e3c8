package illustration

func drawSky(c *canvas, horizonY float64) {
	c.fillBackground(c.sky)
	c.fillCircle(lampLight.lighten(0.35), c.chooseNumber(470, 530), c.chooseNumber(75, 110), 28)
	c.drawAt(c.chooseNumber(70, 150), c.chooseNumber(80, 120), 1.1, drawCloud)
	c.drawAt(c.chooseNumber(380, 520), c.chooseNumber(80, 130), 0.8, drawCloud)
	drawSkyline(c, 0, canvasWidth, horizonY, 185)
}

func drawCloud(c *canvas) {
	c.fillRounded(white, -44, -14, 88, 18, 9)
	c.fillCircle(white, -12, -16, 17)
	c.fillCircle(white, 14, -13, 13)
}

func drawSkyline(c *canvas, left, right, bottom, maxHeight float64) {
	for x := left; x < right; {
		width := min(c.chooseNumber(0.22, 0.36)*maxHeight, right-x)
		height := c.chooseNumber(0.5, 1) * maxHeight
		c.fillRectangle(c.sky.blend(0x6c8cb0, c.chooseNumber(0.12, 0.3)), x, bottom-height, width, height)
		x += width + 3
	}
}

func drawGarden(c *canvas) {
	c.fillRectangle(lightLeaf, 0, groundY, canvasWidth, canvasHeight-groundY)
	for _, x := range []float64{c.chooseNumber(55, 90), c.chooseNumber(520, 555)} {
		c.drawAt(x, groundY+8, c.chooseNumber(0.9, 1.15), chooseItem(c, drawTree, drawPalm))
	}
}

func drawTree(c *canvas) {
	c.fillTrapezoid(bark, 0, -80, 8, 13, 80)
	c.fillCircle(darkLeaf, -26, -88, 32)
	c.fillCircle(darkLeaf, 27, -92, 31)
	c.fillCircle(leaf, 0, -116, 40)
	if c.chooseBool() {
		drawBlossoms(c, 0, -104, 38, 30)
	}
}

func drawPalm(c *canvas) {
	c.fillTrapezoid(bark.lighten(0.15), 0, -160, 6, 12, 160)
	for index, degrees := range []float64{-125, 125, -92, 92, -58, 58, -20, 20} {
		c.fillLeaf([]rgb{darkLeaf, leaf}[index/2%2], 0, -158, 62, 15, degrees)
	}
}

func drawShrub(c *canvas) {
	c.fillDome(chooseItem(c, darkLeaf, leaf), 0, 0, 28, 30)
	drawBlossoms(c, 0, -12, 17, 8)
}

func drawBlossoms(c *canvas, x, y, spreadX, spreadY float64) {
	petal := chooseItem[rgb](c, 0xf08aa8, 0xf6c453, 0xf07a54)
	for range int(spreadX / 3) {
		c.fillCircle(petal, x+c.chooseNumber(-spreadX, spreadX), y+c.chooseNumber(-spreadY, spreadY), 2.8)
	}
}

func drawCar(c *canvas) {
	body := chooseItem(c, white, c.accent, terracotta)
	c.fillTrapezoid(body, -3, -42, 44, 70, 18)
	c.fillTrapezoid(glass, -3, -39, 39, 58, 13)
	c.fillRectangle(body, -4, -40, 3, 15)
	c.fillRounded(body, -48, -26, 96, 19, 8)
	for _, x := range []float64{-27, 27} {
		c.fillCircle(charcoal, x, -8, 9)
		c.fillCircle(steel, x, -8, 4)
	}
}
