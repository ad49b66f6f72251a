CREATE TYPE user_kind AS ENUM ('provider', 'officeOwner', 'delegate', 'staff');

-- A deleted account keeps its row, without personal data, because past shifts reference it.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind user_kind NOT NULL,
  email text,
  password_hash text,
  phone text,
  office_id uuid,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz,
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);
-- Partial, so that PostgreSQL does not treat email as a key: clearing it then blocks no foreign-key check.
CREATE UNIQUE INDEX ON users (email) WHERE email IS NOT NULL;
CREATE INDEX ON users (office_id) WHERE office_id IS NOT NULL;
CREATE INDEX ON users (id) WHERE suspended_at IS NOT NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  is_persistent boolean NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TYPE challenge_purpose AS ENUM ('signUp', 'passwordReset', 'phone');

-- One attempt to prove control of an email address or phone number with a 6-digit code.
CREATE TABLE challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  purpose challenge_purpose NOT NULL,
  email text NOT NULL,
  -- When set, the code goes to this number by SMS.
  phone text,
  user_id uuid REFERENCES users,
  sign_up_kind user_kind,
  sign_up_password_hash text,
  -- NULL in a decoy, which behaves like any challenge but matches no code.
  code_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON challenges (email);
CREATE INDEX ON challenges (sent_at);
