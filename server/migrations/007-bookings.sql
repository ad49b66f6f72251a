CREATE TYPE booking_status AS ENUM ('confirmed', 'disputed', 'completed', 'cancelled');

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shift_id uuid NOT NULL REFERENCES shifts,
  office_id uuid NOT NULL REFERENCES offices,
  provider_id uuid NOT NULL REFERENCES providers,
  status booking_status NOT NULL DEFAULT 'confirmed',
  rate_cents integer NOT NULL,
  arrival_time time NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL,
  arrives_at timestamptz NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  confirmed_at timestamptz NOT NULL,
  -- 1 for the provider's first completed booking, 2 for the second. It ties a booking to its reward.
  completion_number integer,
  -- When the second rating reminder is due. NULL before completion, and again once it has been handled.
  rating_reminder_at timestamptz,
  CONSTRAINT bookings_no_overlap
    EXCLUDE USING gist (provider_id WITH =, tstzrange(arrives_at, ends_at) WITH &&)
    WHERE (status <> 'cancelled')
);
CREATE UNIQUE INDEX bookings_one_per_shift ON bookings (shift_id) WHERE status <> 'cancelled';
CREATE INDEX ON bookings (shift_id);
CREATE INDEX ON bookings (provider_id, ends_at, arrives_at);
CREATE INDEX ON bookings (provider_id) WHERE status = 'confirmed';
CREATE INDEX ON bookings (office_id, status, provider_id);
CREATE INDEX ON bookings (ends_at) WHERE status = 'confirmed';
CREATE INDEX ON bookings (rating_reminder_at) WHERE rating_reminder_at IS NOT NULL;

CREATE TYPE reliability_reason AS ENUM ('completed', 'cancelled', 'cancelledLate', 'noShow', 'waived');

-- A provider's reliability is 100 plus the sum of their points.
CREATE TABLE reliability_changes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id uuid NOT NULL REFERENCES providers,
  booking_id uuid NOT NULL REFERENCES bookings,
  reason reliability_reason NOT NULL,
  -- As applied, after keeping reliability within 0 to 100.
  points integer NOT NULL,
  reliability_after integer NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (booking_id, reason)
);
CREATE INDEX ON reliability_changes (provider_id, created_at, id);

CREATE TYPE party_side AS ENUM ('office', 'provider');

CREATE TABLE ratings (
  booking_id uuid NOT NULL REFERENCES bookings,
  rated_by party_side NOT NULL,
  rater_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (booking_id, rated_by)
);

CREATE TYPE reward_status AS ENUM ('earned', 'requested', 'sent');

CREATE TABLE rewards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id uuid NOT NULL REFERENCES providers,
  -- The completed shift count that earned the reward: 10, 20 and so on.
  milestone integer NOT NULL,
  amount_cents integer NOT NULL,
  status reward_status NOT NULL DEFAULT 'earned',
  brand text,
  requested_at timestamptz,
  UNIQUE (provider_id, milestone)
);
CREATE INDEX ON rewards (requested_at, id) WHERE status = 'requested';
