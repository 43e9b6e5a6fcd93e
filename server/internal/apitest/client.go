package apitest

import (
	"bytes"
	"encoding/json"
	"mime/multipart"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/require"

	"lampwright/server/api"
)

// Client calls the API as one user.
type Client struct {
	User  api.User
	Token string

	organisation *Organisation
}

// JSON is a request body that the generated types cannot express, such as an invalid one.
type JSON = map[string]any

func (client *Client) Get(path string) *Response {
	client.organisation.t.Helper()
	return client.Send(httptest.NewRequest(http.MethodGet, path, nil))
}

func (client *Client) Delete(path string) *Response {
	client.organisation.t.Helper()
	return client.Send(httptest.NewRequest(http.MethodDelete, path, nil))
}

func (client *Client) Post(path string, body any) *Response {
	client.organisation.t.Helper()
	return client.SendJSON(http.MethodPost, path, body)
}

func (client *Client) Patch(path string, body any) *Response {
	client.organisation.t.Helper()
	return client.SendJSON(http.MethodPatch, path, body)
}

func (client *Client) SendJSON(method, path string, body any) *Response {
	t := client.organisation.t
	t.Helper()
	encodedBody, err := json.Marshal(body)
	require.NoError(t, err)
	request := httptest.NewRequest(method, path, bytes.NewReader(encodedBody))
	request.Header.Set("Content-Type", "application/json")
	return client.Send(request)
}

// Upload posts fields and a file part named "file" as multipart data.
func (client *Client) Upload(path, fileName string, content []byte, fields map[string]string) *Response {
	t := client.organisation.t
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	filePart, err := writer.CreateFormFile("file", fileName)
	require.NoError(t, err)
	_, err = filePart.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())

	request := httptest.NewRequest(http.MethodPost, path, &body)
	request.Header.Set("Content-Type", writer.FormDataContentType())
	return client.Send(request)
}

// Send adds the token to request, serves it, and fails the test if the response violates the OpenAPI definition.
func (client *Client) Send(request *http.Request) *Response {
	t := client.organisation.t
	t.Helper()
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	response := &Response{ResponseRecorder: httptest.NewRecorder(), t: t}
	client.organisation.Handler.ServeHTTP(response.ResponseRecorder, request)
	response.assertMatchesDefinition(request)
	return response
}
