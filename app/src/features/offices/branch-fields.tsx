import type { Address } from '@dental-shifts/domain/address';
import type { ReactNode } from 'react';
import { SelectField } from '../../ui/form/choice-fields';
import { TextField } from '../../ui/form/text-field';
import type { Form } from '../../ui/form/use-schema-form';
import { AddressFields, EMPTY_ADDRESS, nestAddress, useZipArea } from '../addresses/address-fields';

const TIME_ZONE_NAMES: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

interface BranchValues extends Address {
  name: string;
  /** Empty for the zone at the address. */
  timeZone: string;
}

export const EMPTY_BRANCH: BranchValues = { ...EMPTY_ADDRESS, name: '', timeZone: '' };

export function toBranchRequest(values: BranchValues): object {
  return { ...nestAddress(values), timeZone: values.timeZone || undefined };
}

/** A zone without a common name is called after its city, as in "Indianapolis time". */
function getTimeZoneName(timeZone: string): string {
  return `${TIME_ZONE_NAMES[timeZone] ?? timeZone.replace(/.*\//, '').replaceAll('_', ' ')} time`;
}

export function BranchFields({ form }: { form: Form<BranchValues> }): ReactNode {
  const suggestedZone = useZipArea(form.values.zip)?.timeZone;
  const zones = [...new Set([...Object.keys(TIME_ZONE_NAMES), form.values.timeZone])].filter(Boolean);
  const options = [
    { value: '', label: suggestedZone ? `${getTimeZoneName(suggestedZone)}, from the address` : 'From the address' },
    ...zones.map((value) => ({ value, label: getTimeZoneName(value) })),
  ];
  return (
    <>
      <TextField
        form={form}
        name="name"
        label="Branch name"
        autoCapitalize="words"
        hint="What you call this location, such as Downtown."
      />
      <AddressFields form={form} onZipEdit={() => form.setValues({ timeZone: '' })} />
      <SelectField form={form} name="timeZone" label="Time zone" icon="clock" options={options} />
    </>
  );
}
