/**
 * OAuth runs app → Google → `returnFromConsent` → app → `completeCalendarConnection`. The last step is signed in,
 * so a consent link that reaches someone else cannot connect their calendar to this account.
 */
import { APP_SCHEME, CALENDAR_RETURN_PATH, calendarApi } from '@dental-shifts/domain/calendar/api';
import { MINUTE_MS, addMilliseconds } from '@dental-shifts/domain/duration';
import { ApiError } from '@dental-shifts/domain/errors';
import { lockProvider } from '../../access/providers';
import { getAppUrl } from '../../config';
import type { Reader, ServerContext, Transaction } from '../../core/context';
import { defineRoute } from '../../core/route';
import { encryptText, generateToken, hashText } from '../../core/secrets';
import type { Calendar } from '../../services/calendar';
import { requestCalendarSync } from './request-sync';

const STATE_LIFETIME_MS = 15 * MINUTE_MS;

function requireCalendar({ services }: ServerContext): Calendar {
  if (!services.calendar) throw new ApiError('conflict', 'Google Calendar is unavailable.');
  return services.calendar;
}

export const startCalendarConnection = defineRoute(calendarApi.startCalendarConnection, (context, { returnTo }) => {
  const calendar = requireCalendar(context);
  const state = generateToken();
  const returnUrl =
    returnTo === 'phone'
      ? `${APP_SCHEME}://${CALENDAR_RETURN_PATH}`
      : `${getAppUrl(context.config)}/${CALENDAR_RETURN_PATH}`;

  return context.transact(
    async (tx) => {
      const { id: providerId } = await lockProvider(tx, context.actor.userId);
      const values = { stateHash: hashText(state), returnUrl, expiresAt: addMilliseconds(tx.now, STATE_LIFETIME_MS) };
      await tx.db
        .insertInto('calendarOauthStates')
        .values({ providerId, ...values })
        .onConflict((conflict) => conflict.column('providerId').doUpdateSet(values))
        .execute();
      return { consentUrl: calendar.buildConsentUrl(state) };
    },
    { isReplayable: false },
  );
});

/** Without a `code`, the user refused consent. */
export const returnFromConsent = defineRoute(calendarApi.returnFromConsent, async ({ db, config }, { state, code }) => {
  const stored = await db
    .selectFrom('calendarOauthStates')
    .select('returnUrl')
    .where('stateHash', '=', hashText(state))
    .executeTakeFirst();
  if (!stored) return { location: `${getAppUrl(config)}/${CALENDAR_RETURN_PATH}` };
  return {
    location: code ? `${stored.returnUrl}?${new URLSearchParams({ state, code }).toString()}` : stored.returnUrl,
  };
});

async function isStateValid({ db, now }: Reader, providerId: string, state: string): Promise<boolean> {
  const stored = await db
    .selectFrom('calendarOauthStates')
    .selectAll()
    .where('providerId', '=', providerId)
    .executeTakeFirst();
  return stored?.stateHash === hashText(state) && stored.expiresAt > now;
}

/** Logs a failure, because its cause can be the operator's Google settings. */
function fetchRefreshToken(context: ServerContext, code: string): Promise<string | null> {
  return requireCalendar(context)
    .exchangeCode(code)
    .catch((error: unknown) => {
      context.log.warn({ err: error }, 'calendar connection failed');
      return null;
    });
}

/** Adds the future bookings, and removes the events of bookings that were cancelled while disconnected. */
async function syncAllBookings(tx: Transaction, providerId: string): Promise<void> {
  const bookings = await tx.db
    .selectFrom('bookings')
    .leftJoin('calendarEvents', 'calendarEvents.bookingId', 'bookings.id')
    .select(['id', 'bookings.providerId'])
    .where('bookings.providerId', '=', providerId)
    .where((eb) =>
      eb.or([
        eb('calendarEvents.status', '<>', 'synced'),
        eb('bookings.status', '=', 'confirmed').and('endsAt', '>', tx.now),
      ]),
    )
    .execute();
  for (const booking of bookings) await requestCalendarSync(tx, booking);
}

export const completeCalendarConnection = defineRoute(
  calendarApi.completeCalendarConnection,
  async (context, { state, code }) => {
    const providerId = context.actor.userId;
    const refreshToken = (await isStateValid(context, providerId, state))
      ? await fetchRefreshToken(context, code)
      : null;

    await context.transact(async (tx) => {
      // Checked inside, so that a repeated request, whose state is already spent, replays its success.
      if (!refreshToken)
        throw new ApiError('conflict', "Google didn't give us access to your calendar. Try connecting again.");
      await lockProvider(tx, providerId);
      await tx.db.deleteFrom('calendarOauthStates').where('providerId', '=', providerId).execute();
      const values = { encryptedRefreshToken: encryptText(tx.config, refreshToken), isDisconnecting: false };
      await tx.db
        .insertInto('calendarConnections')
        .values({ providerId, ...values })
        .onConflict((conflict) => conflict.column('providerId').doUpdateSet(values))
        .execute();
      await syncAllBookings(tx, providerId);
    });
  },
);
