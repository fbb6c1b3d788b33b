CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE organizations (
    id                     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name                   text NOT NULL,
    currency               text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    timezone               text NOT NULL,
    payroll_locked_through date,
    created_at             timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE overtime_rules (
    org_id             uuid NOT NULL REFERENCES organizations,
    effective_from     date NOT NULL CHECK (extract(isodow FROM effective_from) = 1),
    threshold_minutes  integer NOT NULL CHECK (threshold_minutes BETWEEN 0 AND 10080),
    multiplier_percent integer NOT NULL CHECK (multiplier_percent BETWEEN 100 AND 500),
    PRIMARY KEY (org_id, effective_from)
);

CREATE TABLE venues (
    id                uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id            uuid NOT NULL REFERENCES organizations,
    name              text NOT NULL,
    latitude          double precision NOT NULL CHECK (latitude BETWEEN -90 AND 90),
    longitude         double precision NOT NULL CHECK (longitude BETWEEN -180 AND 180),
    geofence_radius_m integer NOT NULL DEFAULT 150 CHECK (geofence_radius_m > 0),
    active            boolean NOT NULL DEFAULT true,
    created_at        timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE UNIQUE INDEX venues_name_key ON venues (org_id, lower(name));

CREATE TABLE positions (
    id     uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    name   text NOT NULL
);
CREATE UNIQUE INDEX positions_name_key ON positions (org_id, lower(name));

CREATE TABLE shift_templates (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id     uuid NOT NULL REFERENCES organizations,
    name       text NOT NULL CHECK (name IN ('morning', 'afternoon', 'evening', 'night')),
    start_time time NOT NULL,
    -- An end_time earlier than start_time is on the next day.
    end_time   time NOT NULL,
    UNIQUE (org_id, name)
);

CREATE TABLE users (
    id                         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id                     uuid NOT NULL REFERENCES organizations,
    display_name               text NOT NULL,
    email                      text NOT NULL,
    -- NULL until the invitation is accepted.
    password_hash              text,
    role                       text NOT NULL CHECK (role IN ('owner', 'manager', 'staff')),
    employee_number            text,
    -- NULL until a language is chosen; the app then saves the device's language.
    locale                     text,
    push_enabled               boolean NOT NULL DEFAULT true,
    email_enabled              boolean NOT NULL DEFAULT true,
    shift_reminder_enabled     boolean NOT NULL DEFAULT true,
    clock_out_reminder_enabled boolean NOT NULL DEFAULT true,
    active                     boolean NOT NULL DEFAULT true,
    created_at                 timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT users_email_key UNIQUE (email),
    CONSTRAINT users_employee_number_key UNIQUE (org_id, employee_number)
);

-- Owners have access to every venue; a row here puts a user on the venue's schedule.
CREATE TABLE user_venues (
    user_id  uuid NOT NULL REFERENCES users,
    venue_id uuid NOT NULL REFERENCES venues,
    PRIMARY KEY (user_id, venue_id)
);
CREATE INDEX user_venues_venue_index ON user_venues (venue_id, user_id);

CREATE TABLE user_positions (
    user_id     uuid NOT NULL REFERENCES users,
    position_id uuid NOT NULL REFERENCES positions,
    PRIMARY KEY (user_id, position_id)
);

CREATE TABLE hourly_rates (
    user_id        uuid NOT NULL REFERENCES users,
    effective_from date NOT NULL,
    rate_cents     bigint NOT NULL CHECK (rate_cents BETWEEN 0 AND 9999999999),
    PRIMARY KEY (user_id, effective_from)
);

CREATE TABLE audit_log (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organizations,
    -- NULL for a background job or the command line.
    actor_id    uuid REFERENCES users,
    entity_type text NOT NULL,
    entity_id   text NOT NULL,
    action      text NOT NULL,
    reason      text NOT NULL DEFAULT '',
    before      jsonb,
    after       jsonb,
    created_at  timestamptz NOT NULL
);
CREATE INDEX audit_log_organization_index ON audit_log (org_id, id);
CREATE INDEX audit_log_entity_index ON audit_log (entity_id, id);

CREATE FUNCTION reject_audit_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'audit_log is append-only';
END $$;
CREATE TRIGGER audit_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
    FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_log_change();
