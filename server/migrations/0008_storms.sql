-- One row: the storm cells of the newest tracked radar frame, each with its id and past track.
CREATE TABLE storm_frames (
  time timestamptz PRIMARY KEY,
  cells jsonb NOT NULL
);
