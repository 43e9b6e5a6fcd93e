-- +goose Up
-- The assets of one import share created_at, so their references decide which is the latest.
DROP INDEX assets_type_id_created_at_idx;
CREATE INDEX assets_latest_reference_index ON assets (type_id, created_at, length(reference), reference COLLATE "C");
