// Package apierror defines the error that clients are allowed to see.
package apierror

import (
	"errors"
	"fmt"
	"time"

	"wattkeep/server/internal/api"
)

// Error is a failure with a stable code. Any other error is internal, and its text stays in the log.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Fields maps the JSON name of each invalid field to the cause.
	Fields map[string]string
	// RetryAfter is set for api.ErrorCodeRateLimited.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// Invalid returns a validation error for one field. The cause continues the field name: "is required".
func Invalid(field, cause string) *Error {
	return &Error{
		Code:    api.ErrorCodeValidationFailed,
		Message: field + " " + cause,
		Fields:  map[string]string{field: cause},
	}
}

// RateLimited returns the error for a request that may be repeated after retryAfter.
func RateLimited(message string, retryAfter time.Duration) *Error {
	return &Error{Code: api.ErrorCodeRateLimited, Message: message, RetryAfter: retryAfter}
}

// HasCode reports whether err is, or wraps, an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	apiErr, ok := errors.AsType[*Error](err)
	return ok && apiErr.Code == code
}
