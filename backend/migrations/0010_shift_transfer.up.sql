-- A request to give a published shift to another employee: an offer of one's own shift, or a claim of an unassigned one.
CREATE TABLE shift_transfers (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id        uuid NOT NULL REFERENCES organizations,
    shift_id      uuid NOT NULL REFERENCES shifts,
    -- An offered or pending transfer has expired once the shift has another version or has started.
    shift_version integer NOT NULL,
    -- NULL for a claim of an unassigned shift.
    from_user_id  uuid REFERENCES users,
    -- NULL until a colleague accepts the offer.
    to_user_id    uuid REFERENCES users,
    status        text NOT NULL CHECK (status IN ('offered', 'pending', 'approved', 'rejected', 'cancelled')),
    note          text NOT NULL DEFAULT '',
    decided_by    uuid REFERENCES users,
    comment       text NOT NULL DEFAULT '',
    client_id     uuid,
    created_at    timestamptz NOT NULL,
    CONSTRAINT shift_transfers_users_check CHECK (from_user_id IS DISTINCT FROM to_user_id),
    CONSTRAINT shift_transfers_recipient_check CHECK (status = 'cancelled' OR (status = 'offered') = (to_user_id IS NULL)),
    CONSTRAINT shift_transfers_client_id_key UNIQUE (from_user_id, client_id)
);
CREATE UNIQUE INDEX shift_transfers_active_key ON shift_transfers (shift_id, shift_version) WHERE status IN ('offered', 'pending');
CREATE INDEX shift_transfers_shift_index ON shift_transfers (shift_id);
CREATE INDEX shift_transfers_recipient_index ON shift_transfers (to_user_id);
CREATE INDEX shift_transfers_organization_index ON shift_transfers (org_id, created_at);
