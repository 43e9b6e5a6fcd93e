-- +goose Up
CREATE TABLE tile_archives (
    org_id uuid PRIMARY KEY REFERENCES organisations,
    id uuid NOT NULL,
    size_bytes bigint NOT NULL,
    west double precision NOT NULL,
    south double precision NOT NULL,
    east double precision NOT NULL,
    north double precision NOT NULL,
    uploaded_at timestamptz NOT NULL
);

-- Written outside the import's transaction, so that any server process can report it.
-- A row counts only while the transaction with transaction_id runs, so a killed import leaves no progress.
CREATE TABLE import_progress (
    org_id uuid PRIMARY KEY REFERENCES organisations,
    transaction_id xid NOT NULL,
    processed_row_count integer NOT NULL,
    row_count integer NOT NULL
);
