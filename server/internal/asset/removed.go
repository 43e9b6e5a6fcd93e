package asset

import (
	"lampwright/server/internal/apperror"
	"lampwright/server/internal/model"
)

// RequireNotRemoved returns a 409 asset_removed refusal that names the deleted ones among assets.
func RequireNotRemoved(assets []model.Asset) error {
	const maxReferenceCount = 50
	var references []string
	for _, asset := range assets {
		if asset.RemovedAt != nil {
			references = append(references, asset.Reference)
		}
	}
	if len(references) == 0 {
		return nil
	}
	refusal := apperror.Conflict("asset_removed", "asset %q is removed", references[0])
	refusal.Body.References = references[:min(len(references), maxReferenceCount)]
	refusal.Body.Count = new(len(references))
	return refusal
}
