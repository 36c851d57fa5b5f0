// Package fakeplatform serves the stand-in for the clubs' management platform:
// one static page that calls only the platform API.
package fakeplatform

import (
	"embed"
	"io/fs"
	"net/http"
)

//go:embed static
var staticFiles embed.FS

// NewHandler returns a handler that serves the page at "/".
func NewHandler() (http.Handler, error) {
	root, err := fs.Sub(staticFiles, "static")
	if err != nil {
		return nil, err
	}
	return http.FileServerFS(root), nil
}
