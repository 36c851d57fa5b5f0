// Package api holds the OpenAPI files, from which memberapi and platformapi are generated.
package api

import "embed"

//go:generate go tool oapi-codegen -config memberapi/codegen.yaml member.yaml
//go:generate go tool oapi-codegen -config platformapi/codegen.yaml platform.yaml

// Files contains member.yaml and platform.yaml.
//
//go:embed member.yaml platform.yaml
var Files embed.FS
