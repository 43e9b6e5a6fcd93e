package devicesync

import (
	"encoding/json"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/asset"
	"lampwright/server/internal/fault"
	"lampwright/server/internal/idempotency"
	"lampwright/server/internal/ticket"
	"lampwright/server/internal/validation"
)

type writeHandler struct {
	permission api.Permission
	execute    func(access.Scope, json.RawMessage) (idempotency.Result, error)
}

var handlersByKind = map[api.SyncKind]writeHandler{
	api.SyncKindCreateFault:     newWriteHandler(api.PermissionReportFaults, fault.Create),
	api.SyncKindCancelFault:     newWriteHandler(api.PermissionReportFaults, fault.Undo),
	api.SyncKindAddFaultNote:    newWriteHandler(api.PermissionReportFaults, fault.AddNote),
	api.SyncKindCreateOwnTicket: newWriteHandler(api.PermissionCompleteWork, ticket.CreateOwn),
	api.SyncKindStartTicket:     newWriteHandler(api.PermissionCompleteWork, ticket.Start),
	api.SyncKindUnstartTicket:   newWriteHandler(api.PermissionCompleteWork, ticket.Unstart),
	api.SyncKindCompleteTicket:  newWriteHandler(api.PermissionCompleteWork, ticket.Complete),
	api.SyncKindCreateAsset:     newWriteHandler(api.PermissionEditAssets, asset.Create),
	api.SyncKindUpdateAsset:     newWriteHandler(api.PermissionEditAssets, asset.Update),
}

func newWriteHandler[Payload any](permission api.Permission, write func(access.Scope, Payload) (idempotency.Result, error)) writeHandler {
	execute := func(scope access.Scope, payloadJSON json.RawMessage) (idempotency.Result, error) {
		var payload Payload
		if err := json.Unmarshal(payloadJSON, &payload); err != nil {
			return idempotency.Result{}, apperror.InvalidField("payload", "%v", err)
		}
		return write(scope, payload)
	}
	return writeHandler{permission: permission, execute: execute}
}

// executeWrite checks for one item what the request guard checks for a direct call, then runs its write.
func executeWrite(scope access.Scope, item api.SyncItem) (idempotency.Result, error) {
	handler, isKnown := handlersByKind[item.Kind]
	if !isKnown {
		return idempotency.Result{}, apperror.InvalidField("kind", "%q is not a SyncKind", item.Kind)
	}
	if err := scope.RequirePermission(handler.permission); err != nil {
		return idempotency.Result{}, err
	}
	spec, err := api.LoadSpec()
	if err != nil {
		return idempotency.Result{}, err
	}
	payloadSchema := spec.Components.Schemas["SyncPayloads"].Value.Properties[string(item.Kind)].Value
	if err := validation.ValidateJSON(payloadSchema, item.Payload); err != nil {
		return idempotency.Result{}, err
	}
	return handler.execute(scope, item.Payload)
}
