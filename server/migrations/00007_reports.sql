-- +goose Up
-- definition has no foreign keys, so a saved report never prevents deleting an asset type or a field.
CREATE TABLE saved_reports (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    name text NOT NULL,
    definition jsonb NOT NULL
);
CREATE UNIQUE INDEX saved_reports_name_key ON saved_reports (org_id, lower(name));
