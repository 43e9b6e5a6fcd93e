-- +goose Up
CREATE TABLE fault_codes (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    code text NOT NULL,
    label text NOT NULL,
    default_priority text NOT NULL CHECK (default_priority IN ('p1', 'p2', 'p3')),
    check_guarantees boolean NOT NULL,
    is_cable_fault boolean NOT NULL DEFAULT false,
    hidden boolean NOT NULL DEFAULT false,
    sort_order integer NOT NULL,
    UNIQUE (org_id, id)
);
CREATE UNIQUE INDEX fault_codes_code_key ON fault_codes (org_id, lower(code));
CREATE UNIQUE INDEX fault_codes_cable_fault_key ON fault_codes (org_id) WHERE is_cable_fault;

CREATE TABLE asset_types (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    name text NOT NULL,
    icon text NOT NULL,
    default_fault_code_id uuid NOT NULL,
    is_lighting boolean NOT NULL,
    is_feeder_pillar boolean NOT NULL,
    created_at timestamptz NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    UNIQUE (org_id, id),
    FOREIGN KEY (org_id, default_fault_code_id) REFERENCES fault_codes (org_id, id)
);
CREATE UNIQUE INDEX asset_types_name_key ON asset_types (org_id, lower(name));

CREATE TABLE field_definitions (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    asset_type_id uuid NOT NULL,
    key text NOT NULL,
    label text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('text', 'number', 'date', 'choice', 'bool')),
    options jsonb NOT NULL,
    former_options jsonb,
    required boolean NOT NULL,
    hidden boolean NOT NULL DEFAULT false,
    sort_order integer NOT NULL,
    CONSTRAINT field_definitions_key_key UNIQUE (asset_type_id, key),
    FOREIGN KEY (org_id, asset_type_id) REFERENCES asset_types (org_id, id) ON DELETE CASCADE
);
CREATE INDEX ON field_definitions (org_id);
CREATE UNIQUE INDEX field_definitions_label_key ON field_definitions (asset_type_id, lower(label));
