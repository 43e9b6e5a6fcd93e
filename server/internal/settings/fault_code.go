package settings

import (
	"strings"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/database"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

// CreateFaultCode adds a fault code after the existing ones.
func CreateFaultCode(scope access.Scope, request api.CreateFaultCodeRequest) (api.FaultCode, error) {
	return runCommandWithResult(scope, func(scope access.Scope) (api.FaultCode, error) {
		var faultCodeCount int64
		if err := scope.InOrganisation().Model(&model.FaultCode{}).Count(&faultCodeCount).Error; err != nil {
			return api.FaultCode{}, err
		}
		return saveFaultCode(scope, model.FaultCode{
			ID:              uuid.New(),
			OrgID:           scope.OrgID,
			Code:            strings.TrimSpace(request.Code),
			Label:           strings.TrimSpace(request.Label),
			DefaultPriority: request.DefaultPriority,
			CheckGuarantees: optional.GetOr(request.CheckGuarantees, true),
			SortOrder:       int(faultCodeCount),
		})
	})
}

// UpdateFaultCode applies patch to the fault code with id. Existing faults keep their priority.
func UpdateFaultCode(scope access.Scope, id uuid.UUID, patch api.FaultCodePatch) (api.FaultCode, error) {
	return runCommandWithResult(scope, func(scope access.Scope) (api.FaultCode, error) {
		faultCode, err := access.FindByID[model.FaultCode](scope, "fault code", id)
		if err != nil {
			return api.FaultCode{}, err
		}
		faultCode.Code = optional.GetTrimmedOr(patch.Code, faultCode.Code)
		faultCode.Label = optional.GetTrimmedOr(patch.Label, faultCode.Label)
		faultCode.DefaultPriority = optional.GetOr(patch.DefaultPriority, faultCode.DefaultPriority)
		faultCode.CheckGuarantees = optional.GetOr(patch.CheckGuarantees, faultCode.CheckGuarantees)
		faultCode.Hidden = optional.GetOr(patch.Hidden, faultCode.Hidden)
		if faultCode.Hidden {
			if err := requireHideable(scope, faultCode); err != nil {
				return api.FaultCode{}, err
			}
		}
		return saveFaultCode(scope, faultCode)
	})
}

func requireHideable(scope access.Scope, faultCode model.FaultCode) error {
	if faultCode.IsCableFault {
		return apperror.Conflict("fault_code_built_in", "fault code %q is built in and cannot be hidden", faultCode.Code)
	}
	return refuseIfExists(scope, apperror.Conflict("fault_code_in_use", "fault code %q is the default of an asset type", faultCode.Code),
		"SELECT FROM asset_types WHERE org_id = ? AND default_fault_code_id = ?", scope.OrgID, faultCode.ID)
}

func saveFaultCode(scope access.Scope, faultCode model.FaultCode) (api.FaultCode, error) {
	err := scope.DB.Save(&faultCode).Error
	if database.IsUniqueViolation(err, "fault_codes_code_key") {
		return api.FaultCode{}, apperror.Conflict("fault_code_taken", "code %q belongs to another fault code", faultCode.Code)
	}
	return toFaultCode(faultCode), err
}

func listFaultCodes(scope access.Scope) ([]api.FaultCode, error) {
	var records []model.FaultCode
	err := scope.InOrganisation().Order("sort_order").Find(&records).Error
	faultCodes := make([]api.FaultCode, len(records))
	for index, record := range records {
		faultCodes[index] = toFaultCode(record)
	}
	return faultCodes, err
}

func toFaultCode(faultCode model.FaultCode) api.FaultCode {
	return api.FaultCode{
		ID:              faultCode.ID,
		Code:            faultCode.Code,
		Label:           faultCode.Label,
		DefaultPriority: faultCode.DefaultPriority,
		CheckGuarantees: faultCode.CheckGuarantees,
		IsCableFault:    faultCode.IsCableFault,
		Hidden:          faultCode.Hidden,
	}
}
