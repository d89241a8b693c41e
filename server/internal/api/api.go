// Package api holds the wire types generated from api/openapi.yaml.
package api

//go:generate go tool oapi-codegen -config codegen.yaml ../../api/openapi.yaml
