import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useCommand } from '../../core/use-command';
import { Button, IconButton } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { ListCard, ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';

interface Counterpart {
  counterpartId: string;
  name: string;
}

function BlockStep({ counterpartId, onDone }: { counterpartId: string; onDone: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const block = useCommand(moderationApi.blockCounterpart, {
    successMessage: 'Blocked',
    onSuccess() {
      onDone();
      navigation.popTo('Tabs');
    },
  });
  return (
    <>
      <Text>You will no longer see or hear from each other. A booking that you already have stays in place.</Text>
      <Button label="Don't block" onPress={onDone} />
      <Button variant="danger" label="Yes, block" command={block} onPress={() => block.run({ counterpartId })} />
    </>
  );
}

/** The steps share one sheet, because iOS cannot present a modal while another is being dismissed. */
function ModerationSheet({ counterpartId, name, onClose }: Counterpart & { onClose: () => void }): ReactNode {
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');
  const report = useCommand(moderationApi.reportCounterpart, {
    successMessage: 'Thank you. Our team will look into it',
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    defaultValues: { counterpartId, body: '' },
    schema: moderationApi.reportCounterpart.input,
    onSubmit: report.submit,
  });
  const title = { menu: name, report: `Report ${name}`, block: `Block ${name}?` }[step];
  return (
    <Sheet title={title} hasUnsavedChanges={form.hasUnsavedChanges} onClose={onClose}>
      {step === 'menu' && (
        <ListCard>
          <ListRow icon="flag" label="Report" onPress={() => setStep('report')} />
          <ListRow icon="block" color="danger" label="Block" onPress={() => setStep('block')} />
        </ListCard>
      )}
      {step === 'report' && (
        <>
          <TextField form={form} name="body" label="What happened?" hint="Only our team reads this." multiline />
          <SubmitButton form={form} label="Send report" />
        </>
      )}
      {step === 'block' && <BlockStep counterpartId={counterpartId} onDone={onClose} />}
    </Sheet>
  );
}

/** Report or block the other side. */
export function ModerationMenu(counterpart: Counterpart): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="more" label="Report or block" color="muted" onPress={sheet.open} />
      {sheet.isOpen && <ModerationSheet {...counterpart} onClose={sheet.close} />}
    </>
  );
}
