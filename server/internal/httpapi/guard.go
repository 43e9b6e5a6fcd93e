package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"lampwright/server/internal/apperror"
	"lampwright/server/internal/auth"
	"lampwright/server/internal/validation"
)

const (
	maxJSONBodyBytes = 5 << 20
	// maxMultipartOverheadBytes allows for the boundaries and form fields around an uploaded file.
	maxMultipartOverheadBytes = 1 << 20

	// RequestTimeout bounds every request. It allows for an import or a tile archive at its size limit.
	RequestTimeout = 30 * time.Minute
)

// guardOperation enforces what the OpenAPI definition declares. The body is read last, after the
// caller is authorised and its declared size is accepted.
func (server *Server) guardOperation(operations map[string]operation) gin.HandlerFunc {
	checks := []func(*gin.Context, operation) error{server.authoriseRequest, validateParameters, validateBody}
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), RequestTimeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)

		for _, check := range checks {
			if err := check(c, operations[c.Request.Method+" "+c.FullPath()]); err != nil {
				abortWithError(c, err)
				return
			}
		}
		c.Next()
	}
}

func (server *Server) authoriseRequest(c *gin.Context, operation operation) error {
	if operation.permission == noPermission {
		return nil
	}
	ctx := c.Request.Context()
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	actor, err := server.Authenticator.Authenticate(server.DB.WithContext(ctx), token, server.Now())
	if err != nil {
		return err
	}
	if actor.IsDeactivated && !operation.allowsDeactivated {
		return auth.NewDeactivatedError()
	}
	c.Request = c.Request.WithContext(context.WithValue(ctx, actorContextKey{}, actor))
	return actor.RequirePermission(operation.permission)
}

func validateParameters(c *gin.Context, operation operation) error {
	input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: map[string]string{}}
	for _, parameter := range c.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range operation.definition.Parameters {
		err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value)
		if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
			return apperror.InvalidField(parameter.Value.Name, "%s", schemaError.Reason)
		}
		if err != nil {
			return apperror.InvalidField(parameter.Value.Name, "%v", err)
		}
	}
	return nil
}

func validateBody(c *gin.Context, operation operation) error {
	if operation.definition.RequestBody == nil {
		return nil
	}
	if operation.maxUploadBytes > 0 {
		maxBodyBytes := operation.maxUploadBytes + maxMultipartOverheadBytes
		if c.Request.ContentLength > maxBodyBytes {
			return apperror.TooLarge("file", operation.maxUploadBytes)
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
		c.Request = c.Request.WithContext(context.WithValue(c.Request.Context(), uploadLimitContextKey{}, operation.maxUploadBytes))
		return nil
	}

	if c.Request.ContentLength > maxJSONBodyBytes {
		return apperror.TooLarge("body", maxJSONBodyBytes)
	}
	body, err := io.ReadAll(io.LimitReader(c.Request.Body, maxJSONBodyBytes+1))
	if err != nil {
		return apperror.InvalidField("body", "cannot be read: %v", err)
	}
	if len(body) > maxJSONBodyBytes {
		return apperror.TooLarge("body", maxJSONBodyBytes)
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return validation.ValidateJSON(operation.definition.RequestBody.Value.Content[gin.MIMEJSON].Schema.Value, body)
}
