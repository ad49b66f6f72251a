import { DAY_MS } from '@dental-shifts/domain/duration';
import { notificationsApi } from '@dental-shifts/domain/notifications/api';
import { loadConfig, type Settings } from '@dental-shifts/server/config';
import { getClockTimeInZone, getDateInZone } from '@dental-shifts/server/geo/time-zones';
import { startServer } from '@dental-shifts/server/server';
import { createServices } from '@dental-shifts/server/services/services';
import { drainJobs } from '../drain-jobs';
import { createAccountFactory } from '../fixtures/accounts';
import { startStandIns } from '../stand-ins/start-stand-ins';
import { HISTORY_DAYS, bookPastShifts, ratePastShifts } from './add-history';
import { addUpcomingShifts } from './add-upcoming-shifts';
import { createMarket } from './create-market';
import { SAMPLE_ACCOUNTS } from './sample-accounts';

const AUSTIN_TIME_ZONE = 'America/Chicago';

/** Plays three weeks of a market around Austin through the API of a temporary server, whose mail is discarded. */
export async function addSampleData(settings: Settings): Promise<void> {
  let clockOffsetMs = -HISTORY_DAYS * DAY_MS;
  const standIns = await startStandIns();
  const config = loadConfig({ ...settings, ...standIns.settings, PORT: '0', JOB_POLL_INTERVAL_MS: '50' });
  const server = await startServer(config, createServices(config, { now: () => new Date(Date.now() + clockOffsetMs) }));
  try {
    // Seeding takes seconds, and must not begin on one date and post "today's" shift on the next.
    const seedInstant = new Date(Date.now() + 2 * 60_000);
    const today = getDateInZone(seedInstant, AUSTIN_TIME_ZONE);
    const market = await createMarket(await createAccountFactory(server, SAMPLE_ACCOUNTS.staff.email), today);
    const pastBookings = await bookPastShifts(market, today);

    clockOffsetMs = 0;
    await server.enqueueSweeps();
    await drainJobs(server.context.pool);
    await ratePastShifts(market, pastBookings);
    for (const account of [market.lakeview, market.hygienist])
      await account.call(notificationsApi.markNotificationsRead, {});
    await addUpcomingShifts(market, today, getClockTimeInZone(seedInstant, AUSTIN_TIME_ZONE));
    // As if they had a phone, so that the inbox page shows their pushes.
    for (const [name, account] of Object.entries({ office: market.lakeview, hygienist: market.hygienist })) {
      await account.call(notificationsApi.registerPushToken, { pushToken: `ExponentPushToken[sample-${name}]` });
    }
    await drainJobs(server.context.pool);
  } finally {
    await server.stop();
    await standIns.stop();
  }
}
