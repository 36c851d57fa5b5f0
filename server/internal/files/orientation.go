package files

import (
	"bytes"
	"encoding/binary"
	"image"
	"io"
	"net/http"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/jpegmeta"
	"golang.org/x/image/riff"
)

// readOrientation returns the EXIF orientation of an image, or 0 if it has no readable one.
//
// It replaces imaging's AutoOrientation, whose EXIF and color profile parsers allocate whatever size a
// file declares, follow directory cycles without end, and refuse a valid photo for one damaged tag.
func readOrientation(content []byte) int {
	const headerSize, entrySize, orientationTag = 8, 12, 0x0112

	exif := bytes.TrimPrefix(findEXIF(content), []byte("Exif\x00\x00"))
	if len(exif) < headerSize {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(exif, []byte("II")) {
		order = binary.LittleEndian
	}
	// The first directory is a 2-byte entry count, followed by its entries.
	directoryOffset := int64(order.Uint32(exif[4:]))
	if directoryOffset+2 > int64(len(exif)) {
		return 0
	}
	entries := exif[directoryOffset+2:]
	for range min(int(order.Uint16(exif[directoryOffset:])), len(entries)/entrySize) {
		if order.Uint16(entries) == orientationTag {
			return int(order.Uint16(entries[8:]))
		}
		entries = entries[entrySize:]
	}
	return 0
}

// findEXIF returns the EXIF block of an image, or nil.
func findEXIF(content []byte) []byte {
	switch http.DetectContentType(content) {
	case contentTypePNG:
		return findPNGChunk(content, "eXIf")
	case contentTypeWebP:
		return findWebPChunk(content, "EXIF")
	default:
		metadata, err := jpegmeta.ExtractMetadata(bytes.NewReader(content))
		if err != nil || metadata == nil {
			return nil
		}
		return metadata.ExifData()
	}
}

func findPNGChunk(content []byte, chunkType string) []byte {
	// A chunk is its data length, its type, its data and a checksum.
	const signatureSize, framingSize = 8, 12
	for chunks := content[signatureSize:]; len(chunks) >= framingSize; {
		dataLength := int64(binary.BigEndian.Uint32(chunks))
		if framingSize+dataLength > int64(len(chunks)) {
			return nil
		}
		if string(chunks[4:8]) == chunkType {
			return chunks[8 : 8+dataLength]
		}
		chunks = chunks[framingSize+dataLength:]
	}
	return nil
}

func findWebPChunk(content []byte, chunkType string) []byte {
	_, chunks, err := riff.NewReader(bytes.NewReader(content))
	if err != nil {
		return nil
	}
	for {
		id, _, reader, err := chunks.Next()
		if err != nil {
			return nil
		}
		if string(id[:]) == chunkType {
			// A truncated block may still hold the orientation.
			data, _ := io.ReadAll(reader)
			return data
		}
	}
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
