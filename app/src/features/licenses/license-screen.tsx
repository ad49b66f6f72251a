import { licensesApi, type License } from '@dental-shifts/domain/licenses/api';
import { formatDate } from '@dental-shifts/domain/local-date';
import { providersApi, type ProviderProfile } from '@dental-shifts/domain/providers/api';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { FormScreen, LoadedScreen } from '../../ui/form/form-screen';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { CollapsedIdentityFields, IdentityFields } from './identity-fields';
import { EMPTY_LICENSE, LicenseFields, createLicenseSchema } from './license-fields';
import { getCredentialName } from './license-text';

interface LicenseFormProps extends ScreenProps<'License'> {
  profile: ProviderProfile;
  licenses: License[];
}

function LicenseForm({ route, profile, licenses }: LicenseFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { state = '', change } = route.params ?? {};
  const previous = licenses.findLast((license) => license.state === state);
  // A correction starts from what was submitted. A renewal starts from the profile and needs a new expiry date.
  const isCorrection = previous?.status === 'pending' || previous?.status === 'rejected';
  const { role, fullName } = isCorrection ? previous : profile;
  const expiresOn = isCorrection || change ? previous?.expiresOn : null;

  const submission = useCommand(licensesApi.submitLicense, {
    successMessage: 'Sent for review',
    onSuccess: () => navigation.goBack(),
  });
  const form = useSchemaForm({
    defaultValues: {
      ...EMPTY_LICENSE,
      role,
      fullName,
      state,
      licenseNumber: previous?.licenseNumber ?? '',
      expiresOn: expiresOn ? formatDate(expiresOn, 'withYear') : '',
      hasNoLicense: previous?.licenseNumber === null,
    },
    schema: createLicenseSchema,
    onSubmit: submission.submit,
  });

  const title = previous ? `Update ${getCredentialName(previous)}` : 'Add a license';
  const isVerified = licenses.some(({ status }) => status === 'verified');
  return (
    <FormScreen title={change ? 'Change name or role' : title} form={form} submitLabel="Send for review">
      {previous?.reviewReason ? <Notice tone="warning">{previous.reviewReason}</Notice> : null}
      {isVerified && (
        <Text color="muted">This takes effect once we have checked it. You can keep working meanwhile.</Text>
      )}
      {change ? <IdentityFields form={form} /> : <CollapsedIdentityFields form={form} />}
      {isVerified && form.values.role !== profile.role && (
        <Notice tone="warning">A new role ends your bookings in the old one.</Notice>
      )}
      <LicenseFields form={form} />
    </FormScreen>
  );
}

export function LicenseScreen({ route }: ScreenProps<'License'>): ReactNode {
  const profileQuery = useApiQuery(providersApi.getProfile, {});
  const credentialsQuery = useApiQuery(licensesApi.listCredentials, {});
  return (
    <LoadedScreen title="License" query={profileQuery}>
      {(profile) => (
        <LoadedScreen title="License" query={credentialsQuery}>
          {({ licenses }) => <LicenseForm route={route} profile={profile} licenses={licenses} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
