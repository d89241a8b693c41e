// Package httpapi serves the HTTP routes and upgrades the sockets. Only this package knows Fiber.
package httpapi

//go:generate go tool oapi-codegen -config codegen.yaml ../../api/openapi.yaml
