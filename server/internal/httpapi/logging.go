package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"lampwright/server/internal/access"
)

// logRequest writes one line per request. It omits the query, headers and body, which hold users' text and tokens.
func (server *Server) logRequest(c *gin.Context) {
	startedAt := time.Now()
	c.Next()

	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("path", c.Request.URL.Path),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
	}
	if actor, ok := c.Request.Context().Value(actorContextKey{}).(access.Actor); ok {
		attributes = append(attributes, slog.String("user_id", actor.UserID.String()))
	}
	level := slog.LevelInfo
	if c.Writer.Status() >= http.StatusInternalServerError {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", c.Errors.String()))
	}
	server.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}
