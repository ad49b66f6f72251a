/** What `npm run dev` runs. The stand-ins and the inbox live in this process, so they outlast the API's restarts. */
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { SAMPLE_PASSWORD } from './fixtures/accounts';
import { startInbox } from './inbox/start-inbox';
import { prepareDatabase } from './prepare-database';
import { SAMPLE_ACCOUNTS } from './sample-data/sample-accounts';
import { API_URL, APP_PORT, APP_URL, DEV_HOST, DEV_SETTINGS, INBOX_URL } from './settings';
import { startStandIns } from './stand-ins/start-stand-ins';

/** Without these, Expo downloads DevTools, advertises itself on the network and opens a browser. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

const { values: options } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
await prepareDatabase(options.reset);
const standIns = await startStandIns((to, text) => console.log(`[inbox] To ${to}: ${text}`));
const inbox = await startInbox(standIns);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'tsx watch --clear-screen=false dev/api-server.ts',
      env: { ...DEV_SETTINGS, ...standIns.settings },
    },
    {
      name: 'app',
      command: `expo start ${DEV_HOST === 'localhost' ? '--localhost' : '--lan'} --port ${APP_PORT}`,
      cwd: 'app',
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: API_URL },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

console.log(`
  App    ${APP_URL}
  Inbox  ${INBOX_URL}  (codes, mail, pushes, license approval, the clock)
  API    ${API_URL}  (/healthz, /api/openapi.json)

  Sample sign-ins, all with the password ${SAMPLE_PASSWORD}:
${Object.values(SAMPLE_ACCOUNTS)
  .map(({ email, description }) => `    ${email.padEnd(24)}${description}`)
  .join('\n')}
`);

// concurrently forwards SIGINT and SIGTERM to both process trees, and has already printed why a command ended.
process.exitCode = await result.then(
  () => 0,
  () => 1,
);
await Promise.all([inbox.close(), standIns.stop()]);
