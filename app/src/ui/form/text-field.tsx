import { useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { environment } from '../../platform/environment';
import { IconButton } from '../button';
import { Input, type InputProps } from '../input';
import { FieldFrame, useFormField, type FieldProps } from './field';

export interface TextFieldProps<Values> extends FieldProps<Values, string>, Omit<InputProps, 'style'> {
  /** Returns what the typed text was understood as. It replaces the text when the field loses focus. */
  formatText?: (text: string) => string | undefined;
  /** Called for each change that the user makes. */
  onEdit?: (text: string) => void;
}

export function TextField<Values>({
  form,
  name,
  label,
  hint,
  style,
  formatText,
  onEdit,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const [field, inputRef] = useFormField<Values, string, TextInput>({ form, name });
  // On a touch keyboard Return also closes the keyboard, and must not submit before `formatText` has shown its result.
  const submitsOnReturn = !inputProps.multiline && (environment.hasHardwareKeyboard || !formatText);

  function handleChange(text: string): void {
    field.setValue(text);
    onEdit?.(text);
  }

  function handleBlur(): void {
    // Passing through an empty field is not a mistake yet.
    if (field.value === '') return;
    field.setValue(formatText?.(field.value) ?? field.value);
    field.markBlurred();
  }

  return (
    <FieldFrame label={label} hint={hint} style={style} field={field}>
      <Input
        ref={inputRef}
        aria-label={label}
        aria-describedby={(field.error ?? hint) && field.messageId}
        isInvalid={Boolean(field.error)}
        value={field.value}
        onChangeText={handleChange}
        onBlur={handleBlur}
        onSubmitEditing={submitsOnReturn ? form.submit : undefined}
        style={inputProps.multiline && { minHeight: 96, textAlignVertical: 'top' }}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function EmailField<Values>(props: TextFieldProps<Values>): ReactNode {
  return <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values>(props: TextFieldProps<Values>): ReactNode {
  const [isShown, setIsShown] = useState(false);
  const toggle = (
    <IconButton
      label={isShown ? 'Hide characters' : 'Show characters'}
      icon={isShown ? 'eyeOff' : 'eye'}
      color="muted"
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isShown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      accessory={toggle}
      {...props}
    />
  );
}
