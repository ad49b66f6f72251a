import type pg from 'pg';
import { findViolations } from './find-violations';

const HISTORY_QUERIES = {
  'every confirmation and cancellation commits with a bell item': `
    SELECT fields->>'id' AS booking_id, fields->>'status' AS status FROM journal AS booking
    WHERE table_name = 'bookings' AND fields->>'status' IN ('confirmed', 'cancelled') AND NOT EXISTS (
      SELECT FROM journal
      WHERE transaction_id = booking.transaction_id AND table_name = 'notifications'
        AND fields->>'type' IN ('bookingConfirmed', 'bookingCancelled', 'disputeRuled')
        AND booking.fields->>'provider_id' IN (fields->>'user_id', fields->>'named_user_id')
    )`,

  'no shift or booking is lost': `
    SELECT (fields->>'id')::uuid AS id FROM journal WHERE table_name IN ('shifts', 'bookings')
    EXCEPT SELECT id FROM shifts EXCEPT SELECT id FROM bookings`,

  'no bell item is lost, except to an account deletion or a newer message': `
    WITH deleted_users AS (SELECT id::text FROM users WHERE deleted_at IS NOT NULL)
    SELECT (fields->>'id')::uuid AS id FROM journal
    WHERE table_name = 'notifications' AND fields->>'type' <> 'messageReceived'
      AND fields->>'user_id' NOT IN (TABLE deleted_users)
      AND coalesce(fields->>'named_user_id', '') NOT IN (TABLE deleted_users)
    EXCEPT SELECT id FROM notifications`,

  // The state check misses such a shift or booking once the clock has expired or completed it.
  'a deleted branch keeps no open shift and no booking still to start': `
    SELECT later.table_name, later.fields->>'id' AS id, branch_id FROM journal AS deletion
    JOIN shifts ON branch_id::text = deletion.fields->>'id'
    JOIN journal AS later ON coalesce(later.fields->>'shift_id', later.fields->>'id') = shifts.id::text
      AND later.sequence_number > deletion.sequence_number AND later.transaction_id <> deletion.transaction_id
    WHERE deletion.table_name = 'branches' AND deletion.fields->>'deleted_at' IS NOT NULL AND (
      (later.table_name = 'shifts' AND later.fields->>'status' IN ('open', 'expired'))
      OR (
        later.table_name = 'bookings'
        AND (later.fields->>'starts_at')::timestamptz > (deletion.fields->>'deleted_at')::timestamptz
        -- A booking that was disputed between arrival and start is not cancellable.
        AND later.fields->>'id' NOT IN (SELECT booking_id::text FROM disputes)
      )
    )`,
};

/** Covers the side effects that no reply names, such as the bookings that a branch deletion cancels. */
export async function checkHistory(pool: pg.Pool) {
  await pool.query('ANALYZE');
  return findViolations(pool, HISTORY_QUERIES);
}
