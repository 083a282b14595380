-- The latest observation and forecast of each location. Either stays when the provider omits it.
CREATE TABLE aqhi_locations (
  zone_id text PRIMARY KEY,
  name_en text NOT NULL,
  name_fr text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  observation jsonb,
  forecast jsonb
);
