import { formatTime } from '@dental-shifts/domain/clock-time';
import { moveArrivalWithStart } from '@dental-shifts/domain/shifts/terms';
import { timeInput } from '@dental-shifts/domain/typed-input';
import { useRef, type ReactNode } from 'react';
import { FieldRow } from '../../ui/form/field-row';
import { TimeField, anchorToStart } from '../../ui/form/time-field';
import type { Form } from '../../ui/form/use-schema-form';
import type { PostingValues } from './posting-values';

/** Start, end and arrival. Until the user edits the arrival, it keeps its offset from the start. */
export function HoursFields({ form }: { form: Form<PostingValues> }): ReactNode {
  const initialTimes = useRef<{ startTime: string; arrivalTime: string }>(null);
  const isArrivalEdited = useRef(false);
  const { startTime: startText, arrivalTime: arrivalText } = form.values;

  function moveArrival(nextStartText: string): void {
    if (isArrivalEdited.current) return;
    const [startTime, arrivalTime, nextStartTime] = [startText, arrivalText, nextStartText].map(
      (text) => timeInput.safeParse(text).data,
    );
    if (startTime && arrivalTime) initialTimes.current ??= { startTime, arrivalTime };
    if (nextStartTime && initialTimes.current)
      form.setValues({ arrivalTime: formatTime(moveArrivalWithStart(initialTimes.current, nextStartTime)) });
  }

  return (
    <FieldRow form={form} names={['startTime', 'endTime', 'arrivalTime']}>
      <TimeField form={form} name="startTime" label="Start" onEdit={moveArrival} />
      <TimeField form={form} name="endTime" label="End" anchor={anchorToStart('after', startText)} />
      <TimeField
        form={form}
        name="arrivalTime"
        label="Arrival"
        anchor={anchorToStart('before', startText)}
        onEdit={() => (isArrivalEdited.current = true)}
      />
    </FieldRow>
  );
}
