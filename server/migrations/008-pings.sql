CREATE TYPE ping_status AS ENUM ('sent', 'applied', 'ignored');

CREATE TABLE pings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shift_id uuid NOT NULL REFERENCES shifts,
  office_id uuid NOT NULL REFERENCES offices,
  provider_id uuid NOT NULL REFERENCES providers,
  sent_by uuid NOT NULL REFERENCES users,
  status ping_status NOT NULL DEFAULT 'sent',
  -- True when the provider answered "Not interested".
  is_declined boolean NOT NULL DEFAULT false,
  sent_at timestamptz NOT NULL,
  UNIQUE (shift_id, provider_id)
);
CREATE INDEX ON pings (office_id, sent_at, id);
CREATE INDEX ON pings (provider_id) WHERE status = 'sent';

CREATE TABLE favorites (
  office_id uuid NOT NULL REFERENCES offices,
  provider_id uuid NOT NULL REFERENCES providers,
  PRIMARY KEY (office_id, provider_id)
);
CREATE INDEX ON favorites (provider_id);
