package files_test

import (
	"bytes"
	"fmt"
	"image"
	"image/gif"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klover/server/internal/files"
	"klover/server/internal/problem"
)

func processImage(t *testing.T, content []byte) files.Image {
	t.Helper()
	processed, err := files.ProcessImage(t.Context(), content)
	require.NoError(t, err)
	return processed
}

func TestPhotoIsStoredUpright(t *testing.T) {
	expectedCorners := map[byte]string{
		1: "top left", 2: "top right", 3: "bottom right", 4: "bottom left",
		5: "top left", 6: "top right", 7: "bottom right", 8: "bottom left",
	}
	for orientation, expectedCorner := range expectedCorners {
		t.Run(fmt.Sprint("orientation ", orientation), func(t *testing.T) {
			processed := processImage(t, encodePhoto(t, encodeEXIF(orientation)))

			assert.Equal(t, expectedCorner, findMarkedCorner(t, processed.Content))
			assert.Equal(t, orientation >= 5, processed.Height > processed.Width, "is portrait")
		})
	}
}

func TestOrientationAppliesToEveryFormatAndByteOrder(t *testing.T) {
	littleEndianEXIF := []byte{'I', 'I', 42, 0, 8, 0, 0, 0, 1, 0, 0x12, 0x01, 3, 0, 1, 0, 0, 0, 6, 0, 0, 0}
	uploads := map[string][]byte{
		"little-endian JPEG": encodePhoto(t, littleEndianEXIF),
		"PNG":                encodePNGPhoto(t, encodeEXIF(6)),
		"WebP":               encodeWebPPhoto(encodeEXIF(6)),
	}
	for name, content := range uploads {
		t.Run(name, func(t *testing.T) {
			processed := processImage(t, content)

			assert.Equal(t, 2*processed.Width, processed.Height)
		})
	}
}

func TestPhotoWithTruncatedEXIFIsAccepted(t *testing.T) {
	exif := encodeEXIF(1)
	for length := range exif {
		assert.Equal(t, 64, processImage(t, encodePhoto(t, exif[:length])).Width, "EXIF length %d", length)
	}
}

func TestPhotoLosesItsLocation(t *testing.T) {
	photo := encodePhoto(t, encodeEXIF(1))
	require.Contains(t, string(photo), gpsMarker)

	processed := processImage(t, photo)

	assert.NotContains(t, string(processed.Content), gpsMarker)
	assert.NotContains(t, string(processed.Content), "Exif")
}

func TestImageIsDownscaledButNeverUpscaled(t *testing.T) {
	expectedSizes := map[image.Point]image.Point{
		{2000, 1000}: {1600, 800},
		{100, 3200}:  {50, 1600},
		{4000, 1}:    {1600, 1},
		{300, 200}:   {300, 200},
	}
	for size, expected := range expectedSizes {
		t.Run(size.String(), func(t *testing.T) {
			processed := processImage(t, encodeJPEG(t, newMarkedImage(size.X, size.Y)))

			assert.Equal(t, expected, image.Pt(processed.Width, processed.Height))
		})
	}
}

func TestTransparentPNGKeepsItsTransparency(t *testing.T) {
	processed := processImage(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	pixels, _, err := image.Decode(bytes.NewReader(processed.Content))
	require.NoError(t, err)
	_, _, _, alpha := pixels.At(0, 0).RGBA()
	assert.Zero(t, alpha)
	assert.Equal(t, "image/png", processed.ContentType)
}

func TestOpaquePNGIsStoredAsJPEG(t *testing.T) {
	processed := processImage(t, encodePNG(t, newMarkedImage(8, 8)))

	assert.Equal(t, "image/jpeg", processed.ContentType)
}

func TestUnsupportedContentIsRefused(t *testing.T) {
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, newMarkedImage(8, 8), nil))
	jpegContent := encodeJPEG(t, newMarkedImage(256, 256))
	uploads := map[string][]byte{
		"empty":          {},
		"GIF":            gifContent.Bytes(),
		"SVG":            []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		"HEIC":           []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"),
		"truncated JPEG": jpegContent[:len(jpegContent)/2],
	}
	for name, content := range uploads {
		t.Run(name, func(t *testing.T) {
			_, err := files.ProcessImage(t.Context(), content)

			assert.ErrorIs(t, err, problem.ErrUnsupportedMediaType)
		})
	}
}

func TestUploadPastALimitIsRefusedBeforeDecoding(t *testing.T) {
	uploads := map[string][]byte{
		"byte count":  make([]byte, files.MaxUploadBytes+1),
		"pixel count": encodePNGHeader(t, 10_000, 5_001),
		"side length": encodePNGHeader(t, 1, 65_536),
	}
	for name, content := range uploads {
		t.Run(name, func(t *testing.T) {
			_, err := files.ProcessImage(t.Context(), content)

			assert.ErrorIs(t, err, problem.ErrPayloadTooLarge)
		})
	}
}

func TestUploadOfExactlyTheByteLimitIsAccepted(t *testing.T) {
	content := make([]byte, files.MaxUploadBytes)
	copy(content, encodeJPEG(t, newMarkedImage(8, 8)))

	assert.Equal(t, 8, processImage(t, content).Width)
}
