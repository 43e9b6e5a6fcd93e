-- +goose Up
-- The time of a duplicate report that was made offline before raised_at and arrived after it.
ALTER TABLE faults ADD COLUMN first_reported_at timestamptz;
