CREATE TABLE issue_reports (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id          uuid NOT NULL REFERENCES organizations,
    venue_id        uuid NOT NULL REFERENCES venues,
    user_id         uuid NOT NULL REFERENCES users,
    type            text NOT NULL CHECK (type IN ('lowStock', 'damage')),
    title           text NOT NULL,
    description     text NOT NULL DEFAULT '',
    photo_keys      text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_keys) <= 4),
    status          text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'inProgress', 'resolved')),
    resolution_note text NOT NULL DEFAULT '',
    updated_by      uuid REFERENCES users,
    updated_at      timestamptz,
    client_id       uuid,
    created_at      timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT issue_reports_client_id_key UNIQUE (user_id, client_id)
);
CREATE INDEX issue_reports_venue_index ON issue_reports (venue_id, status, created_at DESC);
CREATE INDEX issue_reports_user_index ON issue_reports (user_id, created_at DESC);

-- Stored photos that no report refers to yet. A row that outlives its upload marks a file to delete.
CREATE TABLE pending_photos (
    key        text PRIMARY KEY,
    created_at timestamptz NOT NULL
);
