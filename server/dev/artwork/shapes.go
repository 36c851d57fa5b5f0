// Package artwork draws the seed data's news pictures and club logos.
package artwork

import (
	"image/color"
	"math"

	"github.com/fogleman/gg"
)

const (
	white  = "#FFFFFF"
	gold   = "#FCD34D"
	red    = "#DC2626"
	blue   = "#2563EB"
	orange = "#F59E0B"
	slate  = "#1E293B"
	green  = "#059669"
)

// Shape adds an outline, centered in a square from -1 to 1, to the canvas's path.
type Shape func(canvas *gg.Context)

// DrawClubs is the Shape of the suit of clubs.
func DrawClubs(canvas *gg.Context) {
	canvas.DrawCircle(0, -0.48, 0.44)
	canvas.DrawCircle(-0.48, 0.14, 0.44)
	canvas.DrawCircle(0.48, 0.14, 0.44)
	canvas.DrawCircle(0, 0, 0.25)
	drawStem(canvas)
}

// DrawSpades is the Shape of the suit of spades.
func DrawSpades(canvas *gg.Context) {
	canvas.MoveTo(0, -0.95)
	canvas.CubicTo(0.35, -0.45, 0.85, -0.25, 0.85, 0.2)
	canvas.CubicTo(0.85, 0.7, 0.15, 0.75, 0, 0.25)
	canvas.CubicTo(-0.15, 0.75, -0.85, 0.7, -0.85, 0.2)
	canvas.CubicTo(-0.85, -0.25, -0.35, -0.45, 0, -0.95)
	drawStem(canvas)
}

// DrawHearts is the Shape of the suit of hearts.
func DrawHearts(canvas *gg.Context) {
	canvas.MoveTo(0, 0.9)
	canvas.CubicTo(-0.35, 0.4, -0.9, 0.1, -0.9, -0.35)
	canvas.CubicTo(-0.9, -0.95, -0.12, -1, 0, -0.4)
	canvas.CubicTo(0.12, -1, 0.9, -0.95, 0.9, -0.35)
	canvas.CubicTo(0.9, 0.1, 0.35, 0.4, 0, 0.9)
}

// DrawDiamonds is the Shape of the suit of diamonds.
func DrawDiamonds(canvas *gg.Context) {
	canvas.MoveTo(0, -0.95)
	canvas.QuadraticTo(0.3, -0.4, 0.72, 0)
	canvas.QuadraticTo(0.3, 0.4, 0, 0.95)
	canvas.QuadraticTo(-0.3, 0.4, -0.72, 0)
	canvas.QuadraticTo(-0.3, -0.4, 0, -0.95)
}

// DrawMountains is the Shape of two peaks.
func DrawMountains(canvas *gg.Context) {
	canvas.MoveTo(-1, 0.6)
	canvas.LineTo(-0.25, -0.8)
	canvas.LineTo(0.2, 0.05)
	canvas.LineTo(0.45, -0.35)
	canvas.LineTo(1, 0.6)
}

func drawStem(canvas *gg.Context) {
	canvas.MoveTo(0.08, 0.1)
	canvas.QuadraticTo(0.08, 0.65, 0.32, 0.92)
	canvas.LineTo(-0.32, 0.92)
	canvas.QuadraticTo(-0.08, 0.65, -0.08, 0.1)
}

func fillShape(canvas *gg.Context, shape Shape, x, y, radius float64, hexColor string) {
	canvas.Push()
	defer canvas.Pop()
	canvas.Translate(x, y)
	canvas.Scale(radius, radius)
	shape(canvas)
	canvas.SetHexColor(hexColor)
	canvas.Fill()
}

func fillCircle(canvas *gg.Context, x, y, radius float64, hexColor string) {
	canvas.DrawCircle(x, y, radius)
	canvas.SetHexColor(hexColor)
	canvas.Fill()
}

// fillShadow approximates a blurred shadow with translucent layers. addPath adds
// the outline, enlarged by spread.
func fillShadow(canvas *gg.Context, addPath func(spread float64)) {
	canvas.SetColor(color.NRGBA{A: 14})
	for spread := 0.0; spread <= 18; spread += 3 {
		addPath(spread)
		canvas.Fill()
	}
}

func drawChip(canvas *gg.Context, x, y, radius float64, hexColor string) {
	fillShadow(canvas, func(spread float64) { canvas.DrawCircle(x, y+12, radius+spread) })
	fillCircle(canvas, x, y, radius, hexColor)

	const stripeCount = 8
	canvas.SetHexColor(white)
	canvas.SetLineCapButt()
	canvas.SetLineWidth(radius * 0.18)
	for stripe := range stripeCount {
		angle := x + float64(stripe)*2*math.Pi/stripeCount
		canvas.DrawArc(x, y, radius*0.91, angle, angle+0.26)
		canvas.Stroke()
	}
	canvas.SetLineWidth(radius * 0.03)
	canvas.DrawCircle(x, y, radius*0.62)
	canvas.Stroke()
	fillShape(canvas, DrawClubs, x, y, radius*0.32, white+"D0")
}
