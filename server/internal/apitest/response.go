package apitest

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lampwright/server/api"
)

// Response is a recorded API response.
type Response struct {
	*httptest.ResponseRecorder
	t testing.TB
}

// RequireSuccess stops the test unless the status is 2xx.
func (response *Response) RequireSuccess() {
	response.t.Helper()
	require.Less(response.t, response.Code, http.StatusMultipleChoices, response.Body.String())
}

// RequireRefusal stops the test unless the response has expectedStatus and expectedCode, and returns its body.
func (response *Response) RequireRefusal(expectedStatus int, expectedCode string) api.ErrorBody {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Code, response.Body.String())
	var body api.ErrorBody
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &body))
	require.Equal(response.t, expectedCode, body.Code, body.Message)
	return body
}

// RequireInvalidField stops the test unless the response is a 400 whose first field error names expectedField.
func (response *Response) RequireInvalidField(expectedField string) {
	response.t.Helper()
	body := response.RequireRefusal(http.StatusBadRequest, "validation_failed")
	require.Equal(response.t, expectedField, body.FieldErrors[0].Field, body.Message)
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

var loadDefinitionRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := api.LoadSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(spec)
})

func (response *Response) assertMatchesDefinition(request *http.Request) {
	response.t.Helper()
	router, err := loadDefinitionRouter()
	require.NoError(response.t, err)
	route, _, err := router.FindRoute(request)
	require.NoError(response.t, err, "%s %s", request.Method, request.URL)

	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Code,
		Header:                 response.Header(),
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.HasPrefix(response.Header().Get("Content-Type"), "application/json"),
		},
	}
	input.SetBodyBytes(response.Body.Bytes())
	assert.NoError(response.t, openapi3filter.ValidateResponse(request.Context(), input), "%s %s", request.Method, request.URL)
}
