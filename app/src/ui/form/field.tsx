import { useField } from '@tanstack/react-form';
import { createContext, use, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import type { HostInstance, StyleProp, ViewStyle } from 'react-native';
import { ScrollIntoViewContext } from '../../platform/scroll-into-view';
import { Stack } from '../layout';
import { Hint, Text } from '../text';
import type { FieldName, Form } from './use-schema-form';

export interface FieldProps<Values, Value> {
  form: Form<Values>;
  name: FieldName<Values, Value>;
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FormField<Value> {
  value: Value;
  /** The value at this moment, for a callback that outlives a render. */
  readValue: () => Value;
  setValue: (value: Value) => void;
  markBlurred: () => void;
  error: string | undefined;
  /** The id of the error or hint below the control. */
  messageId: string;
}

/** Connects a control to its form. The control takes the ref, so that a failed submission can focus it. */
export function useFormField<Values, Value, Control extends HostInstance>({
  form,
  name,
}: Pick<FieldProps<Values, Value>, 'form' | 'name'>): [FormField<Value>, RefObject<Control | null>] {
  const { api, getError, getMessageId, focusByName } = form.internals;
  const field = useField({ form: api, name });
  const controlRef = useRef<Control>(null);
  const scrollIntoView = use(ScrollIntoViewContext);

  useEffect(() => {
    focusByName.set(name, () => {
      controlRef.current?.focus();
      // On a phone only a text input can take the focus.
      scrollIntoView(controlRef.current);
    });
    return () => void focusByName.delete(name);
  }, [focusByName, name, scrollIntoView]);

  const setValue = (value: Value): void => form.setValues({ [name]: value } as Partial<Values>);
  return [
    {
      value: form.values[name] as Value,
      readValue: () => api.getFieldValue(name) as Value,
      setValue,
      markBlurred: field.handleBlur,
      error: getError(name),
      messageId: getMessageId(name),
    },
    controlRef,
  ];
}

interface FieldFrameProps extends Pick<FieldProps<never, never>, 'label' | 'hint' | 'style'> {
  field: { error: string | undefined; messageId: string };
  children: ReactNode;
}

export const IsInFieldRowContext = createContext(false);

export function FieldError({ id, error }: { id: string; error: string | undefined }): ReactNode {
  if (!error) return null;
  return (
    <Hint id={id} role="alert" aria-live="polite" color="danger">
      {error}
    </Hint>
  );
}

/** The label above a control, and its error or hint below. Inside a `FieldRow`, the row shows the error. */
export function FieldFrame({ label, hint, style, field: { error, messageId }, children }: FieldFrameProps): ReactNode {
  const isInRow = use(IsInFieldRowContext);
  return (
    <Stack gap={4} style={[isInRow && { flexGrow: 1, flexBasis: 100 }, style]}>
      <Text variant="small" isStrong aria-hidden>
        {label}
      </Text>
      {children}
      {!isInRow && <FieldError id={messageId} error={error} />}
      {hint && !error ? <Hint id={messageId}>{hint}</Hint> : null}
    </Stack>
  );
}
