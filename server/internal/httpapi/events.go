package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lampwright/server/internal/auth"
)

func (server *Server) serveEvents(c *gin.Context) {
	server.Events.ServeSocket(c.Writer, c.Request, server.authenticateSocket)
}

func (server *Server) authenticateSocket(ctx context.Context, token string) (uuid.UUID, error) {
	actor, err := server.Authenticator.Authenticate(server.DB.WithContext(ctx), token, server.Now())
	if actor.IsDeactivated {
		return uuid.Nil, auth.NewDeactivatedError()
	}
	return actor.OrgID, err
}
