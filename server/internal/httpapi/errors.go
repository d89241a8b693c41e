package httpapi

import (
	"errors"
	"log/slog"
	"math"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
	"wattkeep/server/internal/database"
)

func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c *fiber.Ctx, err error) error {
		apiErr := toAPIError(err)
		status := getStatus(apiErr.Code)
		if status >= fiber.StatusInternalServerError {
			logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "error", err)
		}
		if apiErr.RetryAfter > 0 {
			c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(apiErr.RetryAfter.Seconds()))))
		}
		response := api.ErrorResponse{Code: apiErr.Code, Message: apiErr.Message}
		if len(apiErr.Fields) > 0 {
			response.Fields = &apiErr.Fields
		}
		return c.Status(status).JSON(response)
	}
}

// toAPIError never passes the text of an internal error on.
func toAPIError(err error) *apierror.Error {
	if apiErr, ok := errors.AsType[*apierror.Error](err); ok {
		return apiErr
	}
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok {
		return translateFiberError(fiberErr)
	}
	if database.IsUnavailable(err) {
		return apierror.New(api.ErrorCodeServiceUnavailable, "the service is temporarily unavailable")
	}
	return apierror.New(api.ErrorCodeInternalError, "the request failed")
}

func translateFiberError(err *fiber.Error) *apierror.Error {
	switch err.Code {
	case fiber.StatusNotFound:
		return apierror.New(api.ErrorCodeNotFound, "the route does not exist")
	case fiber.StatusMethodNotAllowed:
		return apierror.New(api.ErrorCodeMethodNotAllowed, "the route does not take this method")
	case fiber.StatusRequestTimeout:
		return apierror.New(api.ErrorCodeRequestTimeout, "the request was not received in time")
	case fiber.StatusRequestEntityTooLarge:
		return apierror.New(api.ErrorCodePayloadTooLarge, "the body is too large")
	case fiber.StatusRequestHeaderFieldsTooLarge:
		return apierror.New(api.ErrorCodePayloadTooLarge, "the headers are too large")
	default:
		return apierror.New(api.ErrorCodeRequestInvalid, "%s", err.Message)
	}
}

func getStatus(code api.ErrorCode) int {
	switch code {
	case api.ErrorCodeUnauthenticated:
		return fiber.StatusUnauthorized
	case api.ErrorCodeNotFound:
		return fiber.StatusNotFound
	case api.ErrorCodeMethodNotAllowed:
		return fiber.StatusMethodNotAllowed
	case api.ErrorCodeRequestTimeout:
		return fiber.StatusRequestTimeout
	case api.ErrorCodeClaimUnconfirmed, api.ErrorCodeStationOwned, api.ErrorCodeStationLimitReached,
		api.ErrorCodeSerialExists, api.ErrorCodeHistoryUnsupported, api.ErrorCodeStationOffline,
		api.ErrorCodeChargeTooLow, api.ErrorCodeJobInProgress, api.ErrorCodeFirmwareUpToDate,
		api.ErrorCodeVersionExists:
		return fiber.StatusConflict
	case api.ErrorCodePayloadTooLarge:
		return fiber.StatusRequestEntityTooLarge
	case api.ErrorCodeUnsupportedMediaType:
		return fiber.StatusUnsupportedMediaType
	case api.ErrorCodeRangeNotSatisfiable:
		return fiber.StatusRequestedRangeNotSatisfiable
	case api.ErrorCodeRateLimited:
		return fiber.StatusTooManyRequests
	case api.ErrorCodeInternalError:
		return fiber.StatusInternalServerError
	case api.ErrorCodeServiceUnavailable:
		return fiber.StatusServiceUnavailable
	default:
		return fiber.StatusBadRequest
	}
}
