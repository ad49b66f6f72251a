import { ROLE_LABELS, type Role } from '@dental-shifts/domain/roles';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { toOptions } from '../../ui/chip';
import { ChipsField } from '../../ui/form/choice-fields';
import { TextField } from '../../ui/form/text-field';
import type { Form } from '../../ui/form/use-schema-form';
import { ListCard, ListRow } from '../../ui/list-row';

export function IdentityFields({ form }: { form: Form<{ role: string; fullName: string }> }): ReactNode {
  return (
    <>
      <ChipsField form={form} name="role" label="Your role" options={toOptions(ROLE_LABELS)} />
      <TextField
        form={form}
        name="fullName"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        hint="As it appears on your license or ID."
      />
    </>
  );
}

/** One row with the name and role that a license is submitted under. "Change" expands it into their fields. */
export function CollapsedIdentityFields({ form }: { form: Form<{ role: Role; fullName: string }> }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded) return <IdentityFields form={form} />;
  return (
    <ListCard>
      <ListRow
        icon="person"
        label={form.values.fullName}
        detail={ROLE_LABELS[form.values.role]}
        accessory={<Button variant="link" isCompact label="Change" onPress={() => setIsExpanded(true)} />}
      />
    </ListCard>
  );
}
