CREATE TYPE shift_status AS ENUM ('open', 'filled', 'completed', 'cancelled', 'expired', 'deleted');
CREATE TYPE payroll_type AS ENUM ('W2', '1099');

-- Always holds the posted terms. The agreed terms are on the booking.
CREATE TABLE shifts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  office_id uuid NOT NULL REFERENCES offices,
  branch_id uuid NOT NULL REFERENCES branches,
  series_id uuid,
  posted_by uuid NOT NULL REFERENCES users,
  posted_at timestamptz NOT NULL,
  status shift_status NOT NULL DEFAULT 'open',
  version integer NOT NULL DEFAULT 1,
  role provider_role NOT NULL,
  local_date date NOT NULL,
  arrival_time time NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL,
  break_minutes integer NOT NULL,
  recare_minutes integer,
  rate_cents integer NOT NULL CHECK (rate_cents > 0),
  payroll_type payroll_type NOT NULL,
  is_negotiable boolean NOT NULL,
  allows_instant_booking boolean NOT NULL,
  notes text NOT NULL,
  -- Derived from the local date, the clock times and the time zone.
  arrives_at timestamptz NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  -- Copied from the branch: a past shift keeps its address, and the search needs no join.
  time_zone text NOT NULL,
  street text NOT NULL,
  city text NOT NULL,
  state text NOT NULL,
  zip text NOT NULL,
  latitude double precision NOT NULL,
  longitude double precision NOT NULL,
  cell integer NOT NULL,
  x double precision NOT NULL,
  y double precision NOT NULL,
  z double precision NOT NULL,
  CHECK (arrival_time <= start_time AND start_time < end_time)
)
-- The search is an index-only scan, which slows down when the visibility map is out of date.
WITH (
  autovacuum_vacuum_scale_factor = 0,
  autovacuum_vacuum_threshold = 2000,
  autovacuum_vacuum_insert_scale_factor = 0,
  autovacuum_vacuum_insert_threshold = 2000,
  vacuum_index_cleanup = on
);
CREATE INDEX shifts_search ON shifts (role, cell, starts_at, id)
  INCLUDE (local_date, ends_at, x, y, z, office_id, series_id) WHERE status = 'open';
CREATE INDEX ON shifts (ends_at) INCLUDE (id) WHERE status = 'open';
CREATE INDEX ON shifts (office_id, status, starts_at, id) INCLUDE (ends_at);
CREATE INDEX ON shifts (branch_id, status, starts_at, id);
CREATE INDEX ON shifts (branch_id, role, posted_at);
CREATE INDEX ON shifts (series_id, status, starts_at, id) INCLUDE (local_date, ends_at) WHERE series_id IS NOT NULL;
CREATE INDEX shifts_posted_rates ON shifts (role, cell, posted_at)
  INCLUDE (x, y, z, office_id, rate_cents, id, series_id) WHERE status <> 'deleted';

CREATE TYPE application_status AS ENUM ('pending', 'countered', 'accepted', 'declined', 'withdrawn', 'stale');
CREATE TYPE application_end_reason AS ENUM (
  'officeDeclined', 'shiftFilled', 'providerWithdrew', 'bookedElsewhere', 'shiftChanged', 'bookingCancelled'
);

CREATE TABLE applications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shift_id uuid NOT NULL REFERENCES shifts,
  provider_id uuid NOT NULL REFERENCES providers,
  status application_status NOT NULL,
  end_reason application_end_reason,
  -- The provider's offer, which equals the posted terms while the status is 'pending'.
  rate_cents integer NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL,
  applied_at timestamptz NOT NULL,
  -- Set when the shift closes while the application is unanswered. It becomes stale 24 hours later.
  shift_closed_at timestamptz,
  UNIQUE (shift_id, provider_id)
);
CREATE INDEX ON applications (provider_id, status);
CREATE INDEX ON applications (shift_closed_at)
  WHERE shift_closed_at IS NOT NULL AND status IN ('pending', 'countered');
