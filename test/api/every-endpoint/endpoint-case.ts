import type { Endpoint } from '@dental-shifts/domain/endpoint';
import type { Caller, Scenario } from './scenario';

export const PROVIDER: Caller[] = ['provider'];
export const OWNER: Caller[] = ['owner'];
export const STAFF: Caller[] = ['staff'];
export const OFFICE: Caller[] = ['owner', 'delegate'];
export const BOTH_PARTIES: Caller[] = ['provider', ...OFFICE];
export const ANY_PROVIDER: Caller[] = ['provider', 'otherProvider'];
export const ANY_OWNER: Caller[] = ['owner', 'otherOffice'];
export const ANY_OFFICE: Caller[] = [...OFFICE, 'otherOffice'];
export const ANY_PARTY: Caller[] = [...ANY_PROVIDER, ...ANY_OFFICE];
export const ANY_ACTIVE_USER: Caller[] = [...ANY_PARTY, 'staff'];
export const ANY_ACCOUNT: Caller[] = [...ANY_ACTIVE_USER, 'suspended'];
export const ANY_ACCOUNT_OR_GUEST: Caller[] = [...ANY_ACCOUNT, 'guest'];
export const ALL_CALLERS: Caller[] = [...ANY_ACCOUNT_OR_GUEST, 'signedOut', 'removedDelegate'];

type InputBuilder = (scenario: Scenario, caller: Caller) => Record<string, unknown>;

/**
 * A valid request to `endpoint`, and the callers for whom it succeeds. An input field that `buildFields` omits takes
 * the scenario's property of the same name, such as `branchId`. `conflictCallers` pass the access rule, and then get
 * 409 because of the state of their own account.
 */
export function defineCase(
  endpoint: Endpoint,
  allowedCallers: Caller[],
  buildFields: InputBuilder = () => ({}),
  { conflictCallers = [] }: { conflictCallers?: Caller[] } = {},
) {
  const buildInput: InputBuilder = (scenario, caller) => {
    const fields = Object.entries({ ...scenario, ...buildFields(scenario, caller) });
    return Object.fromEntries(fields.filter(([name]) => name in endpoint.input.shape));
  };
  return { name: `${endpoint.method} ${endpoint.path}`, endpoint, allowedCallers, conflictCallers, buildInput };
}
