import { z } from 'zod';
import { formatDate } from '../local-date';
import { ROLE_LABELS, type Role } from '../roles';
import { getStateName } from '../us-states';

export const licenseStatusSchema = z.enum(['pending', 'verified', 'rejected', 'expired', 'revoked', 'superseded']);

interface LicenseFacts {
  role: Role;
  state: string;
  status: z.infer<typeof licenseStatusSchema>;
  expiresOn: string | null;
}

export interface ProviderCredentials {
  role: Role;
  licenses: LicenseFacts[];
}

export interface ShiftRequirements {
  role: Role;
  state: string;
  localDate: string;
}

export const ineligibilitySchema = z.object({
  reason: z.enum(['wrongRole', 'licenseInReview', 'licenseExpired', 'licenseRejected', 'licenseMissing']),
  /** Addressed to the provider. */
  message: z.string(),
});

export type Ineligibility = z.infer<typeof ineligibilitySchema>;

function isValidOn(license: LicenseFacts, date: string): boolean {
  return license.status === 'verified' && (license.expiresOn === null || license.expiresOn >= date);
}

/** The one eligibility rule, run at apply, counter, ping and confirm. Null means eligible. */
export function findIneligibility(provider: ProviderCredentials, shift: ShiftRequirements): Ineligibility | null {
  if (provider.role !== shift.role) {
    const message = `This shift is for ${ROLE_LABELS[shift.role].toLowerCase()}s, and your profile says ${ROLE_LABELS[provider.role].toLowerCase()}.`;
    return { reason: 'wrongRole', message };
  }

  const licenses = provider.licenses.filter(({ role, state }) => role === shift.role && state === shift.state);
  if (licenses.some((license) => isValidOn(license, shift.localDate))) return null;

  const stateName = getStateName(shift.state);
  if (licenses.some(({ status }) => status === 'pending')) {
    return {
      reason: 'licenseInReview',
      message: `We're still reviewing your ${stateName} license. You can apply as soon as it's verified.`,
    };
  }
  const expiresOn = licenses.find(({ status }) => status === 'verified' || status === 'expired')?.expiresOn;
  if (expiresOn) {
    const message = `Your ${stateName} license is expired for this date: it is good through ${formatDate(expiresOn, 'withYear')}. Update your license to apply.`;
    return { reason: 'licenseExpired', message };
  }
  if (licenses.some(({ status }) => status === 'rejected' || status === 'revoked')) {
    return {
      reason: 'licenseRejected',
      message: `We couldn't verify your ${stateName} license. Update your license to apply.`,
    };
  }
  return {
    reason: 'licenseMissing',
    message: `This shift is in ${stateName}. Add your ${stateName} license to apply.`,
  };
}
