package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/klauspost/compress/gzhttp"
	validator "github.com/oapi-codegen/nethttp-middleware"

	"thikana/server/api"
	"thikana/server/internal/config"
)

const maxJSONBodyBytes = 64 << 10

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
}

// NewRouter returns the handler for every route.
func NewRouter(config config.Config, services Services) (http.Handler, error) {
	h := &handler{Services: services}
	jsonRoutes, err := buildJSONRoutes(h)
	if err != nil {
		return nil, err
	}

	// The validator buffers bodies and gzip is wasted on images, so the stream routes bypass both.
	mux := http.NewServeMux()
	mux.Handle("GET /tiles/{z}/{x}/{y}", streamHandler(h.getTile))
	mux.Handle("GET /photos/{id}", streamHandler(h.getPhoto))
	mux.Handle("GET /photos/{id}/card", streamHandler(h.getCardPhoto))
	mux.Handle("POST /photos", h.authenticate(streamHandler(h.uploadPhoto)))
	mux.Handle("GET /socket", streamHandler(h.openSocket))
	mux.Handle("/", gzhttp.GzipHandler(http.MaxBytesHandler(h.authenticate(jsonRoutes), maxJSONBodyBytes)))
	return mux, nil
}

// buildJSONRoutes returns the generated server behind the OpenAPI request validator.
func buildJSONRoutes(h *handler) (http.Handler, error) {
	specification, err := api.LoadSpecification()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	validate := validator.OapiRequestValidatorWithOptions(specification, &validator.Options{
		Options: openapi3filter.Options{SkipSettingDefaults: true, AuthenticationFunc: requireSession},
		ErrorHandlerWithOpts: func(_ context.Context, err error, w http.ResponseWriter, r *http.Request, _ validator.ErrorHandlerOpts) {
			writeRequestError(w, r, err)
		},
	})
	strictServer := api.NewStrictHandlerWithOptions(h, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: writeError,
	})
	return validate(api.HandlerWithOptions(strictServer, api.StdHTTPServerOptions{ErrorHandlerFunc: writeRequestError})), nil
}

// streamHandler is a handler outside the generated server. It returns an error only before it has written.
type streamHandler func(w http.ResponseWriter, r *http.Request) error

func (handle streamHandler) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if err := handle(w, r); err != nil {
		writeError(w, r, err)
	}
}
