import { getDeviceDate } from '@dental-shifts/domain/local-date';
import { formatMoney } from '@dental-shifts/domain/money';
import { providersApi, type ProviderProfile } from '@dental-shifts/domain/providers/api';
import { allowBlank } from '@dental-shifts/domain/optional-input';
import { rateInput } from '@dental-shifts/domain/typed-input';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { DatesField, SwitchField } from '../../ui/form/choice-fields';
import { FormScreen, LoadedScreen } from '../../ui/form/form-screen';
import { RateField } from '../../ui/form/typed-fields';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { WeekdaysField } from '../../ui/form/weekdays-field';
import { ListCard } from '../../ui/list-row';
import { Text } from '../../ui/text';

const TITLE = 'Availability and alerts';
const availabilityFormSchema = providersApi.setAvailability.input.extend({ minRateCents: allowBlank(rateInput) });

function AvailabilityForm({ workWeekdays, daysOff, minRateCents, alertsOnEveryMatch }: ProviderProfile): ReactNode {
  const navigation = useAppNavigation();
  const today = getDeviceDate(new Date());
  const save = useCommand(providersApi.setAvailability, {
    successMessage: 'Availability saved',
    onSuccess: () => navigation.goBack(),
  });
  const form = useSchemaForm({
    defaultValues: {
      workWeekdays,
      alertsOnEveryMatch,
      daysOff: daysOff.filter((date) => date >= today),
      minRateCents: minRateCents === null ? '' : formatMoney(minRateCents),
    },
    schema: availabilityFormSchema,
    onSubmit: save.submit,
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save">
      <Text color="muted">We suggest you to offices only for shifts that fit. You can still apply to any shift.</Text>
      <ListCard>
        <SwitchField
          form={form}
          name="alertsOnEveryMatch"
          label="Alert me to every shift that fits"
          hint="You hear of short-notice shifts nearby either way."
        />
      </ListCard>
      <WeekdaysField form={form} name="workWeekdays" label="Days you work" />
      <RateField form={form} name="minRateCents" label="Lowest hourly rate" hint="Optional. Offices don't see it." />
      <DatesField form={form} name="daysOff" label="Days off" today={today} />
    </FormScreen>
  );
}

export function AvailabilityScreen(): ReactNode {
  return (
    <LoadedScreen title={TITLE} query={useApiQuery(providersApi.getProfile, {})}>
      {(profile) => <AvailabilityForm {...profile} />}
    </LoadedScreen>
  );
}
