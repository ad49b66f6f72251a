-- Decides who works where and when. Rows are numbered from 0, and every choice is a hash of the seed and a number.
-- Office 0 has 200 branches, of which branch 0 is in New York. Provider 0 lives there and has 1,000 past shifts.
-- generate-dataset.ts fills in the :variables and staging.locations.

CREATE FUNCTION staging.pick(purpose text, number bigint, choice_count bigint) RETURNS integer IMMUTABLE PARALLEL SAFE
  RETURN abs(hashint8extended(number, hashtextextended(purpose, :seed)) % choice_count);

CREATE FUNCTION staging.to_id(kind text, number bigint) RETURNS uuid IMMUTABLE PARALLEL SAFE
  RETURN overlay(overlay(md5(kind || number::text) PLACING '4' FROM 13) PLACING '8' FROM 17)::uuid;

CREATE FUNCTION staging.hash_token(token text) RETURNS text IMMUTABLE PARALLEL SAFE
  RETURN translate(encode(sha256(token::bytea), 'base64'), '+/=', '-_');

-- Providers whose numbers differ by 20 have the same role.
CREATE FUNCTION staging.get_role(provider_number integer) RETURNS provider_role STABLE PARALLEL SAFE
  RETURN CASE WHEN provider_number % 20 < 9 THEN 'hygienist'::provider_role
    WHEN provider_number % 20 < 18 THEN 'assistant' ELSE 'dentist' END;

CREATE VIEW staging.addresses AS
SELECT kind, number, number % 900 + 1 || ' Main St' AS street, fields.*
FROM staging.locations, jsonb_to_record(location) AS fields (
  city text, state text, zip text, "timeZone" text, "zipCenter" jsonb,
  latitude float8, longitude float8, cell integer, x float8, y float8, z float8
);

CREATE UNLOGGED TABLE staging.providers AS
SELECT *, staging.to_id('provider', number) AS id, staging.get_role(number) AS role, 'Sample Provider ' || number AS full_name
FROM staging.addresses WHERE kind = 'provider';

CREATE UNLOGGED TABLE staging.branches AS
SELECT *, staging.to_id('branch', number) AS id,
  staging.to_id('office', office_number) AS office_id, staging.to_id('owner', office_number) AS owner_id
FROM staging.addresses, LATERAL (
  SELECT CASE WHEN number % (:branchCount / 200) = 0 THEN 0 WHEN number % 5 = 2 THEN number - 1 ELSE number END
) AS office (office_number)
WHERE kind = 'branch';

CREATE VIEW staging.offices AS
SELECT number, office_id AS id, owner_id FROM staging.branches WHERE number = office_number;

-- A user's name is also their session token.
CREATE VIEW staging.users AS
SELECT number, id, 'provider'::user_kind AS kind, 'provider-' || number AS name, NULL::uuid AS office_id FROM staging.providers
UNION ALL SELECT number, owner_id, 'officeOwner', 'owner-' || number, id FROM staging.offices;

-- Past shifts cover three years, and upcoming ones the next 60 days. A quarter of all shifts are in a series of five.
CREATE VIEW staging.drafts AS
SELECT number, is_series, post_number, branch_number,
  CASE WHEN is_veteran THEN 0 ELSE 1 + (branch_number * 5 + staging.pick('provider', post_number, 40)) % (:providerCount - 41)
  END AS provider_number,
  current_date + (number - post_number) + CASE WHEN is_past THEN (post_number * 1095::bigint / :pastShiftCount)::integer - 1103
    ELSE 1 + least(staging.pick('day', post_number, 55), staging.pick('other day', post_number, 55))
  END AS local_date,
  CASE WHEN NOT is_past THEN CASE WHEN number % 3 = 0 THEN 'filled'::shift_status ELSE 'open' END
    WHEN is_veteran OR outcome < 70 THEN 'completed' WHEN outcome < 90 THEN 'expired'
    WHEN outcome < 95 THEN 'cancelled' ELSE 'deleted'
  END AS status
FROM generate_series(0, :shiftCount - 1) AS number,
  LATERAL (SELECT number < :pastShiftCount, staging.pick('outcome', number, 100)) AS a (is_past, outcome),
  LATERAL (SELECT is_past AND number % (:pastShiftCount / 1000) = 0) AS b (is_veteran),
  LATERAL (SELECT NOT is_veteran AND staging.pick('series', number / 5, 4) = 0) AS c (is_series),
  LATERAL (SELECT CASE WHEN is_series THEN number / 5 * 5 ELSE number END) AS d (post_number),
  LATERAL (SELECT staging.pick('branch', post_number, :branchCount)) AS e (branch_number);

-- Nobody works two shifts on one date, so a provider's further shifts of that date are cancelled.
CREATE UNLOGGED TABLE staging.assignments AS
SELECT number, is_series, post_number, branch_number, provider_number, local_date,
  CASE WHEN status IN ('filled', 'completed')
    AND row_number() OVER (PARTITION BY provider_number, local_date, status ORDER BY number) > 1
  THEN 'cancelled' ELSE status END AS status
FROM staging.drafts ORDER BY number;

CREATE UNLOGGED TABLE staging.shifts AS
SELECT assignments.*, staging.to_id('shift', assignments.number) AS id, office_id, owner_id, branches.id AS branch_id,
  staging.to_id('provider', provider_number) AS provider_id, role,
  CASE WHEN status IN ('filled', 'completed') THEN staging.to_id('booking', assignments.number) END AS booking_id,
  100 * (CASE role WHEN 'assistant' THEN 22 WHEN 'hygienist' THEN 45 ELSE 95 END + staging.pick('rate', post_number, 20)) AS rate_cents,
  start_time - interval '15 minutes' AS arrival_time, start_time, start_time + interval '9 hours' AS end_time,
  starts_at - interval '15 minutes' AS arrives_at, starts_at, starts_at + interval '9 hours' AS ends_at,
  least(local_date - (assignments.number - post_number), current_date - 1)::timestamptz
    - staging.pick('lead time', post_number, 14 * 86400) * interval '1 second' AS posted_at
FROM staging.assignments JOIN staging.branches ON branches.number = branch_number,
  LATERAL (SELECT staging.get_role(provider_number)) AS a (role),
  LATERAL (SELECT time '07:00' + staging.pick('start', post_number, 6) * interval '30 minutes') AS b (start_time),
  LATERAL (SELECT (local_date + start_time) AT TIME ZONE "timeZone") AS c (starts_at);

-- Rank 0 is the shift's own provider. Half of the booked shifts had one more applicant; an open shift has up to two.
CREATE UNLOGGED TABLE staging.applications AS
SELECT number * 2 + rank AS number, rank, id AS shift_id, status AS shift_status, office_id, owner_id, branch_id,
  rate_cents, start_time, end_time, posted_at + (rank + 1) * interval '1 hour' AS applied_at,
  staging.to_id('provider', provider_number + rank * 20) AS provider_id,
  staging.to_id('conversation', number * 2 + rank) AS conversation_id
FROM staging.shifts, (VALUES (0), (1)) AS ranks (rank)
WHERE CASE WHEN booking_id IS NOT NULL THEN rank <= staging.pick('applicants', number, 2)
  ELSE status = 'open' AND rank < staging.pick('applicants', number, 3) END;

-- Provider 0's latest conversation has 5,000 messages.
CREATE UNLOGGED TABLE staging.long_thread AS
SELECT * FROM staging.applications WHERE provider_id = staging.to_id('provider', 0) ORDER BY applied_at DESC LIMIT 1;
