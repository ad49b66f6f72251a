import { zipSchema, type Address } from '@dental-shifts/domain/address';
import type { OutputOf } from '@dental-shifts/domain/endpoint';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { STATE_NAMES } from '@dental-shifts/domain/us-states';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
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

export function useZipArea(zip: string): OutputOf<typeof officesApi.lookUpZip>['area'] | undefined {
  const isEnabled = zipSchema.safeParse(zip).success;
  return useApiQuery(officesApi.lookUpZip, { zip }, { isEnabled, changesRarely: true }).data?.area;
}

/** Fills the city and the state from the ZIP, unless the user has entered others. */
function useAreaPrefill(form: Form<Address>): void {
  const area = useZipArea(form.values.zip);
  const previousArea = useRef(area);
  const prefillArea = useEffectEvent(() => {
    if (!area) return;
    for (const name of ['city', 'state'] as const) {
      const value = form.values[name];
      if (value === '' || value === previousArea.current?.[name]) form.setValues({ [name]: area[name] });
    }
    previousArea.current = area;
  });
  useEffect(() => prefillArea(), [area]);
}

interface AddressFieldsProps {
  form: Form<Address>;
  hint?: string;
  onZipEdit?: () => void;
}

export function AddressFields({ form, hint, onZipEdit }: AddressFieldsProps): ReactNode {
  useAreaPrefill(form);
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
      <Row align="flex-start">
        <TextField
          form={form}
          name="zip"
          label="ZIP code"
          inputMode="numeric"
          autoComplete="postal-code"
          onEdit={onZipEdit}
          style={{ flex: 2 }}
        />
        <TextField
          form={form}
          name="city"
          label="City"
          textContentType="addressCity"
          autoCapitalize="words"
          style={{ flex: 3 }}
        />
      </Row>
      <SelectField form={form} name="state" label="State" options={STATE_OPTIONS} />
    </>
  );
}
