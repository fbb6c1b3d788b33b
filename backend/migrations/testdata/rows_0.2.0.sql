-- Rows in every table of release 0.2.0. This file describes a released schema, so never adapt it to a later one.
DO $$
DECLARE
    org       uuid := gen_random_uuid();
    venue     uuid := gen_random_uuid();
    bartender uuid := gen_random_uuid();
    template  uuid := gen_random_uuid();
    owner     uuid := gen_random_uuid();
    staff     uuid := gen_random_uuid();
    session   uuid := gen_random_uuid();
    shift     uuid := gen_random_uuid();
    entry     uuid := gen_random_uuid();
BEGIN
    INSERT INTO organizations VALUES (org, 'Harbor Group', 'EUR', 'Europe/Berlin', '2026-09-30');
    INSERT INTO overtime_rules VALUES (org, '2026-10-05', 2310, 125);
    INSERT INTO venues VALUES (venue, org, 'Harbor Bar', 52.52, 13.405, 150, true), (DEFAULT, org, 'Corner Café', 38.71, -9.14, 80, false);
    INSERT INTO positions VALUES (bartender, org, 'Bartender');
    INSERT INTO shift_templates VALUES (template, org, 'evening', '18:00', '02:00');

    INSERT INTO users (id, org_id, display_name, email, password_hash, role, employee_number, locale, active, preferred_weekly_minutes) VALUES
        (owner, org, 'Olivia Brandt', 'olivia@example.com', 'hash', 'owner', NULL, 'de', true, NULL),
        (staff, org, 'Łucja Żak', 'lucja@example.com', 'hash', 'staff', '007', 'pl', true, 1800),
        (DEFAULT, org, 'Marta Nowak', 'marta@example.com', NULL, 'manager', NULL, NULL, false, NULL);
    INSERT INTO user_venues VALUES (staff, venue);
    INSERT INTO user_positions VALUES (staff, bartender);
    INSERT INTO hourly_rates VALUES (staff, '2026-01-01', 1250), (staff, '2026-10-01', 1350);
    INSERT INTO unavailable_periods VALUES (staff, 1, NULL, NULL), (staff, 5, '22:00', '02:00');
    INSERT INTO audit_log (org_id, actor_id, entity_type, entity_id, action, before, after, created_at)
    VALUES (org, owner, 'user', staff, 'update', '{"role": "manager"}', '{"role": "staff"}', '2026-10-01 09:00Z');

    -- The staff member is signed in to the app, and the owner to the web platform.
    INSERT INTO sessions VALUES (session, staff, 3, now() + interval '90 days'), (DEFAULT, owner, 1, now() + interval '12 hours');
    INSERT INTO device_registrations VALUES (session, staff, 'device token', 'ios', '2026-10-01 09:00Z');
    INSERT INTO password_tokens VALUES (sha256('token'), owner, now() + interval '1 hour');
    INSERT INTO notifications (org_id, user_id, kind, params, ref_type, ref_id, email_at, created_at)
    VALUES (org, staff, 'schedulePublished', '{"count": 1, "texts": {"Venue": "Harbor Bar"}, "dates": {"Week": "2026-10-12"}}',
        'scheduleWeek', '2026-10-12', '2026-10-09 09:15Z', '2026-10-09 09:00Z');

    INSERT INTO shifts (id, org_id, venue_id, user_id, position_id, template_id, date, start_at, end_at, status, note, client_id, created_by) VALUES
        (shift, org, venue, staff, bartender, template, '2026-10-12', '2026-10-12 16:00Z', '2026-10-13 00:00Z', 'published', 'Quiz night', gen_random_uuid(), owner),
        (DEFAULT, org, venue, NULL, bartender, NULL, '2026-10-16', '2026-10-16 08:00Z', '2026-10-16 14:00Z', 'draft', '', NULL, owner);
    INSERT INTO shift_transfers (org_id, shift_id, shift_version, from_user_id, status, note, created_at)
    VALUES (org, shift, 1, staff, 'offered', 'Exam', '2026-10-10 09:00Z');
    INSERT INTO day_off_requests (org_id, user_id, from_date, to_date, type, reason, status, decided_by, decided_at)
    VALUES (org, staff, '2026-11-02', '2026-11-06', 'vacation', 'Kraków', 'approved', owner, '2026-10-10 09:00Z');

    INSERT INTO time_entries (id, org_id, venue_id, user_id, shift_id, work_date, clock_in_at, clock_in_latitude, clock_in_longitude, clock_out_at, status, flags) VALUES
        (entry, org, venue, staff, shift, '2026-10-12', '2026-10-12 16:02Z', 52.5201, 13.4051, '2026-10-13 00:10Z', 'closed', '{offSite}'),
        (DEFAULT, org, venue, staff, NULL, '2026-10-14', '2026-10-14 08:00Z', NULL, NULL, NULL, 'open', '{}');
    INSERT INTO correction_requests (org_id, venue_id, user_id, entry_id, work_date, clock_in_at, clock_out_at, reason)
    VALUES (org, venue, staff, entry, '2026-10-12', '2026-10-12 15:45Z', '2026-10-13 00:10Z', 'Started early');

    INSERT INTO daily_finances VALUES (org, venue, '2026-10-12', 120000, 2, owner, '2026-10-13 09:00Z');
    INSERT INTO expenses VALUES (venue, '2026-10-12', 0, 'drinks', 30000, 'Kegs');
    INSERT INTO issue_reports (org_id, venue_id, user_id, type, title, photo_keys) VALUES (org, venue, staff, 'damage', 'Broken tap', '{a.jpg,b.jpg}');
    INSERT INTO pending_photos VALUES ('c.jpg', '2026-10-14 09:00Z');

    INSERT INTO user_venue_history VALUES (staff, '2026-06-30', '{}'), (staff, '2026-09-15', ARRAY[venue]);
    UPDATE users SET has_used_app = true WHERE id = staff;
    UPDATE day_off_requests SET is_recorded = true;
    INSERT INTO shifts (org_id, venue_id, user_id, position_id, date, start_at, end_at, skipped_end_time, created_by)
    VALUES (org, venue, staff, bartender, '2027-03-27', '2027-03-27 17:00Z', '2027-03-28 01:00Z', '02:00', owner);
END $$;
