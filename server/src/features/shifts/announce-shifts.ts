import { MAX_COMMUTE_MILES } from '@dental-shifts/domain/distance';
import { DAY_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { formatCount } from '@dental-shifts/domain/plural';
import type { Transaction } from '../../core/context';
import type { Row } from '../../core/database';
import { isWithinMiles } from '../../geo/grid';
import { getDateInZone } from '../../geo/time-zones';
import { describeShift } from '../../views/describe-shift';
import {
  PROVIDER_ID,
  isAvailableFor,
  isEligibleFor,
  isFavorite,
  selectReachableProviders,
  type ProviderQuery,
} from '../../views/provider-conditions';
import { formatNotificationBody } from '../notifications/list-notifications';
import { notifyUsers } from '../notifications/notify';

const ALERT_RADIUS_MILES = 25;

function selectRecipients(tx: Transaction, shift: Row<'shifts'>): ProviderQuery<{ userId: string }> {
  return selectReachableProviders(tx.db, shift.officeId).select('providers.id as userId');
}

function isUrgent(shift: Row<'shifts'>, now: Date): boolean {
  return shift.localDate === getDateInZone(now, shift.timeZone) || shift.startsAt <= addMilliseconds(now, DAY_MS);
}

/**
 * Sends one alert for a post, whose `shifts` are in date order. It goes to eligible providers who are favorites,
 * who asked for every shift that fits, or, when the first date is urgent, who are nearby.
 */
export async function announcePostedShifts(
  tx: Transaction,
  officeName: string,
  shifts: Row<'shifts'>[],
): Promise<void> {
  const [shift] = shifts;
  if (!shift) return;

  const eligible = selectRecipients(tx, shift).where(isEligibleFor(shift));
  const subscribers = eligible
    .where('alertsOnEveryMatch', '=', true)
    .where(isWithinMiles('provider_profiles.origin_', shift, MAX_COMMUTE_MILES))
    .where((eb) => eb.or(shifts.map(isAvailableFor)));
  const nearby = eligible.where(isWithinMiles('provider_profiles.origin_', shift, ALERT_RADIUS_MILES));
  const recipients = eligible
    .where(isFavorite(PROVIDER_ID, shift.officeId))
    .union(isUrgent(shift, tx.now) ? [subscribers, nearby] : [subscribers]);

  await notifyUsers(tx, recipients, {
    type: 'shiftPosted',
    title: `${shifts.length > 1 ? formatCount(shifts.length, 'new shift') : 'New shift'} at ${officeName}`,
    body: formatNotificationBody({ body: describeShift(shift), shiftCount: shifts.length }),
    shift,
  });
}

/** Alerts everyone of the role nearby, and at any distance the applicants who lost only because the shift filled. */
export async function announceReopenedShift(
  tx: Transaction,
  shift: Row<'shifts'>,
  formerProviderId: string,
): Promise<void> {
  const candidates = selectRecipients(tx, shift)
    .where('providers.role', '=', shift.role)
    .where('providers.id', '<>', formerProviderId);
  const earlierApplicantIds = tx.db
    .selectFrom('applications')
    .select('providerId')
    .where('shiftId', '=', shift.id)
    .where('endReason', '=', 'shiftFilled');
  const recipients = candidates
    .where(isWithinMiles('provider_profiles.origin_', shift, ALERT_RADIUS_MILES))
    .union(candidates.where('providers.id', 'in', earlierApplicantIds));

  await notifyUsers(tx, recipients, {
    type: 'shiftReopened',
    title: 'A shift just opened up',
    body: describeShift(shift),
    shift,
  });
}
