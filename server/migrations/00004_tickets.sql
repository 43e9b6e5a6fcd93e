-- +goose Up
CREATE TABLE cable_faults (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    number integer NOT NULL,
    status text NOT NULL CHECK (status IN ('reported', 'located', 'repaired', 'closed')),
    section_note text NOT NULL DEFAULT '',
    authority_ref text NOT NULL DEFAULT '',
    raised_by uuid NOT NULL,
    raised_at timestamptz NOT NULL,
    closed_at timestamptz,
    PRIMARY KEY (id, org_id),
    UNIQUE (org_id, number),
    FOREIGN KEY (org_id, raised_by) REFERENCES users (org_id, id),
    CHECK ((status = 'closed') = (closed_at IS NOT NULL))
);

CREATE TABLE cable_fault_assets (
    org_id uuid NOT NULL,
    cable_fault_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    PRIMARY KEY (cable_fault_id, asset_id),
    FOREIGN KEY (org_id, cable_fault_id) REFERENCES cable_faults (org_id, id),
    FOREIGN KEY (org_id, asset_id) REFERENCES assets (org_id, id)
);

CREATE TABLE tickets (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    number integer NOT NULL,
    status text NOT NULL CHECK (status IN ('new', 'assigned', 'in_progress', 'completed', 'cancelled')),
    priority text NOT NULL CHECK (priority IN ('p1', 'p2', 'p3')),
    assignee_id uuid,
    cable_fault_id uuid,
    instructions text NOT NULL DEFAULT '',
    cancel_reason text,
    needs_review boolean NOT NULL DEFAULT false,
    is_duplicate boolean NOT NULL DEFAULT false,
    version integer NOT NULL DEFAULT 1,
    created_by uuid NOT NULL,
    created_at timestamptz NOT NULL,
    due_at timestamptz NOT NULL,
    closed_at timestamptz,
    PRIMARY KEY (id, org_id),
    UNIQUE (org_id, number),
    FOREIGN KEY (org_id, assignee_id) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, created_by) REFERENCES users (org_id, id),
    FOREIGN KEY (org_id, cable_fault_id) REFERENCES cable_faults (org_id, id),
    CHECK ((status IN ('completed', 'cancelled')) = (closed_at IS NOT NULL))
);
CREATE INDEX ON tickets (org_id, due_at, number) WHERE closed_at IS NULL;
CREATE INDEX ON tickets (assignee_id, due_at, number) WHERE closed_at IS NULL;
CREATE INDEX ON tickets (org_id, closed_at, number) WHERE closed_at IS NOT NULL;
CREATE INDEX ON tickets (assignee_id, closed_at, number) WHERE closed_at IS NOT NULL;
CREATE INDEX ON tickets (org_id) WHERE needs_review;
CREATE INDEX ON tickets (cable_fault_id) WHERE cable_fault_id IS NOT NULL;

-- A former assignee can still upload work that they did before their device learned of the reassignment.
CREATE TABLE ticket_former_assignees (
    org_id uuid NOT NULL,
    ticket_id uuid NOT NULL,
    user_id uuid NOT NULL,
    PRIMARY KEY (ticket_id, user_id),
    FOREIGN KEY (org_id, ticket_id) REFERENCES tickets (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users (org_id, id)
);

-- An asset is outstanding on an open ticket while done_at is null.
CREATE TABLE ticket_assets (
    org_id uuid NOT NULL,
    ticket_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    done_at timestamptz,
    PRIMARY KEY (ticket_id, asset_id, org_id),
    FOREIGN KEY (org_id, ticket_id) REFERENCES tickets (org_id, id),
    FOREIGN KEY (org_id, asset_id) REFERENCES assets (org_id, id)
);
CREATE INDEX ON ticket_assets (asset_id);

CREATE TABLE work_records (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    ticket_id uuid NOT NULL,
    asset_id uuid NOT NULL,
    work_type text NOT NULL,
    notes text NOT NULL DEFAULT '',
    component_changes jsonb NOT NULL DEFAULT '[]',
    readings jsonb NOT NULL DEFAULT '[]',
    needs_return_visit boolean NOT NULL DEFAULT false,
    review_reason text,
    done_by uuid NOT NULL,
    done_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (org_id, ticket_id) REFERENCES tickets (org_id, id),
    FOREIGN KEY (org_id, asset_id) REFERENCES assets (org_id, id),
    FOREIGN KEY (org_id, done_by) REFERENCES users (org_id, id)
);
CREATE INDEX ON work_records (ticket_id);
CREATE INDEX ON work_records (asset_id, done_at);

CREATE TABLE photos (
    id uuid NOT NULL,
    org_id uuid NOT NULL,
    work_record_id uuid NOT NULL,
    storage_key text NOT NULL,
    content_type text NOT NULL,
    size_bytes bigint NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (id, org_id),
    FOREIGN KEY (org_id, work_record_id) REFERENCES work_records (org_id, id)
);
CREATE INDEX ON photos (work_record_id);
