package main

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/jpeg"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"lampwright/server/internal/access"
	"lampwright/server/internal/photo"
)

const photoWidth, photoHeight, groundY = 960, 720, 610

var (
	nightSkyColour = color.RGBA{R: 18, G: 32, B: 74, A: 255}
	horizonColour  = color.RGBA{R: 118, G: 128, B: 176, A: 255}
	buildingColour = color.RGBA{R: 30, G: 38, B: 66, A: 255}
	groundColour   = color.RGBA{R: 40, G: 46, B: 64, A: 255}
	columnColour   = color.RGBA{R: 10, G: 14, B: 26, A: 255}
	lightColour    = color.RGBA{R: 255, G: 222, B: 150, A: 255}
)

// addPhotos attaches a picture of the column before the repair and one after it.
func (demo *demo) addPhotos(scope access.Scope, workRecordID uuid.UUID) error {
	picture := streetPicture{columnX: 300 + demo.random.IntN(160)}
	for index := range picture.roofYs {
		picture.roofYs[index] = 250 + 50*demo.random.IntN(5)
	}
	for _, picture.isLit = range []bool{false, true} {
		var encoded bytes.Buffer
		if err := jpeg.Encode(&encoded, picture, &jpeg.Options{Quality: 88}); err != nil {
			return err
		}
		// Photos are listed by upload time.
		scope.Now = scope.Now.Add(time.Second)
		upload := photo.Upload{ID: uuid.New(), WorkRecordID: workRecordID, Content: bytes.NewReader(encoded.Bytes()), SizeBytes: int64(encoded.Len())}
		if _, err := photo.Add(context.Background(), scope, demo.store, upload); err != nil {
			return err
		}
	}
	return nil
}

// streetPicture is an image.Image of a lighting column in front of a row of buildings at dusk.
type streetPicture struct {
	columnX int
	roofYs  [6]int
	isLit   bool
}

func (streetPicture) ColorModel() color.Model {
	return color.RGBAModel
}

func (streetPicture) Bounds() image.Rectangle {
	return image.Rect(0, 0, photoWidth, photoHeight)
}

// columnParts are the shaft, base, bracket and lantern, relative to the column's x position.
var columnParts = []image.Rectangle{
	image.Rect(-6, 110, 6, 520), image.Rect(-12, 520, 12, 660), image.Rect(0, 110, 110, 119), image.Rect(90, 106, 190, 126),
}

func (picture streetPicture) At(x, y int) color.Color {
	point := image.Pt(x-picture.columnX, y)
	if slices.ContainsFunc(columnParts, point.In) {
		return columnColour
	}
	background := picture.getBackground(x, y)
	if !picture.isLit {
		return background
	}
	offsetX, offsetY := float64(point.X-140), float64(point.Y-128)
	glow := math.Exp(-math.Hypot(offsetX/2.2, offsetY) / 26)
	beam := 0.0
	if offsetY > 0 {
		beam = 0.5 * math.Exp(-math.Pow(offsetX/(40+offsetY*0.45), 4)-offsetY/700)
	}
	return blendColours(background, lightColour, min(1, 1.4*glow+beam))
}

func (picture streetPicture) getBackground(x, y int) color.RGBA {
	isWindow := x%40 >= 12 && x%40 < 28 && y%50 >= 18 && y%50 < 42
	switch {
	case y >= groundY:
		return groundColour
	case y < picture.roofYs[x*len(picture.roofYs)/photoWidth]:
		return blendColours(nightSkyColour, horizonColour, float64(y)/groundY)
	case isWindow && (x/40*7+y/50*(x/40+3)+picture.columnX)%5 == 0:
		return blendColours(buildingColour, lightColour, 0.6)
	case isWindow:
		return blendColours(buildingColour, horizonColour, 0.15)
	default:
		return buildingColour
	}
}

func blendColours(from, to color.RGBA, fraction float64) color.RGBA {
	blendChannel := func(from, to uint8) uint8 { return uint8(float64(from) + (float64(to)-float64(from))*fraction) }
	return color.RGBA{R: blendChannel(from.R, to.R), G: blendChannel(from.G, to.G), B: blendChannel(from.B, to.B), A: 255}
}
