package files

import (
	"bytes"
	"image"
	"net/http"

	"github.com/bep/imagemeta"
	"github.com/kovidgoyal/imaging"
)

// readOrientation returns the EXIF orientation of an image, or 0 if it has no readable one.
//
// It uses imagemeta, which limits the number and size of tags. The parsers behind imaging's
// AutoOrientation allocate whatever size a file declares.
func readOrientation(content []byte) (orientation uint16) {
	// Damaged metadata is no reason to refuse a photo whose pixels have decoded.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:               bytes.NewReader(content),
		ImageFormat:     acceptedFormats[http.DetectContentType(content)],
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

func applyOrientation(pixels image.Image, orientation uint16) image.Image {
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
