CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shift_id uuid NOT NULL REFERENCES shifts,
  office_id uuid NOT NULL REFERENCES offices,
  provider_id uuid NOT NULL REFERENCES providers,
  last_activity_at timestamptz NOT NULL,
  UNIQUE (shift_id, provider_id)
);
CREATE INDEX ON conversations (office_id, last_activity_at, id);
CREATE INDEX ON conversations (provider_id, last_activity_at, id);

CREATE TYPE party_side AS ENUM ('office', 'provider');

-- Each side's block is its own row, so that neither can lift the other's.
CREATE TABLE blocks (
  provider_id uuid NOT NULL REFERENCES providers,
  office_id uuid NOT NULL REFERENCES offices,
  blocked_by party_side NOT NULL,
  PRIMARY KEY (provider_id, office_id, blocked_by)
);
CREATE INDEX ON blocks (office_id);
