import { licensesApi } from '@dental-shifts/domain/licenses/api';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Tells a provider with no verified license why they cannot apply yet. */
export function VerificationNotice(): ReactNode {
  const navigation = useAppNavigation();
  const licenses = useApiQuery(licensesApi.listCredentials, {}).data?.licenses;
  if (!licenses || licenses.some(({ status }) => status === 'verified')) return null;

  const credentialName = licenses.some(({ licenseNumber }) => licenseNumber === null) ? 'certificate or ID' : 'license';
  if (licenses.some(({ status }) => status === 'pending'))
    return <Notice icon="clock">We are reviewing your {credentialName}. You can apply once it is verified.</Notice>;
  return (
    <Notice
      tone="warning"
      action={<Button variant="link" isCompact label="Review" onPress={() => navigation.navigate('Credentials')} />}
    >
      Your {credentialName} needs attention.
    </Notice>
  );
}
