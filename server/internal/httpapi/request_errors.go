package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"os"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"thikana/server/api"
	"thikana/server/internal/apperror"
)

var (
	errBodyTooLarge  = apperror.New(apperror.KindTooLarge, "body_too_large", "The request is too large")
	errRouteNotFound = apperror.New(apperror.KindNotFound, "route_not_found", "There is no such route")
	errMalformedBody = apperror.New(apperror.KindInvalid, "malformed_body", "The request body must be valid JSON, sent as application/json")
	// This is a 503, so that the app sends the request again.
	errSlowBody = apperror.New(apperror.KindUnavailable, "request_timeout", "The connection is too slow. Please try again")
)

// writeRequestError answers a request that the validator or the generated server refused.
// The libraries' own messages echo the submitted value, so they are never returned or logged.
func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	writeError(w, r, translateRequestError(err))
}

func translateRequestError(err error) *apperror.Error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return errSlowBody
	}
	if _, ok := errors.AsType[*openapi3filter.SecurityRequirementsError](err); ok {
		return apperror.ErrUnauthenticated
	}
	if _, ok := errors.AsType[*routers.RouteError](err); ok {
		return errRouteNotFound
	}
	if formatError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		return newViolation([]string{formatError.ParamName}, "is malformed")
	}
	if jsonError, ok := errors.AsType[*api.UnmarshalingParamError](err); ok {
		return newViolation([]string{jsonError.ParamName}, "is malformed")
	}

	// The validator takes 20000.0 for an integer, and the decoder does not.
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return newViolation([]string{typeError.Field}, "is malformed")
	}

	var path []string
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		path = append(path, requestError.Parameter.Name)
	}
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if isSchemaError {
		path = append(path, schemaError.JSONPointer()...)
	}
	switch {
	case len(path) == 0:
		return errMalformedBody
	case isSchemaError:
		return newViolation(path, describeViolation(schemaError))
	case errors.Is(err, openapi3filter.ErrInvalidRequired):
		return newViolation(path, "is required")
	default:
		return newViolation(path, "is malformed")
	}
}

// newViolation names the field at path, leaving out array indexes.
func newViolation(path []string, description string) *apperror.Error {
	isIndex := func(segment string) bool { return strings.Trim(segment, "0123456789") == "" }
	field := strings.Join(slices.DeleteFunc(path, isIndex), ".")
	return apperror.NewFieldError(field, field+" "+description)
}

func describeViolation(violation *openapi3.SchemaError) string {
	schema := violation.Schema
	switch violation.SchemaField {
	case "allOf":
		if cause, ok := errors.AsType[*openapi3.SchemaError](violation.Origin); ok {
			return describeViolation(cause)
		}
	case "required":
		return "is required"
	case "enum":
		return fmt.Sprintf("must be one of %v", schema.Enum)
	case "type", "nullable":
		return "must be of type " + strings.Join(schema.Type.Slice(), " or ")
	case "format":
		return "must be a valid " + schema.Format
	case "minimum":
		return fmt.Sprintf("must be at least %.0f", *schema.Min)
	case "maximum":
		return fmt.Sprintf("must be at most %.0f", *schema.Max)
	case "minLength":
		return "must not be empty"
	case "maxLength":
		return fmt.Sprintf("can be at most %d characters", *schema.MaxLength)
	case "minItems":
		return fmt.Sprintf("must have at least %d items", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("can have at most %d items", *schema.MaxItems)
	case "uniqueItems":
		return "must not repeat an item"
	case "properties":
		// Reason names the unknown property and not its value.
		return "is invalid: " + violation.Reason
	}
	return "is malformed"
}
