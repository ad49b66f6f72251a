import { describeTotalChange, findCounterViolation } from '@dental-shifts/domain/applications/counter';
import { formatTime } from '@dental-shifts/domain/clock-time';
import { hiringApi } from '@dental-shifts/domain/hiring/api';
import type { ProviderShiftDetail } from '@dental-shifts/domain/marketplace/api';
import { formatMoney } from '@dental-shifts/domain/money';
import { applyOffer, formatDayTotal, formatOffer, type Offer, type Terms } from '@dental-shifts/domain/shifts/terms';
import { createTimeInput, rateInput, timeInput } from '@dental-shifts/domain/typed-input';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useCommand } from '../../core/use-command';
import { FieldRow } from '../../ui/form/field-row';
import { FormSheet } from '../../ui/form/form-sheet';
import { TimeField, anchorToStart } from '../../ui/form/time-field';
import { RateField } from '../../ui/form/typed-fields';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Card } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { RateRangeHint } from '../shift-cards/rate-range-hint';

function createCounterSchema(posted: Terms, startText: string): z.ZodType<Offer> {
  const limits = z.custom<Offer>().superRefine((counter, context) => {
    const violation = findCounterViolation(posted, counter);
    if (violation) context.addIssue({ code: 'custom', path: [violation.field], message: violation.message });
  });
  return z
    .object({ rateCents: rateInput, startTime: timeInput, endTime: createTimeInput(anchorToStart('after', startText)) })
    .pipe(limits);
}

function CounterSummary({ posted, counter }: { posted: Terms; counter: Offer | undefined }): ReactNode {
  const terms = counter && applyOffer(posted, counter);
  return (
    <Card gap={0}>
      <Text variant="subheading">{terms ? formatDayTotal(terms) : 'Your total for the day'}</Text>
      <Hint>
        {terms
          ? `Arrive ${formatTime(terms.arrivalTime)} · ${describeTotalChange(posted, terms)}`
          : 'It shows once the rate and hours are valid.'}
      </Hint>
    </Card>
  );
}

export function CounterSheet({ shift, onClose }: { shift: ProviderShiftDetail; onClose: () => void }): ReactNode {
  const { terms: posted, application } = shift;
  const initial = application?.status === 'countered' ? application.terms : posted;
  const submission = useCommand(hiringApi.applyToShift, { successMessage: 'Counter sent', onSuccess: onClose });
  const form = useSchemaForm({
    defaultValues: {
      rateCents: formatMoney(initial.rateCents),
      startTime: formatTime(initial.startTime),
      endTime: formatTime(initial.endTime),
    },
    schema: ({ startTime }) => createCounterSchema(posted, startTime),
    onSubmit: (counter) => submission.submit({ shiftId: shift.id, shiftVersion: shift.version, counter }),
  });
  const { startTime } = form.values;
  return (
    <FormSheet title="Counter" form={form} submitLabel="Send counter" onClose={onClose}>
      <Hint>
        Posted: {formatOffer(posted)} ({formatDayTotal(posted)})
      </Hint>
      <RateField form={form} name="rateCents" label="Hourly rate" />
      <RateRangeHint branchId={shift.branchId} role={shift.role} />
      <FieldRow form={form} names={['startTime', 'endTime']}>
        <TimeField form={form} name="startTime" label="Start" />
        <TimeField form={form} name="endTime" label="End" anchor={anchorToStart('after', startTime)} />
      </FieldRow>
      <CounterSummary posted={posted} counter={createCounterSchema(posted, startTime).safeParse(form.values).data} />
    </FormSheet>
  );
}
