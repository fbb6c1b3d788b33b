CREATE TABLE notifications (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id     uuid NOT NULL REFERENCES organizations,
    user_id    uuid NOT NULL REFERENCES users,
    kind       text NOT NULL,
    params     jsonb NOT NULL,
    ref_type   text NOT NULL,
    ref_id     text NOT NULL,
    read_at    timestamptz,
    -- When the notification is e-mailed if it is still unread; NULL when no e-mail is outstanding.
    email_at   timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_user_index ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX notifications_email_index ON notifications (email_at) WHERE email_at IS NOT NULL;

CREATE TABLE device_registrations (
    push_device_token text PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users,
    platform          text NOT NULL,
    updated_at        timestamptz NOT NULL
);
