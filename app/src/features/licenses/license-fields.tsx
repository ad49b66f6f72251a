import type { RequestOf } from '@dental-shifts/domain/endpoint';
import { MAX_DOCUMENT_FILES, licensesApi } from '@dental-shifts/domain/licenses/api';
import { allowBlank } from '@dental-shifts/domain/optional-input';
import { dateInput } from '@dental-shifts/domain/typed-input';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { SelectField, SwitchField } from '../../ui/form/choice-fields';
import { TextField } from '../../ui/form/text-field';
import { DateField } from '../../ui/form/typed-fields';
import type { Form } from '../../ui/form/use-schema-form';
import { STATE_OPTIONS } from '../addresses/address-fields';
import { UploadsField } from '../uploads/uploads-field';

export const EMPTY_LICENSE = {
  role: '',
  fullName: '',
  state: '',
  hasNoLicense: false,
  licenseNumber: '',
  expiresOn: '',
  uploadIds: [] as string[],
};

type LicenseValues = typeof EMPTY_LICENSE;

function isUnlicensed({ role, hasNoLicense }: LicenseValues): boolean {
  return role === 'assistant' && hasNoLicense;
}

export function createLicenseSchema(values: LicenseValues): z.ZodType<RequestOf<typeof licensesApi.submitLicense>> {
  return z.preprocess(
    () => ({ ...values, identity: values, licenseNumber: isUnlicensed(values) ? null : values.licenseNumber }),
    licensesApi.submitLicense.input.extend({ expiresOn: isUnlicensed(values) ? allowBlank(dateInput) : dateInput }),
  );
}

export function LicenseFields({ form }: { form: Form<LicenseValues> }): ReactNode {
  const hasLicense = !isUnlicensed(form.values);
  return (
    <>
      <SelectField
        form={form}
        name="state"
        label={hasLicense ? 'License state' : 'State you work in'}
        options={STATE_OPTIONS}
      />
      {form.values.role === 'assistant' && (
        <SwitchField form={form} name="hasNoLicense" label="My state issues no license" />
      )}
      {hasLicense && (
        <TextField
          form={form}
          name="licenseNumber"
          label="License number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <DateField
        form={form}
        name="expiresOn"
        label="Expiry date"
        hint={hasLicense ? undefined : 'Leave it empty if there is none.'}
      />
      <UploadsField
        form={form}
        name="uploadIds"
        label={hasLicense ? 'A copy of your license' : 'A certificate or ID'}
        kind="documents"
        maxCount={MAX_DOCUMENT_FILES}
        hint="Only you and our review team can see it."
      />
    </>
  );
}
