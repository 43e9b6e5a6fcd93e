// Package settings manages an organisation's configuration: users, asset types, fields and fault codes.
package settings

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lampwright/server/api"
	"lampwright/server/internal/model"
)

const defaultAnnualBurningHours = 4100

var starterFaultCodes = []model.FaultCode{
	{Code: "OUT", Label: "Lamp out", DefaultPriority: api.PriorityP2, CheckGuarantees: true},
	{Code: "FLK", Label: "Flickering", DefaultPriority: api.PriorityP2, CheckGuarantees: true},
	{Code: "DAY", Label: "On during the day", DefaultPriority: api.PriorityP3, CheckGuarantees: true},
	{Code: "DIM", Label: "Dim light", DefaultPriority: api.PriorityP3, CheckGuarantees: true},
	{Code: "DMG", Label: "Damaged", DefaultPriority: api.PriorityP2, CheckGuarantees: true},
	{Code: "DOOR", Label: "Door missing", DefaultPriority: api.PriorityP1, CheckGuarantees: true},
	{Code: "DOWN", Label: "Knocked down", DefaultPriority: api.PriorityP1, CheckGuarantees: true},
	{Code: "CABLE", Label: "Cable fault", DefaultPriority: api.PriorityP2, IsCableFault: true},
}

// NewOrganisation holds the values that CreateOrganisation takes.
type NewOrganisation struct {
	Name     string
	Centre   api.Position
	Currency string
	TimeZone string
}

// CreateOrganisation adds an organisation with the starter fault codes and no users or asset types.
func CreateOrganisation(db *gorm.DB, input NewOrganisation) (model.Organisation, error) {
	if err := validateTimeZone(input.TimeZone); err != nil {
		return model.Organisation{}, err
	}
	organisation := model.Organisation{
		ID:                 uuid.New(),
		Name:               strings.TrimSpace(input.Name),
		CentreLat:          input.Centre.Lat,
		CentreLng:          input.Centre.Lng,
		AnnualBurningHours: defaultAnnualBurningHours,
		Currency:           input.Currency,
		TimeZone:           input.TimeZone,
	}
	var faultCodes []model.FaultCode
	for index, faultCode := range starterFaultCodes {
		faultCode.ID = uuid.New()
		faultCode.OrgID = organisation.ID
		faultCode.SortOrder = index
		faultCodes = append(faultCodes, faultCode)
	}
	return organisation, db.Transaction(func(transaction *gorm.DB) error {
		if err := transaction.Create(&organisation).Error; err != nil {
			return err
		}
		return transaction.Create(&faultCodes).Error
	})
}
