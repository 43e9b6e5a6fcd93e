-- +goose Up
-- changes holds each prior value and each resulting asset version. Only an undo reads it, and it reads all of it.
CREATE TABLE bulk_batches (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    field_key text NOT NULL,
    new_value jsonb,
    asset_count integer NOT NULL CHECK (asset_count > 0),
    changes jsonb NOT NULL,
    applied_by uuid NOT NULL,
    applied_at timestamptz NOT NULL,
    undone_at timestamptz,
    FOREIGN KEY (org_id, applied_by) REFERENCES users (org_id, id)
);
CREATE INDEX ON bulk_batches (org_id, sequence_number);
