package files

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
	"net/http"

	"github.com/bep/imagemeta"
	"github.com/kovidgoyal/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"klover/server/internal/problem"
)

const (
	// MaxUploadBytes is the size limit of an uploaded file.
	MaxUploadBytes = 10 << 20

	maxPixelCount   = 50_000_000
	maxSourceSide   = 65_535
	maxStoredSide   = 1600
	jpegQuality     = 85
	contentTypeJPEG = "image/jpeg"
	contentTypePNG  = "image/png"
	contentTypeWebP = "image/webp"
)

var acceptedFormats = map[string]imagemeta.ImageFormat{
	contentTypeJPEG: imagemeta.JPEG,
	contentTypePNG:  imagemeta.PNG,
	contentTypeWebP: imagemeta.WebP,
}

// decodedPixels bounds memory for the whole process: the images being decoded
// at any time have at most maxPixelCount pixels together.
var decodedPixels = semaphore.NewWeighted(maxPixelCount)

// Image is an encoded image that is ready to be stored.
type Image struct {
	Content     []byte
	ContentType string
	Width       int
	Height      int
}

// ProcessImage returns an uploaded image upright, at most
// maxStoredSide pixels a side and without any metadata. The format is detected
// from the content, and the limits are checked before any pixel is decoded.
func ProcessImage(ctx context.Context, content []byte) (Image, error) {
	pixelCount, err := checkLimits(content)
	if err != nil {
		return Image{}, err
	}

	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return Image{}, err
	}
	defer decodedPixels.Release(pixelCount)

	source, _, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return Image{}, newUnsupportedError(err.Error())
	}
	downscaled := imaging.Fit(source, maxStoredSide, maxStoredSide, imaging.CatmullRom)
	return encodeImage(applyOrientation(downscaled, readOrientation(content)))
}

// checkLimits reads only the header of content and returns its pixel count.
func checkLimits(content []byte) (int64, error) {
	if len(content) > MaxUploadBytes {
		return 0, problem.ErrPayloadTooLarge.WithDetail("the file exceeds %d bytes", MaxUploadBytes)
	}
	contentType := http.DetectContentType(content)
	if _, isAccepted := acceptedFormats[contentType]; !isAccepted {
		return 0, newUnsupportedError("its content is " + contentType)
	}
	header, _, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil {
		return 0, newUnsupportedError(err.Error())
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount == 0 {
		return 0, newUnsupportedError("it has no pixels")
	}
	if pixelCount > maxPixelCount || max(header.Width, header.Height) > maxSourceSide {
		return 0, problem.ErrPayloadTooLarge.WithDetail("the image has %d x %d pixels, and the limit is %d in all and %d a side",
			header.Width, header.Height, maxPixelCount, maxSourceSide)
	}
	return pixelCount, nil
}

func newUnsupportedError(cause string) error {
	return problem.ErrUnsupportedMediaType.WithDetail("the file is not a valid JPEG, PNG or still WebP image: %s", cause)
}

// encodeImage encodes pixels as JPEG, or as PNG if it has transparency.
func encodeImage(pixels image.Image) (Image, error) {
	encoded := Image{Width: pixels.Bounds().Dx(), Height: pixels.Bounds().Dy()}
	var buffer bytes.Buffer
	var err error
	if imaging.IsOpaque(pixels) {
		encoded.ContentType = contentTypeJPEG
		err = jpeg.Encode(&buffer, pixels, &jpeg.Options{Quality: jpegQuality})
	} else {
		encoded.ContentType = contentTypePNG
		err = png.Encode(&buffer, pixels)
	}
	if err != nil {
		return Image{}, fmt.Errorf("encode %s: %w", encoded.ContentType, err)
	}
	encoded.Content = buffer.Bytes()
	return encoded, nil
}
