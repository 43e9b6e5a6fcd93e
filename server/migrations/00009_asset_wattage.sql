-- +goose Up
-- The sum over the asset's active components, or null if none has a wattage. It spares the energy report a join.
ALTER TABLE assets ADD COLUMN total_wattage_w double precision;

UPDATE assets SET total_wattage_w = totals.wattage_w
FROM (
    SELECT org_id, asset_id, sum(wattage_w::numeric) AS wattage_w FROM components
    WHERE removed_on IS NULL AND wattage_w IS NOT NULL
    GROUP BY org_id, asset_id
) AS totals
WHERE assets.id = totals.asset_id AND assets.org_id = totals.org_id;
