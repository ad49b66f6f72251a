-- One statement per table, each reading only the staging schema, so that they can run in parallel. Slowest first.

INSERT INTO bookings (id, shift_id, office_id, provider_id, status, rate_cents, arrival_time, start_time, end_time,
  arrives_at, starts_at, ends_at, confirmed_at, completion_number)
SELECT booking_id, id, office_id, provider_id, CASE status WHEN 'filled' THEN 'confirmed'::booking_status ELSE 'completed' END,
  rate_cents, arrival_time, start_time, end_time, arrives_at, starts_at, ends_at, posted_at + interval '3 hours',
  CASE status WHEN 'completed' THEN row_number() OVER (PARTITION BY provider_number ORDER BY local_date) END
FROM staging.shifts WHERE booking_id IS NOT NULL ORDER BY number;

INSERT INTO shifts (id, office_id, branch_id, series_id, posted_by, posted_at, status, role, local_date, arrival_time,
  start_time, end_time, break_minutes, rate_cents, payroll_type, is_negotiable, allows_instant_booking, notes,
  arrives_at, starts_at, ends_at, time_zone, street, city, state, zip, latitude, longitude, cell, x, y, z)
SELECT shifts.id, shifts.office_id, branch_id, CASE WHEN is_series THEN staging.to_id('series', post_number) END,
  shifts.owner_id, posted_at, status, role, local_date, arrival_time, start_time, end_time, 60, rate_cents, 'W2', true, false,
  'Please use the side entrance.', arrives_at, starts_at, ends_at, "timeZone", street, city, state, zip,
  latitude, longitude, cell, x, y, z
FROM staging.shifts JOIN staging.branches ON branches.number = branch_number;

INSERT INTO notifications (batch_key, user_id, type, title, body, shift_id, branch_id, named_user_id, created_at, read_at)
SELECT gen_random_uuid(), user_id, type, title, 'Hygienist · Thu, Jan 7 · $58/h, 8:00 AM – 5:00 PM', shift_id, branch_id,
  named_user_id, applied_at, CASE shift_status WHEN 'completed' THEN applied_at END
FROM staging.applications, LATERAL (VALUES
  (owner_id, 'applicationReceived', 'A professional applied', provider_id),
  (provider_id, 'bookingConfirmed', 'You''re confirmed', NULL)
) AS items (user_id, type, title, named_user_id)
WHERE type = 'applicationReceived' OR (rank = 0 AND shift_status <> 'open');

INSERT INTO conversations (id, shift_id, office_id, provider_id, last_activity_at, is_listed)
SELECT conversation_id, shift_id, office_id, provider_id, applied_at + interval '2 hours', true FROM staging.applications;

INSERT INTO applications (shift_id, provider_id, status, end_reason, rate_cents, start_time, end_time, applied_at)
SELECT shift_id, provider_id,
  CASE WHEN shift_status = 'open' THEN 'pending'::application_status WHEN rank = 0 THEN 'accepted' ELSE 'declined' END,
  CASE WHEN shift_status <> 'open' AND rank > 0 THEN 'shiftFilled'::application_end_reason END,
  rate_cents, start_time, end_time, applied_at
FROM staging.applications;

INSERT INTO messages (conversation_id, sender_id, sender_side, body, is_masked, sent_at)
SELECT conversation_id, CASE index % 2 WHEN 0 THEN owner_id ELSE provider_id END,
  CASE index % 2 WHEN 0 THEN 'office'::party_side ELSE 'provider' END,
  'Message ' || index || ' about parking and the schedule', false, applied_at + index * interval '1 second'
FROM (
  SELECT *, generate_series(1, 3) AS index FROM staging.applications
  WHERE number % 3 = 0 AND number <> (SELECT number FROM staging.long_thread)
  UNION ALL SELECT *, generate_series(1, 5000) FROM staging.long_thread
) AS threads;

INSERT INTO reliability_changes (provider_id, booking_id, reason, points, reliability_after, created_at)
SELECT provider_id, booking_id, 'completed', 0, 100, ends_at FROM staging.shifts WHERE status = 'completed';

INSERT INTO ratings (booking_id, rated_by, rater_id, stars, created_at)
SELECT booking_id, 'office', owner_id, 5, ends_at FROM staging.shifts WHERE status = 'completed' AND number % 2 = 0;

INSERT INTO pings (shift_id, office_id, provider_id, sent_by, status, sent_at)
SELECT id, office_id, staging.to_id('provider', provider_number + 40), owner_id,
  CASE status WHEN 'open' THEN 'sent'::ping_status ELSE 'ignored' END, posted_at
FROM staging.shifts WHERE number % 7 = 0;

INSERT INTO favorites (office_id, provider_id)
SELECT DISTINCT office_id, provider_id FROM staging.shifts WHERE status = 'completed' AND number % 13 = 0;

INSERT INTO blocks (office_id, provider_id, blocked_by)
SELECT DISTINCT office_id, provider_id, 'provider'::party_side FROM staging.shifts WHERE status = 'completed' AND number % 199 = 0;

INSERT INTO disputes (booking_id, reported_by, is_no_show, reported_at, ruling)
SELECT booking_id, 'office', true, ends_at, CASE WHEN ends_at < now() - interval '60 days' THEN 'worked'::dispute_ruling END
FROM staging.shifts WHERE status = 'completed' AND number % 211 = 0;

INSERT INTO unread_conversations (user_id, conversation_id)
SELECT owner_id, conversation_id FROM staging.applications WHERE shift_status = 'open' AND number % 3 = 0;

