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
  CONSTRAINT bookings_no_overlap
    EXCLUDE USING gist (provider_id WITH =, tstzrange(arrives_at, ends_at) WITH &&)
    WHERE (status <> 'cancelled')
);
CREATE UNIQUE INDEX bookings_one_per_shift ON bookings (shift_id) WHERE status <> 'cancelled';
CREATE INDEX ON bookings (shift_id);
CREATE INDEX ON bookings (provider_id, starts_at);
