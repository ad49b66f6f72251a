import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { PAYROLL_LABELS } from '@dental-shifts/domain/shifts/shift-summary';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { ChipsField, SwitchField } from '../../ui/form/choice-fields';
import { FieldRow } from '../../ui/form/field-row';
import { TextField } from '../../ui/form/text-field';
import { MinutesField, RateField } from '../../ui/form/typed-fields';
import type { Form } from '../../ui/form/use-schema-form';
import { Stack } from '../../ui/layout';
import { ListCard } from '../../ui/list-row';
import { RateRangeHint } from '../shift-cards/rate-range-hint';
import { HoursFields } from './hours-fields';
import type { PostingValues } from './posting-values';

const PAYROLL_OPTIONS = (['W2', '1099'] as const).map((value) => ({ value, label: PAYROLL_LABELS[value] }));

function NotesField({ form }: { form: Form<PostingValues> }): ReactNode {
  const { role, branchId, notes } = form.values;
  const lastPostings = useApiQuery(shiftsApi.listLastPostings, { branchId }).data;
  const lastNotes = lastPostings?.find((posting) => posting.role === role)?.notes ?? '';
  return (
    <Stack gap={0}>
      <TextField
        form={form}
        name="notes"
        label="Notes"
        multiline
        hint="Phone numbers and email addresses are hidden."
      />
      {notes === '' && lastNotes !== '' && (
        <Button
          variant="link"
          isCompact
          icon="repeat"
          label="Use your last notes"
          onPress={() => form.setValues({ notes: lastNotes })}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Stack>
  );
}

export function TermsFields({ form }: { form: Form<PostingValues> }): ReactNode {
  const { role, branchId } = form.values;
  return (
    <>
      <HoursFields form={form} />
      <FieldRow form={form} names={['rateCents', 'recareMinutes', 'breakMinutes']}>
        <RateField form={form} name="rateCents" label="Hourly rate" placeholder="$" />
        {role === 'hygienist' && (
          <MinutesField form={form} name="recareMinutes" label="Recare time" placeholder="Minutes" />
        )}
        <MinutesField form={form} name="breakMinutes" label="Unpaid break" />
      </FieldRow>
      <RateRangeHint branchId={branchId} role={role} />
      <ChipsField
        form={form}
        name="payrollType"
        label="Payroll"
        options={PAYROLL_OPTIONS}
        hint="You pay the professional directly. Dental Shifts moves no money."
      />
      <ListCard>
        <SwitchField
          form={form}
          name="isNegotiable"
          label="Rate is negotiable"
          hint="Professionals can counter with another rate or hours."
        />
        <SwitchField
          form={form}
          name="allowsInstantBooking"
          label="Let favorites book instantly"
          hint="They are confirmed as soon as they apply."
        />
      </ListCard>
      <NotesField form={form} />
    </>
  );
}
