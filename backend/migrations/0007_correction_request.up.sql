CREATE TABLE correction_requests (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id       uuid NOT NULL REFERENCES organizations,
    venue_id     uuid NOT NULL REFERENCES venues,
    user_id      uuid NOT NULL REFERENCES users,
    -- NULL for a missing entry, until approval creates it.
    entry_id     uuid REFERENCES time_entries,
    work_date    date NOT NULL,
    clock_in_at  timestamptz NOT NULL,
    clock_out_at timestamptz NOT NULL,
    reason       text NOT NULL,
    status       text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    decided_by   uuid REFERENCES users,
    decided_at   timestamptz,
    comment      text NOT NULL DEFAULT '',
    client_id    uuid,
    created_at   timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT correction_requests_order_check CHECK (clock_out_at > clock_in_at),
    CONSTRAINT correction_requests_client_id_key UNIQUE (user_id, client_id)
);
CREATE INDEX correction_requests_venue_index ON correction_requests (venue_id, status, work_date);
CREATE INDEX correction_requests_user_index ON correction_requests (user_id, created_at DESC);
CREATE UNIQUE INDEX correction_requests_pending_key ON correction_requests (entry_id) WHERE status = 'pending';
