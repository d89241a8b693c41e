package apierror

import (
	"errors"
	"reflect"
	"strings"

	"github.com/go-playground/validator/v10"
)

// Validator checks the `validate` tags of the generated wire types.
type Validator struct {
	validate *validator.Validate
}

// NewValidator returns a Validator that reports fields by their JSON names.
func NewValidator() *Validator {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	return &Validator{validate: validate}
}

// Validate returns a validation Error that lists every invalid field of the struct value.
func (v *Validator) Validate(value any) error {
	err := v.validate.Struct(value)
	failures, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	invalid := Invalid(failures[0].Field(), describeFailure(failures[0]))
	for _, failure := range failures[1:] {
		invalid.Fields[failure.Field()] = describeFailure(failure)
	}
	return invalid
}

func describeFailure(failure validator.FieldError) string {
	switch failure.Tag() {
	case "required":
		return "is required"
	case "min":
		return "must have a length of at least " + failure.Param()
	case "max":
		return "must have a length of at most " + failure.Param()
	case "oneof":
		return "must be one of: " + failure.Param()
	default:
		return "must be a valid " + failure.Tag()
	}
}
