import { MINUTE_MS } from '@dental-shifts/domain/duration';
import { sql } from 'kysely';
import type { GoogleCalendarStandIn } from '../../dev/stand-ins/google-calendar';
import { SERVER_APPLICATION_NAME, type Environment } from './environment';
import type { Random } from './random';

const CALENDAR_FAULTS: GoogleCalendarStandIn['faults'] = [
  'dropResponse',
  { status: 503, reason: 'backendError' },
  { status: 403, reason: 'rateLimitExceeded' },
  { status: 400, reason: 'invalid' },
];

interface Fault {
  /** The fault is injected before the operation at `firstIndex`, and again every `interval` operations. */
  firstIndex: number;
  interval: number;
  /** Such a fault is skipped while a killed server is starting again. */
  needsBothServers?: true;
  inject: (environment: Environment, random: Random) => unknown;
}

export function restoreServices({ standIns }: Environment) {
  standIns.smtp.failureCode = null;
  standIns.expoPush.isDown = false;
  standIns.googleCalendar.faults = [];
}

/** Repeated requests and dropped replies are in network.ts. */
const FAULTS: Record<string, Fault> = {
  moveClock: {
    firstIndex: 30,
    interval: 60,
    inject: ({ cluster }, random) => cluster.advanceClock(random.pickInteger(1, 540) * MINUTE_MS),
  },
  failMailPushAndCalendar: {
    firstIndex: 60,
    interval: 450,
    inject({ standIns }, random) {
      standIns.smtp.failureCode = 451;
      standIns.expoPush.isDown = true;
      standIns.googleCalendar.faults = Array.from({ length: 100 }, () => random.pickItem(CALENDAR_FAULTS));
    },
  },
  restoreServices: { firstIndex: 180, interval: 450, inject: restoreServices },
  killServer: {
    firstIndex: 150,
    interval: 2000,
    needsBothServers: true,
    inject: ({ cluster }, random) => cluster.restartProcess(random.pickItem(cluster.listProcesses())),
  },
  cutDatabaseConnections: {
    firstIndex: 100,
    interval: 270,
    needsBothServers: true,
    inject: ({ db }) =>
      sql`
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = ${SERVER_APPLICATION_NAME}`.execute(db),
  },
};

export function listDueFaults({ cluster }: Environment, operationIndex: number) {
  return Object.entries(FAULTS)
    .filter(([, { firstIndex, interval }]) => operationIndex % interval === firstIndex)
    .filter(([, { needsBothServers }]) => !(needsBothServers && cluster.isRestarting()));
}
