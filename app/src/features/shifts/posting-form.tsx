import type { Branch } from '@dental-shifts/domain/offices/api';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { PAYROLL_LABELS } from '@dental-shifts/domain/shifts/shift-summary';
import { countPaidMinutes, formatDayTotal, formatPaidHours } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { toOptions } from '../../ui/chip';
import { ChipsField, SelectField, SwitchField } from '../../ui/form/choice-fields';
import { DiscardGuard } from '../../ui/form/form-screen';
import { FormError } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { FieldRow, MinutesField, RateField } from '../../ui/form/typed-fields';
import type { Form } from '../../ui/form/use-schema-form';
import { Row, Stack } from '../../ui/layout';
import { ListCard } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Hint, Text } from '../../ui/text';
import { useIsSplit } from '../../ui/theme';
import { RateRangeHint } from '../shift-cards/rate-range-hint';
import { HoursFields } from './hours-fields';
import { createTermsSchema, type PostingValues } from './posting-values';

const PAYROLL_OPTIONS = (['W2', '1099'] as const).map((value) => ({ value, label: PAYROLL_LABELS[value] }));

function TermsFields({ form }: { form: Form<PostingValues> }): ReactNode {
  const { role, branchId } = form.values;
  return (
    <>
      <HoursFields form={form} />
      <FieldRow>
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
          hint="A favorite who applies at these terms is confirmed at once."
        />
      </ListCard>
      <TextField
        form={form}
        name="notes"
        label="Notes"
        multiline
        hint="Phone numbers and email addresses are hidden."
      />
    </>
  );
}

function PostingFooter({ form, submitLabel }: Pick<PostingFormProps, 'form' | 'submitLabel'>): ReactNode {
  const terms = createTermsSchema(form.values).safeParse(form.values).data;
  return (
    <>
      <FormError form={form} />
      <Row gap={12}>
        <Stack gap={0} isFlexible>
          {terms && countPaidMinutes(terms) > 0 && (
            <>
              <Text isStrong>{formatDayTotal(terms)}</Text>
              <Hint>{formatPaidHours(terms)}</Hint>
            </>
          )}
        </Stack>
        <Button label={submitLabel} command={form} onPress={form.submit} style={{ minWidth: 180 }} />
      </Row>
    </>
  );
}

interface PostingFormProps {
  title: string;
  submitLabel: string;
  form: Form<PostingValues>;
  branches: Branch[];
  /** Shown above the submit button. */
  notice?: ReactNode;
  /** Renders the date picker, given the current date at the chosen branch. */
  renderDates: (today: string) => ReactNode;
}

/** The screen for posting a shift and for editing one. */
export function PostingForm({ title, submitLabel, form, branches, notice, renderDates }: PostingFormProps): ReactNode {
  const isSplit = useIsSplit();
  const branch = branches.find(({ id }) => id === form.values.branchId);
  return (
    <Screen
      title={title}
      width={isSplit ? 'full' : 'form'}
      footer={
        <>
          {notice}
          <PostingFooter form={form} submitLabel={submitLabel} />
        </>
      }
    >
      <Stack gap={isSplit ? 32 : 12} style={isSplit && { flexDirection: 'row' }}>
        <Stack isFlexible={isSplit}>
          <SelectField
            form={form}
            name="branchId"
            label="Branch"
            icon="building"
            options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          />
          <ChipsField form={form} name="role" label="Role" options={toOptions(ROLE_LABELS)} />
          {branch && renderDates(branch.today)}
        </Stack>
        <Stack isFlexible={isSplit}>
          <TermsFields form={form} />
        </Stack>
      </Stack>
      <DiscardGuard isActive={form.hasUnsavedChanges} />
    </Screen>
  );
}
