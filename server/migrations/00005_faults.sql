-- +goose Up
-- ticket_id is the ticket that holds or fixed the fault. ticket_faults also keeps its earlier tickets.
CREATE TABLE faults (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    number integer NOT NULL,
    asset_id uuid NOT NULL,
    fault_code_id uuid NOT NULL,
    priority text NOT NULL CHECK (priority IN ('p1', 'p2', 'p3')),
    source text NOT NULL CHECK (source IN ('staff', 'public', 'inspection')),
    status text NOT NULL CHECK (status IN ('open', 'ticketed', 'fixed', 'cancelled')),
    ticket_id uuid,
    cable_fault_id uuid,
    cancel_reason text,
    review_reason text,
    raised_by uuid NOT NULL,
    raised_at timestamptz NOT NULL,
    fixed_at timestamptz,
    PRIMARY KEY (id, org_id),
    UNIQUE (org_id, number),
    FOREIGN KEY (org_id, asset_id) REFERENCES assets (org_id, id),
    FOREIGN KEY (org_id, fault_code_id) REFERENCES fault_codes (org_id, id),
    FOREIGN KEY (org_id, ticket_id) REFERENCES tickets (org_id, id),
    FOREIGN KEY (org_id, cable_fault_id) REFERENCES cable_faults (org_id, id),
    FOREIGN KEY (org_id, raised_by) REFERENCES users (org_id, id),
    CHECK ((status = 'fixed') = (fixed_at IS NOT NULL)),
    CHECK (status <> 'ticketed' OR ticket_id IS NOT NULL)
);
CREATE INDEX ON faults (asset_id, raised_at);
CREATE INDEX ON faults (org_id, status, priority, raised_at, number) WHERE status IN ('open', 'ticketed');
CREATE INDEX ON faults (org_id, raised_at, number);
CREATE INDEX ON faults (cable_fault_id) WHERE cable_fault_id IS NOT NULL;

CREATE TABLE ticket_faults (
    org_id uuid NOT NULL,
    ticket_id uuid NOT NULL,
    fault_id uuid NOT NULL,
    PRIMARY KEY (ticket_id, fault_id, org_id),
    FOREIGN KEY (org_id, ticket_id) REFERENCES tickets (org_id, id),
    FOREIGN KEY (org_id, fault_id) REFERENCES faults (org_id, id)
);

-- id is the id that a device gave to a report that was refused as a duplicate of fault_id.
CREATE TABLE duplicate_reports (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    fault_id uuid NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (org_id, fault_id) REFERENCES faults (org_id, id)
);

CREATE TABLE fault_notes (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL,
    fault_id uuid NOT NULL,
    text text NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (org_id, fault_id) REFERENCES faults (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES users (org_id, id)
);
CREATE INDEX ON fault_notes (fault_id);

CREATE TABLE claims (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    component_id uuid NOT NULL,
    fault_id uuid NOT NULL,
    supplier text NOT NULL,
    status text NOT NULL CHECK (status IN ('flagged', 'accepted', 'rejected', 'recovered')),
    reason text NOT NULL DEFAULT '',
    amount numeric(14, 4) CHECK (amount >= 0),
    created_at timestamptz NOT NULL,
    decided_at timestamptz,
    UNIQUE (fault_id, component_id, org_id),
    FOREIGN KEY (org_id, component_id) REFERENCES components (org_id, id),
    FOREIGN KEY (org_id, fault_id) REFERENCES faults (org_id, id),
    CHECK ((status = 'recovered') = (amount IS NOT NULL)),
    CHECK (status <> 'rejected' OR reason <> '')
);
CREATE INDEX ON claims (org_id, created_at, id);
CREATE INDEX ON claims (org_id, status, created_at, id);
CREATE INDEX ON claims (component_id);
