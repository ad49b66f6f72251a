CREATE TYPE provider_role AS ENUM ('dentist', 'hygienist', 'assistant');

-- The part of a provider that past shifts reference. Account deletion anonymizes it.
CREATE TABLE providers (
  id uuid PRIMARY KEY REFERENCES users,
  role provider_role NOT NULL,
  full_name text NOT NULL,
  reliability integer NOT NULL DEFAULT 100 CHECK (reliability BETWEEN 0 AND 100),
  completed_shift_count integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating_sum integer NOT NULL DEFAULT 0
);

-- The part of a provider that account deletion removes.
CREATE TABLE provider_profiles (
  provider_id uuid PRIMARY KEY REFERENCES providers,
  street text NOT NULL,
  city text NOT NULL,
  state text NOT NULL,
  zip text NOT NULL,
  home_latitude double precision NOT NULL,
  home_longitude double precision NOT NULL,
  -- NULL when no search location is saved.
  search_location_label text,
  -- The saved search location, else the home address. Searches and alerts measure from here.
  origin_latitude double precision NOT NULL,
  origin_longitude double precision NOT NULL,
  origin_cell integer NOT NULL,
  origin_x double precision NOT NULL,
  origin_y double precision NOT NULL,
  origin_z double precision NOT NULL,
  -- The center of the home ZIP. Offices measure from here, so they cannot locate the home.
  zip_cell integer NOT NULL,
  zip_x double precision NOT NULL,
  zip_y double precision NOT NULL,
  zip_z double precision NOT NULL,
  commute_miles integer NOT NULL DEFAULT 25,
  -- 0 is Sunday.
  work_weekdays integer[] NOT NULL DEFAULT '{0,1,2,3,4,5,6}',
  -- Dates as YYYY-MM-DD. The pg driver would parse a date[] into instants.
  days_off text[] NOT NULL DEFAULT '{}',
  min_rate_cents integer,
  alerts_on_every_match boolean NOT NULL DEFAULT false,
  software text[] NOT NULL DEFAULT '{}',
  skills text[] NOT NULL DEFAULT '{}',
  experience_years integer
);
CREATE INDEX ON provider_profiles (origin_cell, origin_z) INCLUDE (origin_x, origin_y, provider_id);
CREATE INDEX ON provider_profiles (origin_cell) WHERE alerts_on_every_match;
CREATE INDEX ON provider_profiles (zip_cell, zip_z) INCLUDE (zip_x, zip_y, provider_id);

CREATE TYPE license_status AS ENUM ('pending', 'verified', 'rejected', 'expired', 'revoked', 'superseded');

-- One row per submission. Only its review columns change, so staff approve exactly what they saw.
CREATE TABLE licenses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id uuid NOT NULL REFERENCES providers,
  role provider_role NOT NULL,
  full_name text NOT NULL,
  -- True when verifying this row also gives the provider its name and role.
  changes_identity boolean NOT NULL,
  state text NOT NULL,
  -- NULL for an assistant whose state issues no license.
  license_number text,
  expires_on date,
  submitted_at timestamptz NOT NULL,
  status license_status NOT NULL DEFAULT 'pending',
  review_reason text,
  reviewed_at timestamptz,
  expiry_reminded_at timestamptz
);
CREATE INDEX ON licenses (provider_id);
CREATE UNIQUE INDEX ON licenses (provider_id, state) WHERE status = 'pending';
CREATE UNIQUE INDEX ON licenses (provider_id, state) INCLUDE (role, expires_on) WHERE status = 'verified';
CREATE INDEX ON licenses (submitted_at, id) WHERE status = 'pending';
CREATE INDEX ON licenses (expires_on) WHERE status = 'verified';

CREATE TYPE document_kind AS ENUM ('license', 'cpr', 'other');

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id uuid NOT NULL REFERENCES providers,
  license_id uuid REFERENCES licenses ON DELETE CASCADE,
  upload_id uuid NOT NULL REFERENCES uploads,
  kind document_kind NOT NULL,
  expires_on date
);
CREATE INDEX ON documents (provider_id);
CREATE INDEX ON documents (license_id);
CREATE INDEX ON documents (upload_id);
