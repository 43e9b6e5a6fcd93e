-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Removes case, accents and the punctuation that people type inconsistently. Search terms get the same treatment.
CREATE FUNCTION normalise_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(
    translate(
        lower(regexp_replace(normalize(input, NFKD), '[\u0300-\u036f\u2010-\u2019''.,/#-]', '', 'g')),
        'øłđı', 'oldi'
    ),
    'ß', 'ss'
);

-- The normalised term with the wildcards of LIKE escaped.
CREATE FUNCTION escape_search_term(term text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(normalise_search_text(term), '[\\%_]', '\\\&', 'g');

-- No index mentions status or version, and pages keep free space, so a status change is a HOT update.
CREATE TABLE assets (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    type_id uuid NOT NULL,
    reference text NOT NULL CHECK (reference <> '' AND reference = btrim(reference)),
    lat double precision NOT NULL CHECK (lat BETWEEN -85 AND 85),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    street text NOT NULL DEFAULT '',
    location_description text NOT NULL DEFAULT '',
    status text NOT NULL DEFAULT 'ok' CHECK (status IN ('ok', 'faulty', 'in_work', 'removed')),
    custom jsonb NOT NULL DEFAULT '{}' CHECK (jsonb_typeof(custom) = 'object'),
    circuit_id uuid,
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    removed_at timestamptz,
    -- Every word has a space on both sides, and the reference is the first word.
    search_text text NOT NULL GENERATED ALWAYS AS (
        normalise_search_text(' ' || replace(reference, ' ', '') || ' ' || street || ' ' || location_description || ' ')
    ) STORED,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (org_id, type_id) REFERENCES asset_types (org_id, id),
    FOREIGN KEY (org_id, circuit_id) REFERENCES assets (org_id, id)
) WITH (fillfactor = 80);
CREATE UNIQUE INDEX assets_reference_key ON assets (org_id, lower(reference)) WHERE removed_at IS NULL;
CREATE INDEX assets_position_index ON assets USING gist (point(lng, lat)) WHERE removed_at IS NULL;
CREATE INDEX assets_search_index ON assets USING gin (search_text gin_trgm_ops) WHERE removed_at IS NULL;
CREATE INDEX ON assets (type_id, created_at);
CREATE INDEX ON assets (circuit_id) WHERE circuit_id IS NOT NULL;

CREATE TABLE components (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    kind text NOT NULL,
    make text NOT NULL DEFAULT '',
    wattage_w double precision CHECK (wattage_w >= 0),
    supplier text NOT NULL DEFAULT '',
    installed_on date,
    guarantee_months integer NOT NULL DEFAULT 0 CHECK (guarantee_months BETWEEN 0 AND 600),
    removed_on date,
    replaced_component_id uuid,
    created_at timestamptz NOT NULL,
    is_lantern boolean NOT NULL GENERATED ALWAYS AS (kind ILIKE '%lantern%') STORED,
    -- Interval addition clamps to the end of the month.
    guarantee_ends_on date GENERATED ALWAYS AS (
        CASE WHEN guarantee_months > 0 THEN (installed_on + make_interval(months => guarantee_months))::date END
    ) STORED,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (org_id, asset_id) REFERENCES assets (org_id, id),
    FOREIGN KEY (org_id, replaced_component_id) REFERENCES components (org_id, id)
);
CREATE INDEX ON components (asset_id);
CREATE INDEX ON components (org_id, created_at);

CREATE TABLE asset_changes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    field_key text NOT NULL,
    before_value jsonb,
    after_value jsonb,
    source text NOT NULL CHECK (source IN ('edit', 'work', 'bulk_update', 'bulk_undo', 'import')),
    review_reason text,
    changed_by uuid NOT NULL,
    changed_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, asset_id) REFERENCES assets (org_id, id),
    FOREIGN KEY (org_id, changed_by) REFERENCES users (org_id, id)
);
CREATE INDEX ON asset_changes (asset_id, changed_at);
