-- +goose Up
CREATE TABLE organisations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    centre_lat double precision NOT NULL CHECK (centre_lat BETWEEN -85 AND 85),
    centre_lng double precision NOT NULL CHECK (centre_lng BETWEEN -180 AND 180),
    annual_burning_hours integer NOT NULL CHECK (annual_burning_hours BETWEEN 1 AND 8760),
    currency text NOT NULL,
    time_zone text NOT NULL,
    energy_price_per_kwh numeric(10, 4) CHECK (energy_price_per_kwh >= 0)
);

-- A removed user keeps their row, because history refers to it, and has no organisation to sign in to.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organisations,
    email text NOT NULL,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    role text NOT NULL CHECK (role IN ('admin', 'supervisor', 'operative', 'clerk')),
    token_version integer NOT NULL DEFAULT 0,
    deactivated_at timestamptz,
    removed_at timestamptz,
    UNIQUE (org_id, id),
    CHECK (removed_at IS NULL OR deactivated_at IS NOT NULL)
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE removed_at IS NULL;

CREATE TABLE sign_in_attempts (
    email text NOT NULL,
    client_address text NOT NULL,
    window_started_at timestamptz NOT NULL,
    attempt_count integer NOT NULL,
    PRIMARY KEY (email, client_address)
);
CREATE INDEX ON sign_in_attempts (window_started_at);

CREATE TABLE number_counters (
    org_id uuid NOT NULL REFERENCES organisations,
    name text NOT NULL,
    last_number integer NOT NULL,
    PRIMARY KEY (org_id, name)
);

CREATE TABLE write_results (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    device_created_id uuid NOT NULL,
    result jsonb,
    refusal jsonb,
    PRIMARY KEY (org_id, user_id, device_created_id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id),
    CHECK (num_nonnulls(result, refusal) = 1)
);
