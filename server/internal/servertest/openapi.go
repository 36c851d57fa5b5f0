package servertest

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"klover/server/api"
)

const platformPrefix = "/platform"

// Operation is one operation of either API.
type Operation struct {
	*openapi3.Operation
	Method string
	// Path includes the /platform prefix.
	Path string
	// AllParameters holds the parameters of both the path and the operation.
	AllParameters openapi3.Parameters
}

// IsPlatform reports whether the operation belongs to the platform API.
func (o Operation) IsPlatform() bool { return strings.HasPrefix(o.Path, platformPrefix) }

// String returns the operation's ServeMux pattern.
func (o Operation) String() string { return o.Method + " " + o.Path }

type contract struct {
	operations  map[string]Operation
	router      *http.ServeMux
	socketEvent *openapi3.Schema
}

var loadContract = sync.OnceValue(func() contract {
	memberDocument := loadDocument("member.yaml")
	result := contract{
		operations:  map[string]Operation{},
		router:      http.NewServeMux(),
		socketEvent: memberDocument.Components.Schemas["SocketEvent"].Value,
	}
	for prefix, document := range map[string]*openapi3.T{"": memberDocument, platformPrefix: loadDocument("platform.yaml")} {
		for path, item := range document.Paths.Map() {
			for method, definition := range item.Operations() {
				operation := Operation{definition, method, prefix + path, slices.Concat(item.Parameters, definition.Parameters)}
				result.operations[operation.String()] = operation
				result.router.Handle(operation.String(), http.NotFoundHandler())
			}
		}
	}
	return result
})

func loadDocument(name string) *openapi3.T {
	loader := openapi3.NewLoader()
	loader.IsExternalRefsAllowed = true
	loader.ReadFromURIFunc = func(_ *openapi3.Loader, location *url.URL) ([]byte, error) {
		return api.Files.ReadFile(location.Path)
	}
	document, err := loader.LoadFromFile(name)
	if err == nil {
		err = document.Validate(loader.Context)
	}
	if err != nil {
		panic(fmt.Errorf("load %s: %w", name, err))
	}
	return document
}

// ListOperations returns every operation of both APIs, in a stable order.
func ListOperations() []Operation {
	return slices.SortedFunc(maps.Values(loadContract().operations), func(a, b Operation) int {
		return strings.Compare(a.String(), b.String())
	})
}

// checkResponse compares response with the OpenAPI file, if request is one of its operations.
func checkResponse(request *http.Request, response *Response) error {
	_, pattern := loadContract().router.Handler(request)
	operation, isOperation := loadContract().operations[pattern]
	if !isOperation {
		return nil
	}
	definition := operation.Responses.Status(response.Status)
	if response.Status >= http.StatusBadRequest {
		definition = operation.Responses.Default()
	}
	if definition == nil {
		return fmt.Errorf("status %d is not documented", response.Status)
	}
	if len(definition.Value.Content) == 0 && len(response.Body) == 0 {
		return nil
	}
	contentType := response.Header.Get("Content-Type")
	content := definition.Value.Content.Get(contentType)
	if content == nil {
		return fmt.Errorf("content type %q is not documented", contentType)
	}
	if !strings.HasSuffix(contentType, "json") {
		return nil
	}
	return checkJSON(content.Schema.Value, response.Body)
}

func checkJSON(schema *openapi3.Schema, encoded []byte) error {
	var value any
	if err := json.Unmarshal(encoded, &value); err != nil {
		return err
	}
	return schema.VisitJSON(value, openapi3.VisitAsResponse())
}
