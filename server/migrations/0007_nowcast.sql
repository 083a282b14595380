-- The motion of the echoes up to one radar frame. Forecasts are computed from it on demand.
CREATE TABLE nowcast_runs (
  -- A hash of the input frames' raster ids. It appears in tile URLs.
  id text PRIMARY KEY,
  run_number bigint GENERATED ALWAYS AS IDENTITY,
  -- The newest input frame.
  raster_id text NOT NULL REFERENCES radar_frames ON DELETE CASCADE,
  generated_at timestamptz NOT NULL,
  -- The pixel window that the motion covers.
  grid jsonb NOT NULL,
  -- Pixels per minute, as one 32-bit float per motion cell in row-major order.
  motion_x bytea NOT NULL,
  motion_y bytea NOT NULL
);
