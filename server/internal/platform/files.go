package platform

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"mime/multipart"

	"klover/server/api/memberapi"
	"klover/server/api/platformapi"
	"klover/server/internal/files"
	"klover/server/internal/problem"
)

func (h *Handlers) PutFile(ctx context.Context, request platformapi.PutFileRequestObject) (platformapi.PutFileResponseObject, error) {
	if _, err := h.Store.GetClub(ctx, request.ID); err != nil {
		return nil, err
	}
	upload, err := readFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	image, err := files.ProcessImage(ctx, upload)
	if err != nil {
		return nil, err
	}
	file := platformapi.File{
		ID:          request.FileID,
		ClubID:      request.ID,
		ContentType: image.ContentType,
		Width:       image.Width,
		Height:      image.Height,
		SizeBytes:   len(image.Content),
	}
	// The row comes first, so that all stored content has a row through which cleanup finds it.
	uploadHash := sha256.Sum256(upload)
	if err := h.Store.PutFile(ctx, file, uploadHash[:]); err != nil {
		return nil, err
	}
	if err := h.Files.Put(ctx, file.ID.String(), image.Content); err != nil {
		return nil, fmt.Errorf("%w: %w", problem.ErrUnavailable, err)
	}
	return platformapi.PutFile200JSONResponse(file), nil
}

// readFilePart returns the content of the part named "file". The route limits the body's size.
func readFilePart(body *multipart.Reader) ([]byte, error) {
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			return nil, problem.NewFieldError("file", memberapi.FieldErrorCodeRequired, "the body has no part named file")
		}
		if err != nil {
			return nil, problem.NewBodyError(err)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return nil, problem.NewBodyError(err)
		}
		return content, nil
	}
}
