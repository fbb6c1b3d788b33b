-- NULL for no preference.
ALTER TABLE users ADD COLUMN preferred_weekly_minutes integer CHECK (preferred_weekly_minutes > 0);

-- The weekly recurring times at which a user cannot work.
CREATE TABLE unavailable_periods (
    user_id    uuid NOT NULL REFERENCES users,
    -- ISO 8601: 1 is Monday.
    weekday    integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    -- Both are NULL for the whole day. An end_time earlier than start_time is on the next day.
    start_time time,
    end_time   time,
    CHECK ((start_time IS NULL) = (end_time IS NULL) AND start_time <> end_time)
);
CREATE INDEX unavailable_periods_user_index ON unavailable_periods (user_id);
