-- The latest weather of each community. Each json column is the field of that name in GET /weather.
CREATE TABLE community_weather (
  code text PRIMARY KEY,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  -- When the provider last rewrote the record.
  updated_at timestamptz NOT NULL,
  community json NOT NULL,
  observation json,
  hourly json,
  daily json,
  sunrise_at json,
  sunset_at json
);
