-- The time as it was entered, if a DST change skipped it and start_at or end_at is therefore later.
ALTER TABLE shifts ADD COLUMN skipped_start_time time, ADD COLUMN skipped_end_time time;

-- True if a manager recorded the absence, false if the employee requested it.
ALTER TABLE day_off_requests ADD COLUMN is_recorded boolean NOT NULL DEFAULT false;
UPDATE day_off_requests SET is_recorded = true
WHERE id::text IN (SELECT entity_id FROM audit_log WHERE entity_type = 'dayOff' AND action = 'record');

-- A row holds a user's venues from the day after their previous row through through_date.
-- user_venues applies after their last row.
CREATE TABLE user_venue_history (
    user_id      uuid NOT NULL REFERENCES users,
    through_date date NOT NULL,
    -- Empty while the user was inactive.
    venue_ids    uuid[] NOT NULL,
    PRIMARY KEY (user_id, through_date)
);

-- Earlier moves, deactivations and reactivations are in the audit log. The venues before one of
-- them are those before the next update from then on or, without one, the current ones.
WITH changes AS (
    SELECT id, entity_id::uuid AS user_id, action, (created_at AT TIME ZONE 'UTC')::date AS date,
        ARRAY(SELECT jsonb_array_elements_text(nullif(before -> 'venueIds', 'null'))::uuid) AS previous_venue_ids
    FROM audit_log
    WHERE entity_type = 'user'
        AND (action IN ('deactivate', 'reactivate') OR action = 'update' AND before -> 'venueIds' <> after -> 'venueIds')
)
INSERT INTO user_venue_history
SELECT DISTINCT ON (user_id, date) user_id, date, CASE WHEN action = 'reactivate' THEN '{}' ELSE coalesce(
    (SELECT previous_venue_ids FROM changes AS later
        WHERE later.user_id = changes.user_id AND later.id >= changes.id AND later.action = 'update' ORDER BY later.id LIMIT 1),
    ARRAY(SELECT venue_id FROM user_venues WHERE user_id = changes.user_id)) END
FROM changes ORDER BY user_id, date, id;
