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

interface StepProps {
  counterpartId: string;
  onDone: () => void;
}

function ReportStep({ counterpartId, onDone }: StepProps): ReactNode {
  const report = useCommand(moderationApi.reportCounterpart, {
    successMessage: 'Thank you. Our team will look into it',
    onSuccess: onDone,
  });
  const form = useSchemaForm({
    defaultValues: { counterpartId, body: '' },
    schema: moderationApi.reportCounterpart.input,
    onSubmit: report.submit,
  });
  return (
    <>
      <TextField form={form} name="body" label="What happened?" hint="Only our team reads this." multiline />
      <SubmitButton form={form} label="Send report" />
    </>
  );
}

function BlockStep({ counterpartId, onDone }: StepProps): ReactNode {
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

/** Report or block the other side. */
export function ModerationMenu({ counterpartId, name }: { counterpartId: string; name: string }): ReactNode {
  const [step, setStep] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeSheet = (): void => setStep(null);
  return (
    <>
      <IconButton icon="more" label="Report or block" color="muted" onPress={() => setStep('menu')} />
      {step && (
        <Sheet title={{ menu: name, report: `Report ${name}`, block: `Block ${name}?` }[step]} onClose={closeSheet}>
          {step === 'menu' && (
            <ListCard>
              <ListRow icon="flag" label="Report" onPress={() => setStep('report')} />
              <ListRow icon="block" color="danger" label="Block" onPress={() => setStep('block')} />
            </ListCard>
          )}
          {step === 'report' && <ReportStep counterpartId={counterpartId} onDone={closeSheet} />}
          {step === 'block' && <BlockStep counterpartId={counterpartId} onDone={closeSheet} />}
        </Sheet>
      )}
    </>
  );
}
