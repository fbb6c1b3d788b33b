CREATE TABLE shifts (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id      uuid NOT NULL REFERENCES organizations,
    venue_id    uuid NOT NULL REFERENCES venues,
    -- NULL for an unassigned shift.
    user_id     uuid REFERENCES users,
    position_id uuid NOT NULL REFERENCES positions,
    template_id uuid REFERENCES shift_templates,
    -- The local date of start_at.
    date        date NOT NULL,
    start_at    timestamptz NOT NULL,
    end_at      timestamptz NOT NULL,
    status      text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'cancelled')),
    note        text NOT NULL DEFAULT '',
    version     integer NOT NULL DEFAULT 1,
    client_id   uuid,
    created_by  uuid NOT NULL REFERENCES users,
    CONSTRAINT shifts_length_check CHECK (end_at - start_at BETWEEN interval '1 hour' AND interval '16 hours'),
    CONSTRAINT shifts_published_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(start_at, end_at) WITH &&)
        WHERE (status = 'published')
);
CREATE UNIQUE INDEX shifts_client_id_key ON shifts (created_by, client_id) WHERE client_id IS NOT NULL;
CREATE INDEX shifts_venue_index ON shifts (venue_id, date);
CREATE INDEX shifts_user_index ON shifts (user_id, date);
