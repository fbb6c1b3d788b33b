package demo

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"

	"tapshift/backend/internal/storage"
)

// Every sample organization refers to the same photos.
const (
	shelfPhotoKey  = "demo/shelf.jpg"
	leakPhotoKey   = "demo/leak.jpg"
	puddlePhotoKey = "demo/puddle.jpg"

	photoWidth  = 800
	photoHeight = 600
)

// shape is a rounded rectangle. rgb is 0xRRGGBB.
type shape struct {
	x, y, width, height, radius int
	rgb                         uint32
}

var shapesByPhotoKey = map[string][]shape{
	shelfPhotoKey: {
		{0, 0, 800, 600, 0, 0x3B2A20}, {0, 470, 800, 40, 0, 0xA9743F}, {0, 510, 800, 90, 0, 0x261A13},
		{230, 230, 120, 240, 28, 0x2F8F6B}, {270, 110, 40, 140, 10, 0x2F8F6B}, {244, 310, 92, 100, 6, 0xF3EBD8},
		{410, 230, 120, 240, 28, 0x4F9CC9}, {450, 110, 40, 140, 10, 0x4F9CC9}, {424, 310, 92, 100, 6, 0xF3EBD8},
	},
	leakPhotoKey: {
		{0, 0, 800, 600, 0, 0xD5DBE1}, {0, 440, 800, 160, 0, 0x59626D}, {130, 470, 380, 80, 40, 0x8CC4E8},
		{260, 90, 320, 400, 14, 0x9AA5B1}, {284, 120, 272, 150, 10, 0x323B46}, {360, 230, 120, 14, 7, 0xD5DBE1},
		{300, 340, 240, 12, 6, 0x6B7785}, {300, 372, 240, 12, 6, 0x6B7785}, {300, 404, 240, 12, 6, 0x6B7785},
	},
	puddlePhotoKey: {
		{0, 0, 800, 600, 0, 0x59626D}, {0, 296, 800, 8, 0, 0x434B54}, {396, 0, 8, 600, 0, 0x434B54},
		{150, 190, 420, 200, 100, 0x8CC4E8}, {300, 300, 340, 160, 80, 0x8CC4E8}, {230, 240, 140, 18, 9, 0xD9EEFB},
		{470, -20, 360, 210, 14, 0x9AA5B1},
	},
}

// StorePhotos draws the photos of the sample reports and puts them in store.
func StorePhotos(ctx context.Context, store storage.Store) error {
	for key, shapes := range shapesByPhotoKey {
		canvas := image.NewRGBA(image.Rect(0, 0, photoWidth, photoHeight))
		for _, item := range shapes {
			drawShape(canvas, item)
		}
		var content bytes.Buffer
		if err := jpeg.Encode(&content, canvas, nil); err != nil {
			return err
		}
		if err := store.Put(ctx, key, "image/jpeg", content.Bytes()); err != nil {
			return err
		}
	}
	return nil
}

func drawShape(canvas draw.Image, item shape) {
	fill := color.RGBA{R: uint8(item.rgb >> 16), G: uint8(item.rgb >> 8), B: uint8(item.rgb), A: 255}
	for y := range item.height {
		for x := range item.width {
			cornerX := max(0, item.radius-x, x-(item.width-item.radius))
			cornerY := max(0, item.radius-y, y-(item.height-item.radius))
			if cornerX*cornerX+cornerY*cornerY <= item.radius*item.radius {
				canvas.Set(item.x+x, item.y+y, fill)
			}
		}
	}
}
