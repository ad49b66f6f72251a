import { PRACTICE_SOFTWARE } from '@dental-shifts/domain/practice-software';
import { providersApi, type ProviderProfile } from '@dental-shifts/domain/providers/api';
import { SKILLS } from '@dental-shifts/domain/providers/provider-summary';
import { allowBlank, yearsInput } from '@dental-shifts/domain/optional-input';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { toOptions } from '../../ui/chip';
import { ChipsField } from '../../ui/form/choice-fields';
import { FormScreen, LoadedScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Text } from '../../ui/text';

const TITLE = 'Experience and skills';
const { input } = providersApi.setExperience;
const experienceFormSchema = input.extend({
  experienceYears: allowBlank(yearsInput).pipe(input.shape.experienceYears),
});

function ExperienceForm({ software, skills, experienceYears }: ProviderProfile): ReactNode {
  const navigation = useAppNavigation();
  const save = useCommand(providersApi.setExperience, {
    successMessage: 'Experience saved',
    onSuccess: () => navigation.goBack(),
  });
  const form = useSchemaForm({
    defaultValues: { software, skills, experienceYears: String(experienceYears ?? '') },
    schema: experienceFormSchema,
    onSubmit: save.submit,
  });
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save">
      <Text color="muted">Offices see this when you apply, marked as self-reported.</Text>
      <TextField form={form} name="experienceYears" label="Years of experience" inputMode="numeric" />
      <ChipsField form={form} name="skills" label="Skills" options={toOptions(SKILLS)} />
      <ChipsField form={form} name="software" label="Software you know" options={toOptions(PRACTICE_SOFTWARE)} />
    </FormScreen>
  );
}

export function ExperienceScreen(): ReactNode {
  return (
    <LoadedScreen title={TITLE} query={useApiQuery(providersApi.getProfile, {})}>
      {(profile) => <ExperienceForm {...profile} />}
    </LoadedScreen>
  );
}
