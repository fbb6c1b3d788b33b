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

-- A registration ends with its session, so signing out removes it.
CREATE TABLE device_registrations (
    session_id        uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id           uuid NOT NULL REFERENCES users,
    push_device_token text NOT NULL,
    platform          text NOT NULL,
    updated_at        timestamptz NOT NULL
);
CREATE INDEX device_registrations_token_index ON device_registrations (push_device_token);
