import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { providersApi, type ProviderProfile } from '@dental-shifts/domain/providers/api';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCurrentUser } from '../../core/session';
import { signOut } from '../../core/sign-out';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { FormScreen, LoadedScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm, type FormStatus } from '../../ui/form/use-schema-form';
import { Row } from '../../ui/layout';
import { ListCard } from '../../ui/list-row';
import { SectionTitle, Text } from '../../ui/text';
import { AddressFields, EMPTY_ADDRESS, nestAddress } from '../addresses/address-fields';
import { OnboardingCallRow } from '../calls/onboarding-call-row';
import { CollapsedIdentityFields, IdentityFields } from '../licenses/identity-fields';
import { EMPTY_LICENSE, LicenseFields, createLicenseSchema } from '../licenses/license-fields';
import { BranchFields, EMPTY_BRANCH, toBranchRequest } from '../offices/branch-fields';
import { SupportLink } from '../support/support-link';

const officeFormSchema = z.preprocess(toBranchRequest, officesApi.createOffice.input);
const profileFormSchema = z.preprocess(nestAddress, providersApi.createProfile.input);

interface StepProps {
  title: string;
  subtitle: string;
  form: FormStatus;
  submitLabel: string;
  children: ReactNode;
}

function Step({ children, ...props }: StepProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <FormScreen isRoot headerActions={<SupportLink />} {...props}>
      {children}
      <SectionTitle>Optional</SectionTitle>
      <ListCard>
        <OnboardingCallRow />
      </ListCard>
      <Row isSpread>
        <Button variant="quiet" isCompact label="Sign out" onPress={() => void signOut()} />
        <Button variant="quiet" isCompact label="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
      </Row>
    </FormScreen>
  );
}

function OfficeStep(): ReactNode {
  const create = useCommand(officesApi.createOffice, { successMessage: 'Your office is ready' });
  const form = useSchemaForm({
    defaultValues: { ...EMPTY_BRANCH, officeName: '' },
    schema: officeFormSchema,
    onSubmit: create.submit,
  });
  return (
    <Step
      title="Your practice"
      subtitle="Start with one location. You can add more later."
      form={form}
      submitLabel="Finish"
    >
      <TextField
        form={form}
        name="officeName"
        label="Practice name"
        autoComplete="organization"
        autoCapitalize="words"
      />
      <BranchFields form={form} />
    </Step>
  );
}

function ProfileStep(): ReactNode {
  const create = useCommand(providersApi.createProfile);
  const form = useSchemaForm({
    defaultValues: { ...EMPTY_ADDRESS, role: '', fullName: '' },
    schema: profileFormSchema,
    onSubmit: create.submit,
  });
  return (
    <Step title="About you" subtitle="Step 1 of 2" form={form} submitLabel="Continue">
      <IdentityFields form={form} />
      <AddressFields form={form} hint="Offices never see your address, only roughly how far away you are." />
    </Step>
  );
}

function LicenseForm({ profile: { role, fullName, address } }: { profile: ProviderProfile }): ReactNode {
  const submission = useCommand(licensesApi.submitLicense, { successMessage: 'Sent for review' });
  const form = useSchemaForm({
    defaultValues: { ...EMPTY_LICENSE, role, fullName, state: address.state },
    schema: createLicenseSchema,
    onSubmit: submission.submit,
  });
  return (
    <Step title="Your license" subtitle="Step 2 of 2" form={form} submitLabel="Finish">
      <Text color="muted">You can look at shifts while we check it.</Text>
      <CollapsedIdentityFields form={form} />
      <LicenseFields form={form} />
    </Step>
  );
}

function LicenseStep(): ReactNode {
  return (
    <LoadedScreen isRoot title="Your license" query={useApiQuery(providersApi.getProfile, {})}>
      {(profile) => <LicenseForm profile={profile} />}
    </LoadedScreen>
  );
}

/** The server says which step is next, so sign-up resumes where it stopped, on any device. */
export function OnboardingScreen(): ReactNode {
  const { onboardingStep } = useCurrentUser();
  if (onboardingStep === 'office') return <OfficeStep />;
  return onboardingStep === 'profile' ? <ProfileStep /> : <LicenseStep />;
}
