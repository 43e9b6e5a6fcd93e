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
CREATE TABLE import_progress (
    org_id uuid PRIMARY KEY REFERENCES organisations,
    processed_row_count integer NOT NULL,
    row_count integer NOT NULL
);
