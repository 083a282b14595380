-- One row for each purchase, so a purchase belongs to one account.
CREATE TABLE subscriptions (
  store text NOT NULL CHECK (store IN ('app-store', 'google-play')),
  -- On Google Play, the purchase token.
  original_transaction_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  is_sandbox boolean NOT NULL,
  -- The purchase that this one supersedes, after a plan change or a new sign-up on Google Play.
  replaced_transaction_id text,
  plan text NOT NULL CHECK (plan IN ('monthly', 'yearly')),
  status text NOT NULL CHECK (status IN ('active', 'grace', 'expired')),
  will_renew boolean NOT NULL,
  expires_at timestamptz NOT NULL,
  -- users.pro_expires_at is the latest of these among the user's current_subscriptions.
  access_ends_at timestamptz,
  -- The start of the store query that this row holds the answer to.
  checked_at timestamptz NOT NULL,
  next_check_at timestamptz,
  PRIMARY KEY (store, original_transaction_id)
);

CREATE INDEX subscriptions_user_id_index ON subscriptions (user_id);
CREATE INDEX subscriptions_replaced_index ON subscriptions (store, replaced_transaction_id);
CREATE INDEX subscriptions_next_check_at_index ON subscriptions (next_check_at);

CREATE VIEW current_subscriptions AS
SELECT *
FROM subscriptions
WHERE NOT EXISTS (
  SELECT
  FROM subscriptions AS successors
  WHERE successors.store = subscriptions.store
    AND successors.replaced_transaction_id = subscriptions.original_transaction_id
);
