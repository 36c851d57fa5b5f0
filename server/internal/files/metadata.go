package files

import (
	"bytes"
	"image"
	"net/http"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"
	"github.com/rwcarlsen/goexif/exif"
)

// applyMetadata applies the color profile and the orientation in content to
// pixels. It runs after downscaling, unlike imaging.Decode, so it never copies
// a full-size photo. Photo editors often leave damaged metadata in a valid
// image, so an unreadable part is skipped.
func applyMetadata(pixels image.Image, content []byte) image.Image {
	// PNG metadata is compressed, and the parser inflates it without a limit.
	if http.DetectContentType(content) == contentTypePNG {
		return pixels
	}
	metadata, _, err := autometa.Load(bytes.NewReader(content))
	if err != nil || metadata == nil {
		return pixels
	}
	return applyOrientation(convertToSRGB(pixels, metadata), readOrientation(metadata))
}

func convertToSRGB(pixels image.Image, metadata *meta.Data) image.Image {
	profile, err := metadata.ICCProfile()
	if err != nil || profile == nil {
		return pixels
	}
	converted, err := imaging.ConvertToSRGB(profile, imaging.Relative, true, pixels)
	if err != nil {
		return pixels
	}
	return converted
}

// readOrientation returns the EXIF orientation, or 0 if there is none.
func readOrientation(metadata *meta.Data) int {
	// Exif returns the tags that it could parse together with its error.
	tags, _ := metadata.Exif()
	if tags == nil {
		return 0
	}
	tag, err := tags.Get(exif.Orientation)
	if err != nil || tag.Count == 0 {
		return 0
	}
	orientation, _ := tag.Int(0)
	return orientation
}

func applyOrientation(pixels image.Image, orientation int) image.Image {
	switch orientation {
	case 2:
		return imaging.FlipH(pixels)
	case 3:
		return imaging.Rotate180(pixels)
	case 4:
		return imaging.FlipV(pixels)
	case 5:
		return imaging.Transpose(pixels)
	case 6:
		return imaging.Rotate270(pixels)
	case 7:
		return imaging.Transverse(pixels)
	case 8:
		return imaging.Rotate90(pixels)
	default:
		return pixels
	}
}
