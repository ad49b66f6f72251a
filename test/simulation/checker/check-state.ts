import type pg from 'pg';
import { findViolations } from './find-violations';

const STATE_QUERIES = {
  'no shift has two live bookings': `
    SELECT shift_id FROM bookings WHERE status <> 'cancelled' GROUP BY shift_id HAVING count(*) > 1`,

  'nobody has overlapping bookings': `
    SELECT id, provider_id FROM (
      SELECT *, lag(ends_at) OVER (PARTITION BY provider_id ORDER BY arrives_at) AS previous_ends_at
      FROM bookings WHERE status <> 'cancelled'
    ) AS live
    WHERE arrives_at < previous_ends_at`,

  'a shift is filled or completed exactly when it has a live booking': `
    SELECT shifts.id, shifts.status FROM shifts
    LEFT JOIN bookings ON shift_id = shifts.id AND bookings.status <> 'cancelled'
    WHERE (shifts.status IN ('filled', 'completed')) <> (bookings.id IS NOT NULL)`,

  'reliability equals its history': `
    SELECT providers.id, reliability, sum(points) AS points FROM providers
    LEFT JOIN reliability_changes ON provider_id = providers.id
    GROUP BY providers.id HAVING reliability <> 100 + coalesce(sum(points), 0)`,

  'rewards equal completed shifts divided by ten': `
    SELECT id, completed_shift_count, booking_count, reward_count FROM providers,
      LATERAL (SELECT count(*) AS booking_count FROM bookings WHERE provider_id = providers.id AND status = 'completed') AS completed,
      LATERAL (SELECT count(*) AS reward_count FROM rewards WHERE provider_id = providers.id) AS earned
    WHERE completed_shift_count <> booking_count OR reward_count <> booking_count / 10`,

  'rating totals equal the ratings': `
    WITH given AS (
      SELECT CASE rated_by WHEN 'office' THEN provider_id ELSE office_id END AS id, count(*), sum(stars)
      FROM ratings JOIN bookings ON bookings.id = booking_id GROUP BY 1
    ), totals AS (
      SELECT id, rating_count, rating_sum FROM providers
      UNION ALL SELECT office_id, rating_count, rating_sum FROM office_records
    )
    SELECT * FROM totals LEFT JOIN given USING (id)
    WHERE rating_count <> coalesce(count, 0) OR rating_sum <> coalesce(sum, 0)`,

  'a deleted branch has no open shift': `
    SELECT shifts.id, branch_id FROM shifts JOIN branches ON branches.id = branch_id
    WHERE deleted_at IS NOT NULL AND status = 'open'`,

  'a deleted branch has no booking still to start': `
    SELECT bookings.id, branch_id FROM bookings
    JOIN shifts ON shifts.id = shift_id JOIN branches ON branches.id = branch_id
    WHERE bookings.status = 'confirmed' AND bookings.starts_at > deleted_at`,

  'no transaction deadlocks': `
    SELECT deadlocks FROM pg_stat_database WHERE datname = current_database() AND deadlocks > 0`,
};

/** These invariants hold after every commit, so they can be checked while the workload runs. */
export function checkState(pool: pg.Pool) {
  return findViolations(pool, STATE_QUERIES);
}
