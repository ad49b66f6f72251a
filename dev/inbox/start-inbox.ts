import { authApi } from '@dental-shifts/domain/auth/api';
import { HOUR_MS } from '@dental-shifts/domain/duration';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { createApiClient, type ApiClient } from '@dental-shifts/server/api-client';
import formbody from '@fastify/formbody';
import { fastify, type FastifyInstance } from 'fastify';
import { z } from 'zod';
import { advanceDevClock, readDevTime } from '../clock-offset';
import { SAMPLE_PASSWORD } from '../fixtures/accounts';
import { SAMPLE_ACCOUNTS } from '../sample-data/sample-accounts';
import { API_URL, INBOX_PORT } from '../settings';
import type { StandIns } from '../stand-ins/start-stand-ins';
import { renderInboxPage } from './inbox-page';

const clockFormSchema = z.object({
  hours: z.coerce
    .number()
    .positive()
    .max(24 * 366),
});

let staffClient = createApiClient(API_URL);

/** Signs in again only when needed, because sign-ins are rate limited and moving the clock can expire a session. */
async function getStaffClient(): Promise<ApiClient> {
  const response = await staffClient.send(authApi.getCurrentUser, {});
  if (!response.ok) {
    const { token } = await staffClient.call(authApi.signIn, {
      email: SAMPLE_ACCOUNTS.staff.email,
      password: SAMPLE_PASSWORD,
      staySignedIn: true,
    });
    staffClient = createApiClient(API_URL, token);
  }
  return staffClient;
}

export async function startInbox(standIns: StandIns): Promise<FastifyInstance> {
  const http = fastify({ forceCloseConnections: true });
  await http.register(formbody);

  http.get('/', async (_, reply) => {
    // The API is down while it restarts, and the rest of the page is still useful then.
    const licenses = await getStaffClient()
      .then((staff) => staff.call(licensesApi.listPendingLicenses, {}))
      .catch(() => null);
    return reply
      .type('text/html; charset=utf-8')
      .send(renderInboxPage(standIns, licenses?.items ?? null, readDevTime()));
  });

  http.post<{ Params: { licenseId: string } }>('/licenses/:licenseId/approve', async ({ params }, reply) => {
    const staff = await getStaffClient();
    await staff.call(licensesApi.verifyLicense, params);
    return reply.redirect('/', 303);
  });

  http.post('/clock', ({ body }, reply) => {
    advanceDevClock(clockFormSchema.parse(body).hours * HOUR_MS);
    return reply.redirect('/', 303);
  });

  http.get('/policies', () => "In production, TERMS_URL and PRIVACY_URL point at the operator's own documents.");

  await http.listen({ host: 'localhost', port: INBOX_PORT });
  return http;
}
