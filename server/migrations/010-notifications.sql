CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Shared by all recipients of one event, so that one NOTIFY and one job deliver to all of them.
  batch_key text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  -- How many dates of a series the item covers.
  shift_count integer NOT NULL DEFAULT 1,
  -- The link columns have no foreign keys: checking them would dominate a 5,000-row fan-out.
  shift_id uuid,
  branch_id uuid,
  conversation_id uuid,
  ticket_id uuid,
  -- The user whom the text names. Deleting that account deletes the item.
  named_user_id uuid,
  created_at timestamptz NOT NULL,
  read_at timestamptz,
  emailed_at timestamptz,
  pushed_at timestamptz,
  UNIQUE (batch_key, user_id)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (named_user_id) WHERE named_user_id IS NOT NULL;

CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON push_tokens (user_id);
CREATE INDEX ON push_tokens (session_id);

-- Pushes that Expo has queued and whose receipts are still to be read.
CREATE TABLE push_tickets (
  ticket_id text PRIMARY KEY,
  token text NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON push_tickets (sent_at);
