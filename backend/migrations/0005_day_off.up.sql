CREATE TABLE day_off_requests (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id     uuid NOT NULL REFERENCES organizations,
    user_id    uuid NOT NULL REFERENCES users,
    -- Both dates are inclusive.
    from_date  date NOT NULL,
    to_date    date NOT NULL,
    type       text NOT NULL CHECK (type IN ('personal', 'sick', 'vacation')),
    reason     text NOT NULL DEFAULT '',
    status     text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected', 'cancelled')),
    decided_by uuid REFERENCES users,
    decided_at timestamptz,
    comment    text NOT NULL DEFAULT '',
    client_id  uuid,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT day_off_requests_length_check CHECK (to_date - from_date BETWEEN 0 AND 29),
    CONSTRAINT day_off_requests_client_id_key UNIQUE (user_id, client_id),
    CONSTRAINT day_off_requests_overlap EXCLUDE USING gist (user_id WITH =, daterange(from_date, to_date, '[]') WITH &&)
        WHERE (status IN ('pending', 'approved'))
);
CREATE INDEX day_off_requests_user_index ON day_off_requests (user_id, to_date);
CREATE INDEX day_off_requests_organization_index ON day_off_requests (org_id, created_at, id);
CREATE INDEX day_off_requests_date_index ON day_off_requests (org_id, to_date);
CREATE INDEX day_off_requests_pending_index ON day_off_requests (org_id, created_at, id) WHERE status = 'pending';
