package files_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

const gpsMarker = "59.9139N 10.7522E"

// newMarkedImage returns a white image whose top left quarter is black.
func newMarkedImage(width, height int) image.Image {
	pixels := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(pixels, pixels.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(pixels, image.Rect(0, 0, width/2, height/2), image.Black, image.Point{}, draw.Src)
	return pixels
}

// findMarkedCorner names the black corner of an encoded newMarkedImage.
func findMarkedCorner(t *testing.T, content []byte) string {
	t.Helper()
	pixels, _, err := image.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	right, bottom := pixels.Bounds().Dx()-1, pixels.Bounds().Dy()-1
	corners := map[string]image.Point{
		"top left": {0, 0}, "top right": {right, 0}, "bottom left": {0, bottom}, "bottom right": {right, bottom},
	}
	for name, point := range corners {
		if red, _, _, _ := pixels.At(point.X, point.Y).RGBA(); red < 0x8000 {
			return name
		}
	}
	return "none"
}

func encodeJPEG(t *testing.T, pixels image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, pixels, nil))
	return buffer.Bytes()
}

func encodePNG(t *testing.T, pixels image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, pixels))
	return buffer.Bytes()
}

// encodePNGHeader returns a PNG that declares a size and holds no pixels for it.
func encodePNGHeader(t *testing.T, width, height uint32) []byte {
	t.Helper()
	content := encodePNG(t, image.NewPaletted(image.Rect(0, 0, 1, 1), color.Palette{color.Black}))
	binary.BigEndian.PutUint32(content[16:], width)
	binary.BigEndian.PutUint32(content[20:], height)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))
	return content
}

// encodeEXIF returns an EXIF block with an orientation and a GPS directory that holds gpsMarker.
// Its two directories name each other as the next one, as they can in a damaged file.
func encodeEXIF(orientation byte) []byte {
	const firstDirectory, gpsDirectory, markerOffset = 8, 38, 56
	return slices.Concat(
		[]byte{'M', 'M', 0, 42, 0, 0, 0, firstDirectory},
		[]byte{0, 2},
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0},
		[]byte{0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, gpsDirectory},
		[]byte{0, 0, 0, gpsDirectory},
		[]byte{0, 1},
		[]byte{0x00, 0x1c, 0, 7, 0, 0, 0, byte(len(gpsMarker)), 0, 0, 0, markerOffset},
		[]byte{0, 0, 0, firstDirectory},
		[]byte(gpsMarker),
	)
}

// encodePhoto returns a 64 x 32 newMarkedImage as a JPEG with exif.
func encodePhoto(t *testing.T, exif []byte) []byte {
	t.Helper()
	content := encodeJPEG(t, newMarkedImage(64, 32))
	segment := slices.Concat([]byte("Exif\x00\x00"), exif)
	return slices.Concat(content[:2], []byte{0xff, 0xe1, 0, byte(len(segment) + 2)}, segment, content[2:])
}

// encodePNGPhoto returns a 64 x 32 newMarkedImage as a PNG with exif.
func encodePNGPhoto(t *testing.T, exif []byte) []byte {
	t.Helper()
	const headerEnd = 33
	content := encodePNG(t, newMarkedImage(64, 32))
	chunk := slices.Concat([]byte("eXIf"), exif)
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk))
	return slices.Concat(content[:headerEnd], []byte{0, 0, 0, byte(len(exif))}, chunk, content[headerEnd:])
}

// encodeWebPPhoto returns a transparent 2 x 1 WebP with exif.
func encodeWebPPhoto(exif []byte) []byte {
	chunks := slices.Concat(
		[]byte("WEBPVP8L\x0d\x00\x00\x00\x2f\x01\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07\x00"),
		[]byte{'E', 'X', 'I', 'F', byte(len(exif)), 0, 0, 0}, exif, make([]byte, len(exif)%2),
	)
	return slices.Concat([]byte{'R', 'I', 'F', 'F', byte(len(chunks)), 0, 0, 0}, chunks)
}
