import type { ReactNode } from 'react';
import { Row, Stack } from '../layout';
import { FieldError, IsInFieldRowContext } from './field';
import type { FieldName, Form } from './use-schema-form';

interface FieldRowProps<Values> {
  form: Form<Values>;
  /** The fields in `children`. */
  names: FieldName<Values, string>[];
  children: ReactNode;
}

/** Short fields side by side. Their errors go below the row, because one column is too narrow for a sentence. */
export function FieldRow<Values>({ form, names, children }: FieldRowProps<Values>): ReactNode {
  const { getError, getMessageId } = form.internals;
  return (
    <Stack gap={4}>
      <Row align="flex-start" isWrapping>
        <IsInFieldRowContext value>{children}</IsInFieldRowContext>
      </Row>
      {names.map((name) => (
        <FieldError key={name} id={getMessageId(name)} error={getError(name)} />
      ))}
    </Stack>
  );
}
