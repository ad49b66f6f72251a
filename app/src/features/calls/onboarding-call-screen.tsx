import { CALL_MINUTES, callsApi } from '@dental-shifts/domain/calls/api';
import type { OutputOf } from '@dental-shifts/domain/endpoint';
import { formatDeviceTime, formatInstant } from '@dental-shifts/domain/instant';
import { formatDate, getDeviceDate } from '@dental-shifts/domain/local-date';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { ChipsField, SelectField } from '../../ui/form/choice-fields';
import { FormScreen, LoadedScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

const TITLE = 'Onboarding call';

function BookedCallNotice({ slot }: { slot: string }): ReactNode {
  const cancellation = useCommand(callsApi.cancelCall, { successMessage: 'Call cancelled' });
  return (
    <Notice
      icon="phone"
      action={
        <Button
          variant="link"
          isCompact
          label="Cancel call"
          command={cancellation}
          onPress={() => cancellation.run({})}
        />
      }
    >
      Booked: {formatInstant(slot)}
    </Notice>
  );
}

function CallForm({ bookedSlot, freeSlots }: OutputOf<typeof callsApi.getCallSchedule>): ReactNode {
  const navigation = useAppNavigation();
  const dates = [...new Set(freeSlots.map(getDeviceDate))];
  const booking = useCommand(callsApi.bookCall, {
    successMessage: 'Call booked',
    onSuccess: () => navigation.goBack(),
  });
  const form = useSchemaForm({
    defaultValues: { date: dates[0] ?? '', startsAt: '', phone: '' },
    schema: callsApi.bookCall.input,
    onSubmit: booking.submit,
  });
  const slotsOfDate = freeSlots.filter((slot) => getDeviceDate(slot) === form.values.date);
  return (
    <FormScreen title={TITLE} form={form} submitLabel={bookedSlot ? 'Rebook call' : 'Book call'}>
      {bookedSlot ? <BookedCallNotice slot={bookedSlot} /> : null}
      <Text color="muted">We call you for up to {CALL_MINUTES} minutes and show you around.</Text>
      {dates.length === 0 && <Notice tone="warning">Every time is taken. Check back tomorrow.</Notice>}
      <SelectField
        form={form}
        name="date"
        icon="calendar"
        label="Day"
        options={dates.map((date) => ({ value: date, label: formatDate(date, 'long') }))}
        onChoose={() => form.setValues({ startsAt: '' })}
      />
      <ChipsField
        form={form}
        name="startsAt"
        label="Time"
        hint="In your time zone."
        options={slotsOfDate.map((slot) => ({ value: slot, label: formatDeviceTime(slot) }))}
      />
      <TextField
        form={form}
        name="phone"
        label="Number to call"
        inputMode="tel"
        autoComplete="tel"
        hint="Only our team sees it."
      />
    </FormScreen>
  );
}

export function OnboardingCallScreen(): ReactNode {
  return (
    <LoadedScreen title={TITLE} query={useApiQuery(callsApi.getCallSchedule, {})}>
      {(schedule) => <CallForm {...schedule} />}
    </LoadedScreen>
  );
}
