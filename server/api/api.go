// Package api holds the OpenAPI contract, and the models and server interface generated from it.
package api

import (
	_ "embed"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specification []byte

// LoadSpecification parses the embedded openapi.yaml.
func LoadSpecification() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(specification)
}