INSERT INTO users (id, kind, email, office_id, created_at, suspended_at)
SELECT id, kind, name || '@example.com', office_id, now() - interval '3 years',
  CASE WHEN kind = 'provider' AND number % 500 = 499 THEN now() END
FROM staging.users;

INSERT INTO sessions (id, user_id, token_hash, is_persistent, expires_at)
SELECT id, id, staging.hash_token(name), true, now() + interval '90 days' FROM staging.users;

INSERT INTO push_tokens (token, user_id, session_id)
SELECT 'ExponentPushToken[' || name || ']', id, id FROM staging.users WHERE staging.pick('push', number, 2) = 0;

-- Three in ten providers have lost reliability points.
INSERT INTO providers (id, role, full_name, reliability, completed_shift_count)
SELECT id, role, full_name, least(100, 70 + staging.pick('reliability', number, 100)), coalesce(shift_count, 0)
FROM staging.providers LEFT JOIN (
  SELECT provider_number AS number, count(*) AS shift_count FROM staging.shifts WHERE status = 'completed' GROUP BY 1
) AS history USING (number);

INSERT INTO provider_profiles (provider_id, street, city, state, zip, home_latitude, home_longitude, origin_latitude,
  origin_longitude, origin_cell, origin_x, origin_y, origin_z, zip_cell, zip_x, zip_y, zip_z,
  commute_miles, work_weekdays, alerts_on_every_match)
SELECT id, street, city, state, zip, latitude, longitude, latitude, longitude,
  providers.cell, providers.x, providers.y, providers.z, center.cell, center.x, center.y, center.z,
  (ARRAY[10, 25, 25, 25, 50])[1 + staging.pick('commute', number, 5)],
  array_remove('{0,1,2,3,4,5,6}', staging.pick('weekday', number, 7)), staging.pick('alerts', number, 10) = 0
FROM staging.providers, jsonb_to_record("zipCenter") AS center (cell integer, x float8, y float8, z float8);

INSERT INTO licenses (id, provider_id, role, full_name, changes_identity, state, license_number, expires_on, submitted_at, status)
SELECT id, id, role, full_name, false, state, 'L-' || number, current_date + 1000 - number % 900,
  now() - number * interval '1 minute',
  CASE WHEN number % 101 = 100 THEN 'pending'::license_status WHEN number % 11 = 10 THEN 'rejected' ELSE 'verified' END
FROM staging.providers;

INSERT INTO uploads (id, owner_user_id, file_name, content_type, created_at, attached_at)
SELECT id, id, 'license.jpg', 'image/jpeg', now(), now() FROM staging.providers;

INSERT INTO documents (provider_id, license_id, upload_id, kind)
SELECT id, id, id, 'license' FROM staging.providers;

INSERT INTO rewards (provider_id, milestone, amount_cents, status, brand, requested_at)
SELECT provider_id, generate_series(10, count(*), 10), 2500,
  CASE WHEN provider_number % 50 = 1 THEN 'requested'::reward_status ELSE 'sent' END, 'Amazon', max(ends_at)
FROM staging.shifts WHERE status = 'completed' GROUP BY provider_id, provider_number;

INSERT INTO offices (id, name, owner_user_id, created_at)
SELECT id, 'Sample Dental ' || number, owner_id, now() - interval '3 years' FROM staging.offices;

INSERT INTO office_records (office_id)
SELECT id FROM staging.offices;

INSERT INTO branches (id, office_id, name, street, city, state, zip, latitude, longitude, time_zone, created_at)
SELECT id, office_id, city || ' ' || number, street, city, state, zip, latitude, longitude, "timeZone",
  now() - interval '3 years' + number * interval '1 second'
FROM staging.branches;

INSERT INTO invites (office_id, email, token_hash, expires_at)
SELECT id, 'delegate-' || number || '@example.com', staging.hash_token('invite-' || number), now() + interval '7 days'
FROM staging.offices WHERE number % 10 = 0;

INSERT INTO tickets (id, owner_user_id, subject, status, updated_at)
SELECT id, id, 'A question', CASE number % 200 WHEN 0 THEN 'open'::ticket_status ELSE 'resolved' END, now() - number * interval '1 minute'
FROM staging.users WHERE number % 5 = 0;

INSERT INTO ticket_messages (ticket_id, is_from_staff, body, upload_ids, sent_at)
SELECT id, false, 'How do I change my address?', '{}', now() FROM staging.users WHERE number % 5 = 0;

INSERT INTO check_in_prompts (user_id, shown_at)
SELECT id, now() FROM staging.users;

INSERT INTO check_ins (user_id, type, body, created_at)
SELECT id, 'feedback', 'It works well.', now() - number * interval '1 minute' FROM staging.users WHERE number % 5 = 0;

INSERT INTO reports (provider_id, office_id, reporter_id, reported_by, body, created_at)
SELECT provider_id, office_id, owner_id, 'office', 'Rude messages', posted_at FROM staging.shifts WHERE number % 1009 = 0;

INSERT INTO staff_actions (staff_user_id, summary, path, created_at)
SELECT staging.to_id('owner', 0), 'Verify a license', '/api/staff/licenses/' || id || '/verify', now() - number * interval '1 minute'
FROM staging.providers;

INSERT INTO request_log (request_key, input_hash, response, created_at)
SELECT name, '', '{}', now() - number * interval '1 second' FROM staging.users;

INSERT INTO rate_limits (key, points, expire)
SELECT name, 1, extract(epoch FROM now() + interval '1 day') * 1000 FROM staging.users WHERE number % 10 = 0;
