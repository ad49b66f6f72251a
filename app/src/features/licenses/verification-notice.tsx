import { RENEWAL_NOTICE_DAYS, licensesApi, type License } from '@dental-shifts/domain/licenses/api';
import { addDays, formatDate, getDeviceDate } from '@dental-shifts/domain/local-date';
import { getStateName } from '@dental-shifts/domain/us-states';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { LICENSE_ACTION_LABELS, getCredentialName } from './license-text';

/** A verified license that expires within `RENEWAL_NOTICE_DAYS` and has no renewal in review. */
function findExpiringLicense(licenses: License[]): License | undefined {
  const cutoffDate = addDays(getDeviceDate(new Date()), RENEWAL_NOTICE_DAYS);
  const statesInReview = licenses.filter(({ status }) => status === 'pending').map(({ state }) => state);
  return licenses.find(
    ({ status, state, expiresOn }) =>
      status === 'verified' && expiresOn !== null && expiresOn <= cutoffDate && !statesInReview.includes(state),
  );
}

function describeProblem(license: License): string {
  const { status, state, expiresOn } = license;
  const name = `${getStateName(state)} ${getCredentialName(license)}`;
  if (status === 'verified' && expiresOn) return `Your ${name} expires on ${formatDate(expiresOn, 'monthDay')}.`;
  return status === 'expired' ? `Your ${name} has expired.` : `We couldn't verify your ${name}.`;
}

function ProblemNotice({ license }: { license: License }): ReactNode {
  const navigation = useAppNavigation();
  const openForm = (): void => navigation.navigate('License', { state: license.state });
  return (
    <Notice
      tone="warning"
      action={<Button variant="link" isCompact label={LICENSE_ACTION_LABELS[license.status]} onPress={openForm} />}
    >
      {describeProblem(license)}
    </Notice>
  );
}

/** Tells a provider why they cannot apply, or that a license is about to expire. */
export function VerificationNotice(): ReactNode {
  const licenses = useApiQuery(licensesApi.listCredentials, {}).data?.licenses ?? [];
  const isVerified = licenses.some(({ status }) => status === 'verified');
  const pendingLicense = licenses.find(({ status }) => status === 'pending');
  if (!isVerified && pendingLicense) {
    return (
      <Notice icon="clock">
        We are reviewing your {getCredentialName(pendingLicense)}. You can apply once it is verified.
      </Notice>
    );
  }
  const license = isVerified ? findExpiringLicense(licenses) : licenses.at(-1);
  return license && <ProblemNotice license={license} />;
}
