-- Without these, each foreign key scans its whole table when a position is deleted.
CREATE INDEX shifts_position_index ON shifts (position_id);
CREATE INDEX user_positions_position_index ON user_positions (position_id);

-- Set by the first sign-in to the app. Unlike a session, it outlives signing out.
ALTER TABLE users ADD COLUMN has_used_app boolean NOT NULL DEFAULT false;
-- A session of the web platform lasts 12 hours, so a longer one belongs to the app.
UPDATE users SET has_used_app = true WHERE id IN (SELECT user_id FROM sessions WHERE expires_at > now() + interval '12 hours');
