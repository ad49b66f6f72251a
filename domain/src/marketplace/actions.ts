import { isActiveApplication } from '../applications/application-status';
import type { ProviderShift } from './api';

export type ApplicationAction = 'apply' | 'counter' | 'withdraw';

/** What a provider is offered on a shift. Ineligibility hides nothing: Apply then explains the remedy. */
export function listApplicationActions(
  shift: Pick<ProviderShift, 'status' | 'isNegotiable' | 'application'>,
): ApplicationAction[] {
  const { application } = shift;
  if (shift.status !== 'open' || application?.endReason === 'officeDeclined') return [];

  const mainAction = isActiveApplication(application) && !application?.hasLapsed ? 'withdraw' : 'apply';
  return shift.isNegotiable ? ['counter', mainAction] : [mainAction];
}
