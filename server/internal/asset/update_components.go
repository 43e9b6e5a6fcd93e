package asset

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"lampwright/server/api"
	"lampwright/server/internal/access"
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/claim"
	"lampwright/server/internal/model"
	"lampwright/server/internal/optional"
)

// patchComponents stores the corrections and then the component changes of patch, and adds both to changes.
func patchComponents(scope access.Scope, assetID uuid.UUID, patch api.AssetPatch, changes *changeList) error {
	if len(patch.ComponentCorrections) == 0 && len(patch.ComponentChanges) == 0 {
		return nil
	}
	editor, err := loadComponentEditor(scope, assetID)
	if err != nil {
		return err
	}
	for _, correction := range patch.ComponentCorrections {
		component := editor.findComponent(assetID, correction.ID)
		if component == nil {
			return apperror.NotFound("component", correction.ID)
		}
		before := *component
		if err := editor.correctComponent(component, correction); err != nil {
			return err
		}
		changes.addCorrection(&before, component)
	}
	for _, change := range patch.ComponentChanges {
		result, err := editor.applyChange(assetID, change)
		if err != nil {
			return err
		}
		// A like-for-like replacement is a change although its descriptions are equal.
		*changes = append(*changes, Change{
			AssetID:  assetID,
			FieldKey: string(api.StandardFieldKeyComponent),
			Before:   describeComponent(result.removed),
			After:    describeComponent(result.added),
		})
	}
	if err := editor.save(); err != nil {
		return err
	}
	return claim.CopySuppliers(scope, []uuid.UUID{assetID})
}

func (editor *componentEditor) correctComponent(component *model.Component, correction api.ComponentCorrection) error {
	editor.isModified[component] = true
	component.Kind = optional.GetTrimmedOr(correction.Kind, component.Kind)
	component.Make = optional.GetTrimmedOr(correction.Make, component.Make)
	component.WattageW = optional.GetNullableOr(correction.WattageW, component.WattageW)
	component.Supplier = optional.GetTrimmedOr(correction.Supplier, component.Supplier)
	component.GuaranteeMonths = optional.GetOr(correction.GuaranteeMonths, component.GuaranteeMonths)
	switch {
	case correction.InstalledOn.IsNull():
		component.InstalledOn = nil
	case correction.InstalledOn.IsSpecified():
		component.InstalledOn = new(correction.InstalledOn.MustGet().Time)
		return ValidateInstallationDate("installed_on", *component.InstalledOn)
	}
	return nil
}

// addCorrection records a lantern by the keys that bulk update and import use, and any other component as text.
func (changes *changeList) addCorrection(before, after *model.Component) {
	assetID := before.AssetID
	if !before.IsLantern || before.Kind != after.Kind {
		changes.addStandard(assetID, api.StandardFieldKeyComponent, describeComponent(before), describeComponent(after))
		return
	}
	changes.addStandard(assetID, api.StandardFieldKeyLanternMake, before.Make, after.Make)
	changes.addStandard(assetID, api.StandardFieldKeyLanternWattageW, getWattage(before), getWattage(after))
	changes.addStandard(assetID, api.StandardFieldKeyLanternSupplier, before.Supplier, after.Supplier)
	changes.addStandard(assetID, api.StandardFieldKeyLanternInstalledOn, formatInstalledOn(before), formatInstalledOn(after))
	changes.addStandard(assetID, api.StandardFieldKeyLanternGuaranteeMonths, before.GuaranteeMonths, after.GuaranteeMonths)
}

// describeComponent returns the text that history shows for component, or nil for nil.
func describeComponent(component *model.Component) any {
	if component == nil {
		return nil
	}
	parts := []string{component.Kind, component.Make}
	if component.WattageW != nil {
		parts = append(parts, fmt.Sprintf("%g W", *component.WattageW))
	}
	parts = append(parts, component.Supplier)
	if component.InstalledOn != nil {
		parts = append(parts, "installed "+component.InstalledOn.Format("2 Jan 2006"))
	}
	if component.GuaranteeMonths > 0 {
		parts = append(parts, fmt.Sprintf("%d-month guarantee", component.GuaranteeMonths))
	}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}

func getWattage(component *model.Component) any {
	if component.WattageW == nil {
		return nil
	}
	return *component.WattageW
}

func formatInstalledOn(component *model.Component) any {
	if component.InstalledOn == nil {
		return nil
	}
	return component.InstalledOn.Format(time.DateOnly)
}
