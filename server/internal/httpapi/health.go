package httpapi

import "context"

func (server *Server) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: "ok"}, server.DB.WithContext(ctx).Exec("SELECT 1").Error
}
