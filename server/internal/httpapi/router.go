package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/klauspost/compress/gzhttp"
	validator "github.com/oapi-codegen/nethttp-middleware"

	"thikana/server/api"
	"thikana/server/internal/config"
)

const maxBodyBytes = 64 << 10

var (
	commonHeaders  = map[string]string{"X-Content-Type-Options": "nosniff"}
	privateHeaders = map[string]string{"Cache-Control": "no-store"}
)

// loadSpecification parses once, since a test process builds hundreds of routers.
var loadSpecification = sync.OnceValues(api.LoadSpecification)

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate))
}

// validateDate accepts the dates that exist in PostgreSQL's calendar, which has no year 0.
func validateDate(text string) error {
	date, err := time.Parse(time.DateOnly, text)
	if err == nil && date.Year() == 0 {
		return errors.New("year must be at least 1")
	}
	return err
}

// NewRouter returns the handler for every route.
func NewRouter(config config.Config, services Services) (http.Handler, error) {
	specification, err := loadSpecification()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	limiter, err := newRateLimiter(config)
	if err != nil {
		return nil, err
	}
	h := &handler{Services: services}
	mux := http.NewServeMux()
	mux.Handle("/", streamHandler(func(http.ResponseWriter, *http.Request) error { return errRouteNotFound }))

	// mountBuffered adds a route whose request and response are small enough to hold in memory.
	mountBuffered := func(pattern string, next http.Handler) {
		next = limitDuration(config.HTTP.RequestTimeout, setHeaders(privateHeaders, next))
		mux.Handle(pattern, http.MaxBytesHandler(gzhttp.GzipHandler(next), maxBodyBytes))
	}
	generatedServer := buildGeneratedServer(h, specification)
	for path, pathItem := range specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if !slices.Contains(operation.Tags, "stream") {
				route := normalizeRequest(operation.Parameters, generatedServer)
				mountBuffered(method+" "+path, h.authenticate(limiter.limitRate(operation.OperationID, route)))
			}
		}
	}
	pages := &pageHandler{accounts: services.Accounts, limiter: limiter, operatorContact: config.OperatorContact}
	for pattern, page := range pages.listRoutes() {
		mountBuffered(pattern, setHeaders(pageHeaders, page))
	}

	// The validator buffers bodies and gzip is wasted on images, so the stream routes bypass both.
	mux.Handle("GET /tiles/{z}/{x}/{y}", streamHandler(h.getTile))
	mux.Handle("GET /photos/{id}", streamHandler(h.getPhoto))
	mux.Handle("GET /photos/{id}/card", streamHandler(h.getCardPhoto))
	mux.Handle("POST /photos", allowSlowUpload(config.HTTP.ReadTimeout, h.authenticate(limiter.limitRate("uploadPhoto", streamHandler(h.uploadPhoto)))))
	mux.Handle("GET /socket", streamHandler(h.openSocket))
	return setHeaders(commonHeaders, mux), nil
}

// buildGeneratedServer returns the generated server behind the OpenAPI request validator.
func buildGeneratedServer(h *handler, specification *openapi3.T) http.Handler {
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
	return validate(api.HandlerWithOptions(strictServer, api.StdHTTPServerOptions{ErrorHandlerFunc: writeRequestError}))
}
