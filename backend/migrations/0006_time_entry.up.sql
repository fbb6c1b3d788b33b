CREATE TABLE time_entries (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id               uuid NOT NULL REFERENCES organizations,
    venue_id             uuid NOT NULL REFERENCES venues,
    user_id              uuid NOT NULL REFERENCES users,
    shift_id             uuid REFERENCES shifts,
    -- The local date of clock_in_at when it was recorded, so a later timezone change moves nothing.
    work_date            date NOT NULL,
    client_id            uuid NOT NULL DEFAULT gen_random_uuid(),
    clock_in_at          timestamptz NOT NULL,
    clock_in_latitude    double precision,
    clock_in_longitude   double precision,
    clock_in_accuracy_m  double precision,
    clock_in_distance_m  double precision,
    clock_in_synced_at   timestamptz,
    clock_out_client_id  uuid,
    clock_out_at         timestamptz,
    clock_out_latitude   double precision,
    clock_out_longitude  double precision,
    clock_out_accuracy_m double precision,
    clock_out_distance_m double precision,
    clock_out_synced_at  timestamptz,
    status               text NOT NULL CHECK (status IN ('open', 'closed', 'corrected', 'voided')),
    -- Review flags that no manager has cleared yet.
    flags                text[] NOT NULL DEFAULT '{}'
        CHECK (flags <@ ARRAY['offSite', 'missedClockOut', 'lateClockOut', 'clockSkew', 'mockLocation']),
    corrected_by         uuid REFERENCES users,
    correction_reason    text NOT NULL DEFAULT '',
    version              integer NOT NULL DEFAULT 1,
    CONSTRAINT time_entries_order_check CHECK (clock_out_at >= clock_in_at),
    CONSTRAINT time_entries_open_check CHECK (status = 'voided' OR (status = 'open') = (clock_out_at IS NULL)),
    CONSTRAINT time_entries_client_id_key UNIQUE (user_id, client_id),
    -- An open entry's range is unbounded, so this also allows at most one open entry.
    CONSTRAINT time_entries_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(clock_in_at, clock_out_at) WITH &&)
        WHERE (status <> 'voided')
);
CREATE UNIQUE INDEX time_entries_open_key ON time_entries (user_id) WHERE status = 'open';
CREATE INDEX time_entries_user_index ON time_entries (user_id, work_date);
CREATE INDEX time_entries_venue_index ON time_entries (venue_id, work_date);
-- Without it, the foreign key scans the whole table for each deleted draft.
CREATE INDEX time_entries_shift_index ON time_entries (shift_id);
CREATE INDEX time_entries_unsettled_index ON time_entries (venue_id, work_date) WHERE status = 'open' OR flags <> '{}';
CREATE INDEX time_entries_coordinates_index ON time_entries (clock_in_at)
    WHERE clock_in_latitude IS NOT NULL OR clock_out_latitude IS NOT NULL;
