CREATE TYPE ticket_status AS ENUM ('open', 'resolved');

-- A ticket belongs to a user or, before an account exists, to the device that holds the guest token.
CREATE TABLE tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_user_id uuid REFERENCES users,
  guest_token_hash text,
  guest_email text,
  subject text NOT NULL,
  status ticket_status NOT NULL DEFAULT 'open',
  updated_at timestamptz NOT NULL,
  CHECK (num_nonnulls(owner_user_id, guest_token_hash) = 1)
);
CREATE INDEX ON tickets (owner_user_id, updated_at, id);
CREATE INDEX ON tickets (guest_token_hash) WHERE guest_token_hash IS NOT NULL;
CREATE INDEX ON tickets (guest_email) WHERE guest_email IS NOT NULL;
CREATE INDEX ON tickets (status, updated_at, id);

CREATE TABLE ticket_messages (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  ticket_id uuid NOT NULL REFERENCES tickets ON DELETE CASCADE,
  is_from_staff boolean NOT NULL,
  body text NOT NULL,
  upload_ids uuid[] NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON ticket_messages (ticket_id, id);

CREATE TYPE dispute_ruling AS ENUM ('worked', 'noShow', 'officeFault');

CREATE TABLE disputes (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  ticket_id uuid REFERENCES tickets ON DELETE SET NULL,
  reported_by party_side NOT NULL,
  is_no_show boolean NOT NULL,
  reported_at timestamptz NOT NULL,
  ruling dispute_ruling
);
CREATE INDEX ON disputes (ticket_id);
CREATE INDEX ON disputes (reported_at, booking_id) WHERE ruling IS NULL;

CREATE TABLE onboarding_calls (
  user_id uuid PRIMARY KEY REFERENCES users,
  starts_at timestamptz NOT NULL UNIQUE,
  phone text NOT NULL
);

CREATE TABLE check_in_prompts (
  user_id uuid PRIMARY KEY REFERENCES users,
  shown_at timestamptz NOT NULL
);

CREATE TYPE check_in_type AS ENUM ('feedback', 'bug', 'idea');

CREATE TABLE check_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  type check_in_type NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON check_ins (user_id);
CREATE INDEX ON check_ins (created_at, id);
