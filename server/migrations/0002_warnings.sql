-- One row for each area of each alert, kept for 30 days after the area ends.
CREATE TABLE warning_areas (
  warning_id text NOT NULL,
  -- The zone id, or a hash of the geometry for a polygon drawn by a forecaster.
  area_key text NOT NULL,
  code text NOT NULL,
  type text NOT NULL,
  event_en text NOT NULL,
  event_fr text NOT NULL,
  zone_id text,
  name_en text,
  name_fr text,
  severity_colour text,
  text_en text NOT NULL,
  text_fr text NOT NULL,
  issued_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  hazard_starts_at timestamptz,
  hazard_ends_at timestamptz,
  -- GeoJSON MultiPolygons: the issuer's, for matching, and a simplified one, for drawing only.
  polygon json NOT NULL,
  simplified_polygon json NOT NULL,
  -- x is longitude and y is latitude.
  bounding_box box NOT NULL,
  -- A hash of the parsed record, so that a poll rewrites only the rows that changed.
  content_hash text NOT NULL,
  -- Consecutive complete polls that did not list the area.
  missed_poll_count integer NOT NULL DEFAULT 0,
  first_seen_at timestamptz NOT NULL,
  -- Null while the area is active.
  ended_at timestamptz,
  PRIMARY KEY (warning_id, area_key)
);

CREATE INDEX warning_areas_ended_at_index ON warning_areas (ended_at);
CREATE INDEX warning_areas_bounding_box_index ON warning_areas USING gist (bounding_box);

-- What is known of each record that the last complete poll could not read.
CREATE TABLE unreadable_alerts (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  warning_id text,
  province text,
  polygon json
);
