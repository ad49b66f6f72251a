CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  shift_id uuid NOT NULL REFERENCES shifts,
  office_id uuid NOT NULL REFERENCES offices,
  provider_id uuid NOT NULL REFERENCES providers,
  last_activity_at timestamptz NOT NULL,
  -- False for the later dates of a series until they get a message, so that one application adds one list row.
  is_listed boolean NOT NULL,
  UNIQUE (shift_id, provider_id)
);
CREATE INDEX ON conversations (office_id, last_activity_at, id);
CREATE INDEX ON conversations (provider_id, last_activity_at, id);

-- Each side's block is its own row, so that neither can lift the other's.
CREATE TABLE blocks (
  provider_id uuid NOT NULL REFERENCES providers,
  office_id uuid NOT NULL REFERENCES offices,
  blocked_by party_side NOT NULL,
  PRIMARY KEY (provider_id, office_id, blocked_by)
);
CREATE INDEX ON blocks (office_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users,
  sender_side party_side NOT NULL,
  body text NOT NULL,
  is_masked boolean NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON messages (conversation_id, sent_at, id);
CREATE INDEX ON messages (sender_id);

CREATE TABLE unread_conversations (
  user_id uuid NOT NULL REFERENCES users,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  PRIMARY KEY (user_id, conversation_id)
);
CREATE INDEX ON unread_conversations (conversation_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id uuid NOT NULL REFERENCES providers,
  office_id uuid NOT NULL REFERENCES offices,
  reporter_id uuid NOT NULL REFERENCES users,
  reported_by party_side NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE INDEX ON reports (created_at, id) WHERE closed_at IS NULL;
