package httpapi

import (
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
)

// statusClientClosedRequest is logged for a caller that disconnected, so it does not count as a server failure.
const statusClientClosedRequest = 499

func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
}

func abortWithInvalidRequest(c *gin.Context, err error) {
	abortWithError(c, apperror.InvalidField("request", "%v", err))
}

// writeErrorResponse turns the error of a handler or middleware into the API's one error format.
func writeErrorResponse(c *gin.Context) {
	clientContext := c.Request.Context()
	c.Next()
	if len(c.Errors) == 0 || c.Writer.Written() {
		return
	}
	if clientContext.Err() != nil {
		c.Status(statusClientClosedRequest)
		return
	}
	response := mapError(c.Errors.Last().Err)
	c.JSON(response.Status, response.Body)
}

func mapError(err error) *apperror.Error {
	if refusal, isRefusal := apperror.As(err); isRefusal {
		return refusal
	}
	if database.IsInvalidText(err) {
		return apperror.InvalidField("request", "contains a NUL character or invalid UTF-8")
	}
	if database.IsTransient(err) {
		return apperror.New(http.StatusServiceUnavailable, "unavailable", "database is busy or unreachable; retry the request")
	}
	return apperror.New(http.StatusInternalServerError, "internal_error", "request failed; the server log has the cause")
}

func recoverFromPanic(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}
