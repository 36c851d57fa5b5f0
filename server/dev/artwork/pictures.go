package artwork

import (
	"image"
	"image/color"
	"math"

	"github.com/fogleman/gg"
)

const (
	pictureWidth  = 1120
	pictureHeight = 630
	logoSide      = 256
)

// DrawLogo returns a square logo: a white shape in a ring, on backgroundColor.
func DrawLogo(shape Shape, backgroundColor string) image.Image {
	const center = logoSide / 2
	canvas := gg.NewContext(logoSide, logoSide)
	canvas.SetHexColor(backgroundColor)
	canvas.Clear()
	canvas.DrawCircle(center, center, 104)
	canvas.SetHexColor(gold)
	canvas.SetLineWidth(8)
	canvas.Stroke()
	fillShape(canvas, shape, center, center, 66, white)
	return canvas.Image()
}

// DrawChips returns a picture of chips on green felt.
func DrawChips() image.Image {
	canvas := newPicture(color.RGBA{15, 118, 110, 255}, color.RGBA{4, 47, 46, 255})
	drawChip(canvas, 240, 150, 155, blue)
	drawChip(canvas, 790, 270, 155, red)
	drawChip(canvas, 540, 390, 155, orange)
	drawChip(canvas, 1010, 480, 155, slate)
	drawChip(canvas, 130, 560, 155, green)
	return canvas.Image()
}

// DrawCards returns a picture of four fanned cards on blue felt.
func DrawCards() image.Image {
	canvas := newPicture(color.RGBA{37, 99, 235, 255}, color.RGBA{23, 37, 84, 255})
	cards := []struct {
		suit     Shape
		hexColor string
	}{{DrawDiamonds, red}, {DrawSpades, slate}, {DrawHearts, red}, {DrawClubs, slate}}

	for index, card := range cards {
		canvas.Push()
		canvas.Translate(pictureWidth/2, 1020)
		canvas.Rotate(gg.Radians(float64(index)*15 - 22.5))
		fillShadow(canvas, func(spread float64) {
			canvas.DrawRoundedRectangle(-125-spread, -890-spread, 250+2*spread, 350+2*spread, 22+spread)
		})
		canvas.DrawRoundedRectangle(-125, -895, 250, 350, 22)
		canvas.SetHexColor(white)
		canvas.Fill()
		fillShape(canvas, card.suit, 0, -720, 62, card.hexColor)
		fillShape(canvas, card.suit, -88, -853, 20, card.hexColor)
		canvas.Pop()
	}
	return canvas.Image()
}

// DrawTable returns a picture of a nine-seat table from above.
func DrawTable() image.Image {
	const centerX, centerY, seatCount = pictureWidth / 2, pictureHeight / 2, 9
	canvas := newPicture(color.RGBA{68, 52, 42, 255}, color.RGBA{24, 18, 15, 255})
	seatColors := []string{red, blue, orange}
	for seat := range seatCount {
		angle := (float64(seat)/seatCount + 0.25) * 2 * math.Pi
		drawChip(canvas, centerX+465*math.Cos(angle), centerY+245*math.Sin(angle), 44, seatColors[seat%len(seatColors)])
	}
	for index, hexColor := range []string{"#1C1917", "#92400E", "#047857"} {
		inset := float64(index) * 14
		canvas.DrawRoundedRectangle(centerX-370+inset, centerY-165+inset, 740-2*inset, 330-2*inset, 165-inset)
		canvas.SetHexColor(hexColor)
		canvas.Fill()
	}
	for index, suit := range []Shape{DrawClubs, DrawHearts, DrawSpades, DrawDiamonds, DrawClubs} {
		x := centerX + float64(index-2)*88
		canvas.DrawRoundedRectangle(x-36, centerY-50, 72, 100, 8)
		canvas.SetHexColor(white)
		canvas.Fill()
		fillShape(canvas, suit, x, centerY, 22, []string{slate, red}[index%2])
	}
	return canvas.Image()
}

// DrawFjord returns a picture of mountains and water under a full moon.
func DrawFjord() image.Image {
	const horizonY = 450
	canvas := newPicture(color.RGBA{14, 116, 144, 255}, color.RGBA{15, 23, 42, 255})
	fillCircle(canvas, 830, 190, 78, gold)
	fillShape(canvas, DrawClubs, 830, 190, 44, "#F5B82E")
	fillShape(canvas, DrawMountains, 560, horizonY-130, 220, "#155E75")
	fillShape(canvas, DrawMountains, 1090, horizonY-125, 210, "#0F3A4D")
	fillShape(canvas, DrawMountains, 200, horizonY-165, 280, "#0B2A3C")
	canvas.DrawRectangle(0, horizonY, pictureWidth, pictureHeight-horizonY)
	canvas.SetHexColor("#082032")
	canvas.Fill()
	for ripple := range 6 {
		width := 170 - float64(ripple)*24
		canvas.DrawRoundedRectangle(830-width/2, horizonY+22+float64(ripple)*24, width, 7, 3.5)
	}
	canvas.SetHexColor(gold + "90")
	canvas.Fill()
	return canvas.Image()
}

func newPicture(centerColor, edgeColor color.Color) *gg.Context {
	const x, y = pictureWidth * 0.45, pictureHeight * 0.45
	gradient := gg.NewRadialGradient(x, y, 0, x, y, pictureWidth*0.65)
	gradient.AddColorStop(0, centerColor)
	gradient.AddColorStop(1, edgeColor)

	canvas := gg.NewContext(pictureWidth, pictureHeight)
	canvas.SetFillStyle(gradient)
	canvas.DrawRectangle(0, 0, pictureWidth, pictureHeight)
	canvas.Fill()
	return canvas
}
