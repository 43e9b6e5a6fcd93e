// Package httpapi serves the OpenAPI definition. Handlers translate; the domain packages hold the rules.
package httpapi

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"lampwright/server/internal/access"
	"lampwright/server/internal/auth"
	"lampwright/server/internal/event"
	"lampwright/server/internal/storage"
)

//go:generate go tool oapi-codegen -config codegen.yaml ../../api/openapi.yaml

// Server implements the generated StrictServerInterface, with one file per resource.
type Server struct {
	DB            *gorm.DB
	Store         storage.Store
	Authenticator auth.Authenticator
	Events        *event.Hub
	Logger        *slog.Logger
	Now           func() time.Time
}

type actorContextKey struct{}

// newScope returns the scope of the authenticated request that ctx belongs to.
func (server *Server) newScope(ctx context.Context) access.Scope {
	return access.Scope{
		Actor: ctx.Value(actorContextKey{}).(access.Actor),
		DB:    server.DB.WithContext(ctx),
		// PostgreSQL stores microseconds.
		Now: server.Now().UTC().Truncate(time.Microsecond),
	}
}
