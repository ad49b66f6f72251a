import type { License } from '@dental-shifts/domain/licenses/api';
import { formatDate, getDeviceDate } from '@dental-shifts/domain/local-date';
import { getStateName } from '@dental-shifts/domain/us-states';
import type { BadgeProps } from '../../ui/badge';

export const LICENSE_BADGES: Record<License['status'], BadgeProps> = {
  pending: { label: 'In review', tone: 'warning', icon: 'clock' },
  verified: { label: 'Verified', tone: 'accent', icon: 'verified' },
  rejected: { label: 'Not accepted', tone: 'danger', icon: 'alert' },
  expired: { label: 'Expired', tone: 'danger', icon: 'alert' },
  revoked: { label: 'Revoked', tone: 'danger', icon: 'alert' },
  superseded: { label: 'Replaced' },
};

/** The button that opens the license form. */
export const LICENSE_ACTION_LABELS: Record<License['status'], string> = {
  pending: 'Replace',
  verified: 'Renew',
  rejected: 'Resubmit',
  expired: 'Renew',
  revoked: 'Resubmit',
  superseded: 'Resubmit',
};

export const DOCUMENT_KIND_LABELS = { cpr: 'CPR card', other: 'Other document' };

export function getCredentialName({ licenseNumber }: Pick<License, 'licenseNumber'>): string {
  return licenseNumber === null ? 'certificate or ID' : 'license';
}

export function formatExpiry(expiresOn: string | null): string {
  if (!expiresOn) return 'No expiry date';
  const isExpired = expiresOn < getDeviceDate(new Date());
  return `${isExpired ? 'Expired' : 'Expires'} ${formatDate(expiresOn, 'withYear')}`;
}

/** "Texas · Expires April 2, 2028", or "Texas · In review". */
export function formatLicenseSummary({ state, status, expiresOn }: License): string {
  return `${getStateName(state)} · ${status === 'verified' ? formatExpiry(expiresOn) : LICENSE_BADGES[status].label}`;
}
