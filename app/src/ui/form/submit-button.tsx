import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../button';
import { Notice } from '../notice';
import type { FormStatus } from './use-schema-form';

export function FormError({ form }: { form: FormStatus }): ReactNode {
  return form.error ? <Notice tone="danger">{form.error}</Notice> : null;
}

/** Stays pressable while the form is invalid, and shows above itself any failure that belongs to no field. */
export function SubmitButton({ form, ...props }: { form: FormStatus } & Omit<ButtonProps, 'onPress'>): ReactNode {
  return (
    <>
      <FormError form={form} />
      <Button {...props} command={form} onPress={form.submit} />
    </>
  );
}
