import { formatRate } from '@dental-shifts/domain/money';
import type { Branch } from '@dental-shifts/domain/offices/api';
import { ROLE_LABELS } from '@dental-shifts/domain/roles';
import { countPaidMinutes, formatDayTotal, formatPaidHours } from '@dental-shifts/domain/shifts/terms';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { toOptions } from '../../ui/chip';
import { ChipsField, SelectField } from '../../ui/form/choice-fields';
import { DiscardGuard } from '../../ui/form/form-screen';
import { FormError } from '../../ui/form/submit-button';
import type { Form } from '../../ui/form/use-schema-form';
import { Row, Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Columns } from '../../ui/split-layout';
import { Hint, Text } from '../../ui/text';
import { useIsSplit } from '../../ui/theme';
import { createTermsSchema, type PostingValues } from './posting-values';
import { TermsFields } from './terms-fields';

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
              <Hint>
                {formatPaidHours(terms)} at {formatRate(terms.rateCents)}
              </Hint>
            </>
          )}
        </Stack>
        <Button label={submitLabel} command={form} onPress={form.submit} style={{ minWidth: 156 }} />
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
  const hasOneBranch = branches.length === 1 && branch !== undefined;
  const branchRoleAndDates = (
    <>
      {!hasOneBranch && (
        <SelectField
          form={form}
          name="branchId"
          label="Branch"
          icon="building"
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <ChipsField form={form} name="role" label="Role" options={toOptions(ROLE_LABELS)} />
      {branch && renderDates(branch.today)}
    </>
  );
  return (
    <Screen
      title={title}
      subtitle={hasOneBranch ? branch.name : undefined}
      width={isSplit ? 'full' : 'form'}
      footer={
        <>
          {notice}
          <PostingFooter form={form} submitLabel={submitLabel} />
        </>
      }
    >
      <Columns isSplit={isSplit} left={branchRoleAndDates} right={<TermsFields form={form} />} />
      <DiscardGuard isActive={form.hasUnsavedChanges} />
    </Screen>
  );
}
