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
import { EMPTY_LICENSE, IdentityFields, LicenseFields, createLicenseSchema } from './license-fields';

function LicenseForm({
  route,
  profile: { role, fullName },
  licenses,
}: ScreenProps<'License'> & { profile: ProviderProfile; licenses: License[] }): ReactNode {
  const navigation = useAppNavigation();
  const { state = '', change } = route.params ?? {};
  const previous = licenses.findLast((license) => license.state === state);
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
      expiresOn: change && previous?.expiresOn ? formatDate(previous.expiresOn, 'withYear') : '',
      hasNoLicense: previous?.licenseNumber === null,
    },
    schema: createLicenseSchema,
    onSubmit: submission.submit,
  });
  const title = previous ? 'Update license' : 'Add a license';
  return (
    <FormScreen title={change ? 'Change name or role' : title} form={form} submitLabel="Send for review">
      <Notice>
        {change
          ? 'A new name or role takes effect once we have checked it against a license. A new role ends your bookings in the old one.'
          : 'Any verified license stays in force while we review this one.'}
      </Notice>
      {change && <IdentityFields form={form} />}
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
