// Package api holds the OpenAPI contract and the server interface that is generated from it.
package api

import (
	_ "embed"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var contract []byte

// LoadContract parses openapi.yaml.
func LoadContract() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(contract)
}
