INSERT INTO organisations (id, name, centre_lat, centre_lng, annual_burning_hours, currency, time_zone)
VALUES (gen_random_uuid(), 'Borough', 51.5, -0.1, 4100, 'GBP', 'Europe/London');

INSERT INTO fault_codes (id, org_id, code, label, default_priority, check_guarantees, sort_order)
SELECT gen_random_uuid(), id, 'OUT', 'Light out', 'p2', true, 0 FROM organisations;

INSERT INTO asset_types (id, org_id, name, icon, default_fault_code_id, is_lighting, is_feeder_pillar, created_at)
SELECT gen_random_uuid(), org_id, 'Column', 'column', id, true, false, now() FROM fault_codes;

INSERT INTO assets (id, org_id, type_id, reference, lat, lng, created_at, updated_at)
SELECT gen_random_uuid(), org_id, id, reference, 51.5, -0.1, now(), now()
FROM asset_types, unnest(ARRAY['twin', 'replaced', 'unknown']) AS reference;

INSERT INTO components (id, org_id, asset_id, kind, wattage_w, removed_on, created_at)
SELECT gen_random_uuid(), org_id, id, 'Lantern', wattage_w, removed_on, now()
FROM assets JOIN (
    VALUES ('twin', 35, NULL), ('twin', 35, NULL), ('replaced', 70, current_date), ('replaced', 40, NULL), ('unknown', NULL, NULL)
) AS lanterns (reference, wattage_w, removed_on) USING (reference);
