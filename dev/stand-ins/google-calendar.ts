import type { FastifyInstance, FastifyRequest, HTTPMethods } from 'fastify';
import { getTokenAccount, type GoogleOAuthStandIn } from './google-oauth';

const EVENTS_PATH = '/calendar/v3/calendars/primary/events';

interface GoogleEvent {
  id: string;
  account: string;
  /** A deleted event stays as 'cancelled', so its id stays taken. */
  status: 'confirmed' | 'cancelled';
  summary: string;
  location: string;
  start: { dateTime: string };
  end: { dateTime: string };
}

type CalendarFault =
  /** An error response in place of the call. */
  | { status: number; reason: string }
  /** The call takes effect, and its response is lost. */
  | 'dropResponse'
  /** The call stays in flight until this function has finished. */
  | (() => Promise<unknown>);

export interface GoogleCalendarStandIn {
  /** Each Calendar API call takes the first of these. */
  faults: CalendarFault[];
  listLiveEvents: (account?: string) => GoogleEvent[];
}

type EventRequest = FastifyRequest<{ Params: { eventId?: string }; Body: GoogleEvent }>;
type Result = [status: number, body?: object];

function createFailure(status: number, reason: string): Result {
  return [status, { error: { code: status, message: reason, errors: [{ reason, message: reason }] } }];
}

export function addGoogleCalendarStandIn(http: FastifyInstance, oauth: GoogleOAuthStandIn): GoogleCalendarStandIn {
  const events: GoogleEvent[] = [];
  const standIn: GoogleCalendarStandIn = {
    faults: [],
    listLiveEvents: (account) =>
      events.filter((event) => event.status === 'confirmed' && (!account || event.account === account)),
  };

  /** An id is unique only within one account's calendar. */
  function findEvent(account: string, eventId: string | undefined): GoogleEvent | undefined {
    return events.find((event) => event.account === account && event.id === eventId);
  }

  function addRoute(
    method: HTTPMethods,
    url: string,
    handleCall: (request: EventRequest, account: string) => Result,
  ): void {
    http.route({
      method,
      url,
      async handler(request: EventRequest, reply) {
        const account = getTokenAccount(request.headers.authorization);
        const fault =
          !account || oauth.revokedAccounts.has(account)
            ? { status: 401, reason: 'authError' }
            : standIn.faults.shift();
        if (typeof fault === 'function') await fault();
        const [status, body] =
          typeof fault === 'object' ? createFailure(fault.status, fault.reason) : handleCall(request, account);
        if (fault === 'dropResponse') request.socket.destroy();
        return reply.code(status).send(body);
      },
    });
  }

  function addEventRoute(method: HTTPMethods, handleCall: (event: GoogleEvent, request: EventRequest) => Result): void {
    addRoute(method, `${EVENTS_PATH}/:eventId`, (request, account) => {
      const event = findEvent(account, request.params.eventId);
      return event ? handleCall(event, request) : createFailure(404, 'notFound');
    });
  }

  addRoute('POST', EVENTS_PATH, ({ body }, account) => {
    if (!/^[a-v\d]{5,1024}$/.test(body.id) || !/(Z|[+-]\d\d:\d\d)$/.test(body.start.dateTime))
      return createFailure(400, 'invalid');
    if (findEvent(account, body.id)) return createFailure(409, 'duplicate');
    events.push({ ...body, account, status: 'confirmed' });
    return [200, body];
  });
  addEventRoute('GET', (event) => [200, event]);
  addEventRoute('PUT', (event, { body }) => [200, Object.assign(event, body)]);
  addEventRoute('DELETE', (event) => {
    if (event.status === 'cancelled') return createFailure(410, 'deleted');
    event.status = 'cancelled';
    return [204];
  });
  return standIn;
}
