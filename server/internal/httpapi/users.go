package httpapi

import (
	"context"

	"lampwright/server/internal/settings"
)

func (server *Server) ListUsers(ctx context.Context, _ ListUsersRequestObject) (ListUsersResponseObject, error) {
	users, err := settings.ListUsers(server.newScope(ctx))
	return ListUsers200JSONResponse(users), err
}

func (server *Server) CreateUser(ctx context.Context, request CreateUserRequestObject) (CreateUserResponseObject, error) {
	user, err := settings.CreateUser(server.newScope(ctx), *request.Body)
	return CreateUser201JSONResponse(user), err
}

func (server *Server) UpdateUser(ctx context.Context, request UpdateUserRequestObject) (UpdateUserResponseObject, error) {
	user, err := settings.UpdateUser(server.newScope(ctx), request.ID, *request.Body)
	return UpdateUser200JSONResponse(user), err
}

func (server *Server) RemoveUser(ctx context.Context, request RemoveUserRequestObject) (RemoveUserResponseObject, error) {
	return RemoveUser204Response{}, settings.RemoveUser(server.newScope(ctx), request.ID)
}
