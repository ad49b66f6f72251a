import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';

export const GOOGLE_SETTINGS = { GOOGLE_CLIENT_ID: 'stand-in-client', GOOGLE_CLIENT_SECRET: 'stand-in-secret' };

type Fields = Partial<Record<string, string>>;

export interface GoogleOAuthStandIn {
  /** Accounts whose grant has ended. Consenting again removes an account from here. */
  revokedAccounts: Set<string>;
}

/** A token names its account, so that it stays valid when the stand-in restarts. */
function createToken(account: string): string {
  return `${randomUUID()}.${Buffer.from(account).toString('base64url')}`;
}

export function getTokenAccount(token = ''): string {
  return Buffer.from(token.split('.')[1] ?? '', 'base64url').toString();
}

function renderConsentPage(): string {
  return html`<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <title>Google stand-in</title>
      <link rel="icon" href="data:," />
      <body style="font: 16px/2 system-ui; max-width: 26rem; margin: 4rem auto; padding: 1rem">
        <h1>Google stand-in</h1>
        <p>Dental Shifts wants to view and edit events on your calendars.</p>
        <form method="post">
          <p>
            <label>Google account <input name="account" value="sample@example.com" required /></label>
          </p>
          <button name="decision" value="allow">Allow</button>
          <button name="decision" value="deny">Deny</button>
        </form>
      </body>
    </html>`;
}

export function addGoogleOAuthStandIn(http: FastifyInstance): GoogleOAuthStandIn {
  const standIn: GoogleOAuthStandIn = { revokedAccounts: new Set() };
  const tokensByCode = new Map<string, object>();

  http.get('/o/oauth2/v2/auth', (_, reply) => reply.type('text/html; charset=utf-8').send(renderConsentPage()));

  // `scope` in the form stands for a user who unticks a permission.
  http.post<{ Querystring: Fields; Body: Fields }>('/o/oauth2/v2/auth', ({ query, body }, reply) => {
    const { account = '', decision, scope = query.scope } = body;
    const { redirect_uri: redirectUri = '', state = '' } = query;
    if (decision !== 'allow') return reply.redirect(`${redirectUri}?error=access_denied&state=${state}`);

    const code = randomUUID();
    const isOffline = query.access_type === 'offline' && query.prompt === 'consent';
    tokensByCode.set(code, {
      scope,
      access_token: createToken(account),
      refresh_token: isOffline ? createToken(account) : undefined,
    });
    standIn.revokedAccounts.delete(account);
    return reply.redirect(`${redirectUri}?code=${code}&state=${state}`);
  });

  http.post<{ Body: Fields }>('/token', ({ body }, reply) => {
    if (body.client_secret !== GOOGLE_SETTINGS.GOOGLE_CLIENT_SECRET)
      return reply.code(401).send({ error: 'invalid_client' });

    const { code = '' } = body;
    const account = getTokenAccount(body.refresh_token);
    const tokens =
      account && !standIn.revokedAccounts.has(account)
        ? { access_token: createToken(account) }
        : tokensByCode.get(code);
    tokensByCode.delete(code);
    return tokens
      ? reply.send({ ...tokens, token_type: 'Bearer', expires_in: 3599 })
      : reply.code(400).send({ error: 'invalid_grant' });
  });

  http.post<{ Querystring: Fields }>('/revoke', ({ query }) => {
    standIn.revokedAccounts.add(getTokenAccount(query.token));
    return {};
  });
  return standIn;
}
