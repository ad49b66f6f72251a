import type { ReactNode } from 'react';
import { Sheet, type SheetProps } from '../sheet';
import { SubmitButton } from './submit-button';
import type { FormStatus } from './use-schema-form';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  form: FormStatus;
  submitLabel: string;
}

export function FormSheet({ form, submitLabel, ...props }: FormSheetProps): ReactNode {
  const footer = <SubmitButton form={form} label={submitLabel} />;
  return <Sheet {...props} hasUnsavedChanges={form.hasUnsavedChanges} footer={footer} />;
}
