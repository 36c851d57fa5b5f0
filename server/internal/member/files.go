package member

import (
	"context"
	"errors"
	"fmt"

	"klover/server/api/memberapi"
	"klover/server/internal/auth"
	"klover/server/internal/files"
	"klover/server/internal/problem"
)

// fileCacheControl lets a phone, but no shared cache, keep an image. An ID never gets another image.
const fileCacheControl = "private, max-age=31536000, immutable"

func (h *Handlers) GetFile(ctx context.Context, request memberapi.GetFileRequestObject) (memberapi.GetFileResponseObject, error) {
	file, err := h.Store.GetFile(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if !file.IsListedClubLogo {
		if _, err := h.Store.RequireActiveMembership(ctx, auth.GetProfileID(ctx), file.ClubID); err != nil {
			return nil, err
		}
	}
	content, err := h.Files.Open(ctx, request.ID.String())
	if errors.Is(err, files.ErrNotFound) {
		return nil, problem.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("%w: %w", problem.ErrUnavailable, err)
	}
	// The generated response closes Body.
	return memberapi.GetFile200ImageResponse{
		Body:          content,
		ContentType:   file.ContentType,
		ContentLength: file.SizeBytes,
		Headers:       memberapi.GetFile200ResponseHeaders{CacheControl: fileCacheControl},
	}, nil
}
