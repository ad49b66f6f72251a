/** What the tests use from outside Jest's sandbox. They import it through backend.ts. */
export { createApiClient } from '@dental-shifts/server/api-client';
export { WebSocket } from 'ws';
export { SAMPLE_PASSWORD, createSampleImage } from '../../../dev/fixtures/accounts';
export { bookShift, postShift } from '../../../dev/fixtures/shifts';
export { getConsentResult, submitConsent } from '../../support/google-consent';
export { NEXT_MONDAY, startTestServer } from '../../support/test-server';

export const { fetch } = globalThis;
