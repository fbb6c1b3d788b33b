CREATE TABLE daily_finances (
    org_id        uuid NOT NULL REFERENCES organizations,
    venue_id      uuid NOT NULL REFERENCES venues,
    date          date NOT NULL,
    revenue_cents bigint NOT NULL CHECK (revenue_cents BETWEEN 0 AND 9999999999),
    version       integer NOT NULL DEFAULT 1,
    updated_by    uuid NOT NULL REFERENCES users,
    updated_at    timestamptz NOT NULL,
    PRIMARY KEY (venue_id, date)
);

CREATE TABLE expenses (
    venue_id     uuid NOT NULL,
    date         date NOT NULL,
    line_index   integer NOT NULL CHECK (line_index BETWEEN 0 AND 99),
    category     text NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents BETWEEN 0 AND 9999999999),
    note         text NOT NULL DEFAULT '',
    PRIMARY KEY (venue_id, date, line_index),
    FOREIGN KEY (venue_id, date) REFERENCES daily_finances
);
