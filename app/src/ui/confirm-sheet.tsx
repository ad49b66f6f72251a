import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './button';
import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  keepLabel: string;
  action: Pick<ButtonProps, 'label' | 'onPress' | 'command'>;
}

/** Asks before a destructive action. Keeping things as they are is the prominent choice. */
export function ConfirmSheet({ keepLabel, action, ...props }: ConfirmSheetProps): ReactNode {
  const footer = (
    <>
      <Button label={keepLabel} onPress={props.onClose} />
      <Button variant="danger" {...action} />
    </>
  );
  return <Sheet {...props} footer={footer} />;
}
