-- The push token of a signed-in phone. Ending the session deletes it.
CREATE TABLE devices (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  environment text NOT NULL CHECK (environment IN ('development', 'production')),
  updated_at timestamptz NOT NULL
);

CREATE INDEX devices_user_id_index ON devices (user_id);

-- One row for each push that a device has yet to receive. A pg-boss job holds only a batch_id, so
-- deleting a device deletes all that is queued for it.
CREATE TABLE pending_pushes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  payload json NOT NULL,
  queue_name text NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  -- A push is either in a batch or waiting for retry_at.
  batch_id uuid,
  retry_at timestamptz,
  CHECK ((batch_id IS NULL) <> (retry_at IS NULL))
);

CREATE INDEX pending_pushes_device_id_index ON pending_pushes (device_id);
CREATE INDEX pending_pushes_batch_id_index ON pending_pushes (batch_id);
CREATE INDEX pending_pushes_retry_index ON pending_pushes (queue_name, retry_at)
  WHERE retry_at IS NOT NULL;
