package realtime

import (
	"encoding/json"
	"errors"

	"wattkeep/server/internal/api"
	"wattkeep/server/internal/apierror"
)

var errMalformed = apierror.New(api.ErrorCodeMessageInvalid, "a message must be a JSON object with a type")

// encodeMessage panics for a value that JSON cannot represent, which no validated message holds.
func encodeMessage(message any) []byte {
	payload, err := json.Marshal(message)
	if err != nil {
		panic(err)
	}
	return payload
}

func decodeType(payload []byte) (string, error) {
	var envelope struct {
		Type string `json:"type"`
	}
	if json.Unmarshal(payload, &envelope) != nil || envelope.Type == "" {
		return "", errMalformed
	}
	return envelope.Type, nil
}

// dispatchMessage decodes payload as T, checks its validate tags and passes it to handle.
func dispatchMessage[T any](validator *apierror.Validator, payload []byte, handle func(T) error) error {
	var message T
	if err := json.Unmarshal(payload, &message); err != nil {
		return describeDecodeError(err)
	}
	if err := validator.Validate(&message); err != nil {
		return apierror.New(api.ErrorCodeMessageInvalid, "%v", err)
	}
	return handle(message)
}

func describeDecodeError(err error) error {
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return apierror.New(api.ErrorCodeMessageInvalid, "%s has the wrong type", typeErr.Field)
	}
	return apierror.New(api.ErrorCodeMessageInvalid, "a field has the wrong format")
}

// toAPIError logs an internal error and replaces it with one that the peer may see.
func (h *Hub) toAPIError(err error) *apierror.Error {
	if apiErr, ok := errors.AsType[*apierror.Error](err); ok {
		return apiErr
	}
	h.logger.Error("handling a socket message failed", "error", err)
	return apierror.New(api.ErrorCodeServiceUnavailable, "the service is temporarily unavailable")
}

// encodeError returns the error message for err. stationID may be nil.
func (h *Hub) encodeError(err error, stationID *string) []byte {
	apiErr := h.toAPIError(err)
	return encodeMessage(api.ErrorMessage{
		Type: api.ErrorMessageTypeError, Code: apiErr.Code, Message: apiErr.Message, StationID: stationID,
	})
}

func encodePong() []byte {
	return encodeMessage(api.PongMessage{Type: api.PongMessageTypePong})
}
