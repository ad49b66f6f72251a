CREATE EXTENSION IF NOT EXISTS btree_gist;

-- The stored response of each committed command, replayed when its request id is repeated.
CREATE TABLE request_log (
  request_key text PRIMARY KEY,
  input_hash text NOT NULL,
  response jsonb,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON request_log (created_at);

-- The column names are fixed by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
CREATE INDEX ON rate_limits (expire);

-- Every command that a staff user committed. The path holds the ids of its subjects.
CREATE TABLE staff_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  staff_user_id uuid NOT NULL,
  summary text NOT NULL,
  path text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON staff_actions (created_at, id);
