import { expect, test } from 'vitest';
import { listApplicationActions } from './actions';

const TERMS = { rateCents: 50_00, arrivalTime: '07:45', startTime: '08:00', endTime: '17:00', breakMinutes: 60 };

test.each([
  [{ status: 'open', isNegotiable: true }, ['counter', 'apply']],
  [{ status: 'open', isNegotiable: false }, ['apply']],
  [{ status: 'filled', isNegotiable: true }, []],
  [{ status: 'expired', isNegotiable: true }, []],
] as const)('without an application, the shift %j offers %j', (shift, expected) => {
  expect(listApplicationActions({ ...shift, application: null })).toEqual(expected);
});

test.each([
  [{ status: 'pending' }, ['counter', 'withdraw']],
  [{ status: 'countered' }, ['counter', 'withdraw']],
  [{ status: 'pending', hasLapsed: true }, ['counter', 'apply']],
  [{ status: 'withdrawn', endReason: 'shiftChanged' }, ['counter', 'apply']],
  [{ status: 'declined', endReason: 'shiftFilled' }, ['counter', 'apply']],
  [{ status: 'declined', endReason: 'officeDeclined' }, []],
] as const)('with the application %j, an open shift offers %j', (fields, expected) => {
  const application = { terms: TERMS, endReason: null, hasLapsed: false, ...fields };
  expect(listApplicationActions({ status: 'open', isNegotiable: true, application })).toEqual(expected);
});
