CREATE TABLE offices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  owner_user_id uuid NOT NULL UNIQUE REFERENCES users,
  created_at timestamptz NOT NULL,
  -- Set while the owner's account is deleted or suspended. A closed office cannot post or book.
  closed_at timestamptz
);
ALTER TABLE users ADD FOREIGN KEY (office_id) REFERENCES offices;

-- Separate from offices, so that updating a counter does not wait for the office's shared lock.
CREATE TABLE office_records (
  office_id uuid PRIMARY KEY REFERENCES offices,
  completed_shift_count integer NOT NULL DEFAULT 0,
  late_cancellation_count integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating_sum integer NOT NULL DEFAULT 0
);

CREATE TABLE branches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  office_id uuid NOT NULL REFERENCES offices,
  name text NOT NULL,
  street text NOT NULL,
  city text NOT NULL,
  state text NOT NULL,
  zip text NOT NULL,
  latitude double precision NOT NULL,
  longitude double precision NOT NULL,
  time_zone text NOT NULL,
  software text[] NOT NULL DEFAULT '{}',
  parking_notes text NOT NULL DEFAULT '',
  dress_notes text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);
CREATE INDEX ON branches (office_id);

CREATE TYPE invite_status AS ENUM ('sent', 'accepted', 'revoked');

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  office_id uuid NOT NULL REFERENCES offices,
  email text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  status invite_status NOT NULL DEFAULT 'sent',
  expires_at timestamptz NOT NULL,
  UNIQUE (office_id, email)
);
CREATE INDEX ON invites (email);
