import { MIN_PASSWORD_LENGTH } from '@dental-shifts/domain/auth/credentials';
import type { ReactNode } from 'react';
import { PasswordField, type TextFieldProps } from '../../ui/form/text-field';

export function NewPasswordField<Values>(props: TextFieldProps<Values>): ReactNode {
  return <PasswordField autoComplete="new-password" hint={`At least ${MIN_PASSWORD_LENGTH} characters.`} {...props} />;
}
