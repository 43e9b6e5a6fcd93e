-- +goose Up
-- The column and row of the Web Mercator tile at zoom 18. Shifting them right gives the tile at a lower zoom.
CREATE FUNCTION calculate_cell_x(lng double precision) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN least(floor((lng + 180) / 360 * 262144), 262143);

CREATE FUNCTION calculate_cell_y(lat double precision) RETURNS integer
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN floor((1 - asinh(tan(radians(lat))) / pi()) / 2 * 262144);

ALTER TABLE assets
    ADD COLUMN cell_x integer NOT NULL GENERATED ALWAYS AS (calculate_cell_x(lng)) STORED,
    ADD COLUMN cell_y integer NOT NULL GENERATED ALWAYS AS (calculate_cell_y(lat)) STORED,
    DROP COLUMN search_text,
    -- Every word has a space on both sides, the reference is the first word, and a tab precedes the location description.
    ADD COLUMN search_text text NOT NULL GENERATED ALWAYS AS (
        normalise_search_text(' ' || replace(reference, ' ', '') || ' ' || street || E' \t ' || location_description || ' ')
    ) STORED;

CREATE INDEX assets_cell_index ON assets (org_id, cell_x, cell_y) WHERE removed_at IS NULL;
CREATE INDEX assets_search_index ON assets USING gin (search_text gin_trgm_ops) WHERE removed_at IS NULL;
CREATE INDEX assets_street_index ON assets (normalise_search_text(' ' || street || ' ')) WHERE removed_at IS NULL;
ANALYZE assets;
