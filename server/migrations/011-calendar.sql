CREATE TABLE calendar_connections (
  provider_id uuid PRIMARY KEY REFERENCES providers,
  encrypted_refresh_token text NOT NULL,
  -- True from a disconnect until the events are removed and the grant is revoked.
  is_disconnecting boolean NOT NULL DEFAULT false
);

CREATE TABLE calendar_oauth_states (
  provider_id uuid PRIMARY KEY REFERENCES providers,
  state_hash text NOT NULL UNIQUE,
  return_url text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TYPE calendar_sync_status AS ENUM ('pending', 'synced', 'failed');

CREATE TABLE calendar_events (
  booking_id uuid PRIMARY KEY REFERENCES bookings,
  provider_id uuid NOT NULL REFERENCES providers,
  -- Chosen here, so that a retry after a lost response creates no second event.
  event_id uuid NOT NULL DEFAULT gen_random_uuid(),
  status calendar_sync_status NOT NULL DEFAULT 'pending',
  -- Incremented with every sync request, so that a job can tell that the booking changed while it ran.
  revision integer NOT NULL DEFAULT 1
);
CREATE INDEX ON calendar_events (provider_id, status);
