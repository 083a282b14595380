-- One published step of the lightning density grid. An empty list of cells is a quiet step.
CREATE TABLE lightning_steps (
  time timestamptz PRIMARY KEY,
  -- [{ "lat": 45.42, "lon": -75.7 }, …]
  cells json NOT NULL
);
