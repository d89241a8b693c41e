// Package adminapi holds the server generated from the admin operations of api/openapi.yaml.
package adminapi

//go:generate go tool oapi-codegen -config codegen.yaml ../../../api/openapi.yaml
