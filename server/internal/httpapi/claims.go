package httpapi

import (
	"context"

	"lampwright/server/internal/claim"
)

func (server *Server) ListClaims(ctx context.Context, request ListClaimsRequestObject) (ListClaimsResponseObject, error) {
	list, err := claim.List(server.newScope(ctx), request.Params)
	return ListClaims200JSONResponse(list), err
}

func (server *Server) GetClaimSummary(ctx context.Context, request GetClaimSummaryRequestObject) (GetClaimSummaryResponseObject, error) {
	summary, err := claim.GetSummary(server.newScope(ctx), request.Params)
	return GetClaimSummary200JSONResponse(summary), err
}

func (server *Server) GetClaim(ctx context.Context, request GetClaimRequestObject) (GetClaimResponseObject, error) {
	record, err := claim.Get(server.newScope(ctx), request.ID)
	return GetClaim200JSONResponse(record), err
}

func (server *Server) DecideClaims(ctx context.Context, request DecideClaimsRequestObject) (DecideClaimsResponseObject, error) {
	list, err := claim.Decide(server.newScope(ctx), *request.Body)
	return DecideClaims200JSONResponse(list), err
}
