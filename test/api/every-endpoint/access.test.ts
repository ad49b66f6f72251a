import { applicationsApi } from '@dental-shifts/domain/applications/api';
import { UNAUTHENTICATED_CLOSE_CODE, getConversationChannel, getUserChannel } from '@dental-shifts/domain/channels';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { uploadsApi } from '@dental-shifts/domain/uploads/api';
import { createApiClient } from '@dental-shifts/server/api-client';
import { features } from '@dental-shifts/server/features';
import { describe, expect } from 'vitest';
import { SAMPLE_PASSWORD } from '../../../dev/fixtures/accounts';
import { signIn } from '../../support/credentials';
import { searchDatabase } from '../../support/search-database';
import { connectSocket } from '../../support/socket-client';
import { ALL_CASES } from './all-cases';
import { ALL_CALLERS, ANY_ACTIVE_USER, BOTH_PARTIES, OWNER, PROVIDER } from './endpoint-case';
import { PRIVATE_VALUES, type Caller, type Scenario } from './scenario';
import { test, type RecordedResponse } from './scenario-test';

const REFUSAL_STATUSES = [401, 403, 404];

function classifyResponse({ status, text }: RecordedResponse) {
  const isBatchItemNotFound = text.includes(`"error":"We couldn't find`);
  const isAttachmentNotFound = text.includes('"uploadIds":"A file is no longer available');
  if (REFUSAL_STATUSES.includes(status) || isBatchItemNotFound || isAttachmentNotFound) return 'refused';
  const isBatchItemConflict = text.includes('"error":"You have no application');
  if (status === 409 || isBatchItemConflict) return 'conflict';
  return status < 400 && !text.includes('"error":"') ? 'allowed' : `${status} ${text}`;
}

function mapCallersTo(outcome: string, callers: Caller[]) {
  return Object.fromEntries(callers.map((caller) => [caller, outcome]));
}

function buildExpectedOutcomes(allowedCallers: Caller[]) {
  return { ...mapCallersTo('refused', ALL_CALLERS), ...mapCallersTo('allowed', allowedCallers) };
}

async function collectOutcomes(sendAs: (caller: Caller) => Promise<RecordedResponse>) {
  const outcomes: Record<string, string> = {};
  // `provider` goes last, because restoring the database does not restore Google's single-use code.
  for (const caller of ALL_CALLERS.toReversed()) outcomes[caller] = classifyResponse(await sendAs(caller));
  return outcomes;
}

describe('endpoints', () => {
  test('every endpoint has a case', () => {
    const routes = features.flatMap((feature) => feature.routes);
    const routeNames = routes.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`);

    expect(ALL_CASES.map(({ name }) => name).sort()).toEqual(routeNames.sort());
  });

  for (const { name, endpoint, allowedCallers, conflictCallers, buildInput } of ALL_CASES) {
    test(name, async ({ scenario, sendRequest }) => {
      const outcomes = await collectOutcomes((caller) => sendRequest(caller, endpoint, buildInput(scenario, caller)));

      expect(outcomes).toEqual({
        ...buildExpectedOutcomes(allowedCallers),
        ...mapCallersTo('conflict', conflictCallers),
      });
    });
  }
});

test("another office gets empty results for the owner's branch and series", async ({ server, scenario }) => {
  const { branchId, seriesId, tokens } = scenario;
  const otherOffice = createApiClient(server.url, tokens.otherOffice);

  expect(await otherOffice.call(shiftsApi.listOfficeShifts, { branchId, list: 'open' })).toMatchObject({ items: [] });
  expect(await otherOffice.call(shiftsApi.countOfficeShifts, { branchId })).toMatchObject({
    openCount: 0,
    bookedCount: 0,
  });
  expect(await otherOffice.call(shiftsApi.listSeriesShifts, { seriesId })).toEqual([]);
  expect(await otherOffice.call(applicationsApi.listSeriesApplicants, { seriesId })).toEqual([]);
});

test.for<[Caller, (keyof typeof PRIVATE_VALUES)[]]>([
  ['provider', ['providerEmail', 'homeStreet', 'licenseNumber', 'messageBody', 'ticketSubject', 'documentName']],
  ['owner', ['ownerEmail', 'licenseNumber', 'messageBody']],
  ['delegate', ['licenseNumber', 'messageBody']],
  ['staff', ['providerEmail', 'ownerEmail', 'licenseNumber', 'ticketSubject', 'documentName']],
  ['otherProvider', []],
  ['otherOffice', []],
  ['suspended', []],
  ['guest', []],
])(
  'the private values that %s can read through any endpoint are %j',
  async ([caller, expected], { scenario, sendRequest }) => {
    const readCases = ALL_CASES.filter(({ endpoint }) => endpoint.method === 'GET');

    const responses = await Promise.all(
      readCases.map(({ endpoint, buildInput }) => sendRequest(caller, endpoint, buildInput(scenario, caller))),
    );

    const revealed = Object.entries(PRIVATE_VALUES).filter(([, value]) =>
      responses.some(({ text }) => text.includes(value)),
    );
    expect(revealed.map(([name]) => name)).toEqual(expected);
  },
);

test.for<[keyof Scenario['files'], Caller[]]>([
  ['license', ['provider', 'staff']],
  ['document', ['provider', 'staff']],
  ['screenshot', ['provider', 'staff']],
  ['staffReplyImage', ['provider', 'staff']],
  ['unattached', ['provider', 'staff']],
  ['guestUpload', ['guest', 'staff']],
])('the %s file is served only to %j', async ([kind, allowedCallers], { scenario, sendRequest }) => {
  const input = { uploadId: scenario.files[kind] };

  const outcomes = await collectOutcomes((caller) => sendRequest(caller, uploadsApi.downloadFile, input));

  expect(outcomes).toEqual(buildExpectedOutcomes(allowedCallers));
});

describe('the socket', () => {
  test.for(ALL_CALLERS.filter((caller) => !ANY_ACTIVE_USER.includes(caller)))(
    'is closed for %s',
    async (caller, { server, scenario }) => {
      const socket = await connectSocket(server.url, scenario.tokens[caller]);

      socket.sendFrame({ type: 'subscribe', channel: getConversationChannel(scenario.conversationId) });

      expect(await socket.waitForClose()).toBe(UNAUTHENTICATED_CLOSE_CODE);
    },
  );

  test.for<[string, Caller[], (scenario: Scenario) => string]>([
    ['provider', PROVIDER, ({ providerId }) => getUserChannel(providerId)],
    ['owner', OWNER, ({ ownerId }) => getUserChannel(ownerId)],
    ['conversation', BOTH_PARTIES, ({ conversationId }) => getConversationChannel(conversationId)],
  ])("admits to the %s's channel only %j", async ([, allowedCallers, getChannel], { server, scenario }) => {
    const subscribedCallers = [];
    for (const caller of ANY_ACTIVE_USER) {
      const socket = await connectSocket(server.url, scenario.tokens[caller]);
      if ((await socket.subscribeToChannel(getChannel(scenario))) === 'subscribed') subscribedCallers.push(caller);
    }

    expect(subscribedCallers).toEqual(allowedCallers);
  });
});

test('no table holds a token or a password that grants access', async ({ server, scenario }) => {
  const tokens = Object.values(scenario.tokens).filter((token) => token !== undefined);
  const session = await signIn(server, PRIVATE_VALUES.providerEmail);
  const secrets = [...tokens, session.token, scenario.inviteToken, scenario.calendarConsent.state, SAMPLE_PASSWORD];

  expect(await searchDatabase(server, secrets)).toEqual([]);
});
