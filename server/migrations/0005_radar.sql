-- An immutable grid of rate and type codes.
CREATE TABLE radar_rasters (
  id text PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('observed', 'coverage'))
);

-- The non-empty 256 px blocks of a raster and of its overviews, addressed like map tiles.
CREATE TABLE radar_blocks (
  raster_id text NOT NULL REFERENCES radar_rasters ON DELETE CASCADE,
  zoom smallint NOT NULL,
  x smallint NOT NULL,
  y smallint NOT NULL,
  data bytea NOT NULL,
  PRIMARY KEY (raster_id, zoom, x, y)
);
-- The data is already compressed.
ALTER TABLE radar_blocks ALTER COLUMN data SET STORAGE EXTERNAL;

CREATE TABLE radar_frames (
  raster_id text PRIMARY KEY REFERENCES radar_rasters ON DELETE CASCADE,
  time timestamptz NOT NULL,
  coverage_id text NOT NULL REFERENCES radar_rasters,
  -- The steps of the type and coverage layers that were used. Null if the layer was unavailable.
  type_time timestamptz,
  coverage_time timestamptz,
  coverage_polarity text CHECK (coverage_polarity IN ('paints-covered', 'paints-uncovered')),
  -- A replaced version stays for clients that still hold its tile URL.
  is_replaced boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX radar_frames_time ON radar_frames (time) WHERE NOT is_replaced;
