-- The id is also the file's key in the file store.
CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  owner_user_id uuid REFERENCES users,
  guest_token_hash text,
  file_name text NOT NULL,
  content_type text NOT NULL,
  created_at timestamptz NOT NULL,
  -- NULL until a document or ticket message references the upload.
  attached_at timestamptz,
  CHECK (num_nonnulls(owner_user_id, guest_token_hash) = 1)
);
CREATE INDEX ON uploads (owner_user_id);
CREATE INDEX ON uploads (created_at) WHERE attached_at IS NULL;
