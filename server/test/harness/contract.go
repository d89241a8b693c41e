package harness

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"path/filepath"
	"runtime"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"
)

// Contract is the parsed api/openapi.yaml.
type Contract struct {
	Document *openapi3.T
	router   routers.Router
}

var loadContract = sync.OnceValues(func() (*Contract, error) {
	_, sourcePath, _, _ := runtime.Caller(0)
	document, err := openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "../../api/openapi.yaml"))
	if err != nil {
		return nil, err
	}
	router, err := legacy.NewRouter(document)
	return &Contract{Document: document, router: router}, err
})

// GetContract returns the contract, which is parsed once.
func GetContract(t testing.TB) *Contract {
	t.Helper()
	contract, err := loadContract()
	require.NoError(t, err)
	return contract
}

// validateResponse requires an undocumented route to answer with an error.
func (c *Contract) validateResponse(request *http.Request, response Response) error {
	route, pathParams, err := c.router.FindRoute(request)
	if err != nil {
		if request.Method == http.MethodOptions {
			return nil
		}
		return c.validateJSON("ErrorResponse", response.Body)
	}
	return openapi3filter.ValidateResponse(context.Background(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}

func (c *Contract) validateJSON(schemaName string, payload []byte) error {
	var value any
	if err := json.Unmarshal(payload, &value); err != nil {
		return err
	}
	return c.Document.Components.Schemas[schemaName].Value.VisitJSON(value)
}
