import { zipSchema, type Address } from '@dental-shifts/domain/address';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { STATE_NAMES } from '@dental-shifts/domain/us-states';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { toOptions } from '../../ui/chip';
import { SelectField } from '../../ui/form/choice-fields';
import { TextField } from '../../ui/form/text-field';
import type { Form } from '../../ui/form/use-schema-form';
import { Row } from '../../ui/layout';

export const STATE_OPTIONS = toOptions(STATE_NAMES);
export const EMPTY_ADDRESS: Address = { street: '', city: '', state: '', zip: '' };

/** Forms are flat, and requests hold the address as one object. */
export function nestAddress(values: Address): object {
  return { ...values, address: values };
}

export function useZipTimeZone(zip: string): string | undefined {
  return useApiQuery(officesApi.lookUpZip, { zip }, { isEnabled: zipSchema.safeParse(zip).success }).data?.area
    ?.timeZone;
}

export function AddressFields({ form, hint }: { form: Form<Address>; hint?: string }): ReactNode {
  return (
    <>
      <TextField
        form={form}
        name="street"
        label="Street address"
        autoComplete="street-address"
        autoCapitalize="words"
        hint={hint}
      />
      <TextField form={form} name="city" label="City" textContentType="addressCity" autoCapitalize="words" />
      <Row align="flex-start">
        <SelectField form={form} name="state" label="State" options={STATE_OPTIONS} style={{ flex: 3 }} />
        <TextField
          form={form}
          name="zip"
          label="ZIP code"
          inputMode="numeric"
          autoComplete="postal-code"
          style={{ flex: 2 }}
        />
      </Row>
    </>
  );
}
