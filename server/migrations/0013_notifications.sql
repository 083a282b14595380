-- One row for each notification of a warning for a place. It prevents a second one.
CREATE TABLE notification_log (
  place_id uuid NOT NULL,
  warning_id text NOT NULL,
  -- The number of earlier rows with this place_id and warning_id.
  upgrade_count smallint NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  severity_colour text,
  overrode_quiet boolean NOT NULL,
  -- When the pushes entered the queue.
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (place_id, warning_id, upgrade_count)
);

CREATE INDEX notification_log_user_id_index ON notification_log (user_id);

-- The progress of the fan-out through the saved places in each active area's bounding box.
CREATE TABLE area_scans (
  warning_id text NOT NULL,
  area_key text NOT NULL,
  -- The area's content_hash when match_hash was computed.
  content_hash text NOT NULL,
  -- A hash of the area's code, type, colour and polygon. The scan restarts when it changes.
  match_hash text NOT NULL,
  -- The id, lat and lon of the last scanned place. Null at the start.
  last_place json,
  -- Among equally severe areas the least scanned goes next, so a large one delays no small one.
  scanned_count integer NOT NULL DEFAULT 0,
  is_complete boolean NOT NULL DEFAULT false,
  PRIMARY KEY (warning_id, area_key),
  FOREIGN KEY (warning_id, area_key) REFERENCES warning_areas ON DELETE CASCADE
);

-- A scan pages by this key. It needs id, because the places of one community share coordinates.
DROP INDEX saved_places_position_index;
CREATE INDEX saved_places_position_index ON saved_places (lat, lon, id);

-- Requests to match all of a user's places against the active warnings.
CREATE TABLE user_checks (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Usually the end of quiet hours. Null for an immediate check: nulls never conflict, so a change
  -- made during a running check gets its own row.
  due_at timestamptz,
  UNIQUE (user_id, due_at)
);

CREATE INDEX user_checks_due_at_index ON user_checks (due_at);

-- Triggers request a check in the same transaction as each change that can make a user eligible for
-- an active warning, whichever feature writes it. The argument names the column of the user's id.
CREATE FUNCTION request_user_check() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO user_checks (user_id) VALUES ((to_jsonb(NEW) ->> TG_ARGV[0])::uuid);
  RETURN NULL;
END
$$;

CREATE TRIGGER request_user_check AFTER INSERT OR UPDATE ON saved_places
  FOR EACH ROW EXECUTE FUNCTION request_user_check('user_id');
CREATE TRIGGER request_user_check AFTER INSERT OR UPDATE ON quiet_hours
  FOR EACH ROW EXECUTE FUNCTION request_user_check('user_id');
CREATE TRIGGER request_user_check AFTER INSERT ON devices
  FOR EACH ROW EXECUTE FUNCTION request_user_check('user_id');
CREATE TRIGGER request_user_check AFTER UPDATE OF pro_expires_at ON users
  FOR EACH ROW EXECUTE FUNCTION request_user_check('id');
