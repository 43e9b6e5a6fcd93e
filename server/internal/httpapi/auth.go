package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"
)

func (server *Server) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	clientAddress := ctx.(*gin.Context).ClientIP()
	session, err := server.Authenticator.SignIn(server.DB.WithContext(ctx), *request.Body, clientAddress, server.Now())
	return SignIn200JSONResponse(session), err
}

func (server *Server) RefreshSession(ctx context.Context, _ RefreshSessionRequestObject) (RefreshSessionResponseObject, error) {
	session, err := server.Authenticator.RefreshSession(server.newScope(ctx))
	return RefreshSession200JSONResponse(session), err
}

func (server *Server) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	session, err := server.Authenticator.ChangePassword(server.newScope(ctx), *request.Body)
	return ChangePassword200JSONResponse(session), err
}
