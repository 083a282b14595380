-- True from the start of a poll until its outcome is recorded. A poll that finds it true follows
-- an interrupted one, which may have stored data without increasing the revision.
ALTER TABLE feed_states ADD COLUMN is_polling boolean NOT NULL DEFAULT false;
