import { ApiError, collectFieldErrors } from '@dental-shifts/domain/errors';
import { useForm, useSelector, type AnyFormApi } from '@tanstack/react-form';
import { useId, useRef, useState } from 'react';
import type { z } from 'zod';

type FormValues = Record<string, unknown>;

/** The names of the fields whose value is a `Value`. */
export type FieldName<Values, Value> = {
  [Name in keyof Values]: Values[Name] extends Value ? Name : never;
}[keyof Values] &
  string;

export interface FormStatus {
  submit: () => void;
  isPending: boolean;
  /** The failure of the last submission, unless a field shows it. */
  error: string | undefined;
  /** The user has entered something that has not been saved. */
  hasUnsavedChanges: boolean;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  /** Declared as a method, so that a form can be passed to a component that knows only some of its fields. */
  setValues(changes: Partial<Values>): void;
  reset: () => void;
  /** Makes a submission wait for `work`, such as an upload, and stop if it resolves to false. */
  delaySubmissionUntil: (work: Promise<boolean>) => void;
  /** For `useFormField` and `FieldRow`. */
  internals: {
    api: AnyFormApi;
    getError: (name: string) => string | undefined;
    getMessageId: (name: string) => string;
    focusByName: Map<string, () => void>;
  };
}

interface FormOptions<Values, Output> {
  defaultValues: Values;
  /** Turns the typed values into the request, with the rules that the server applies. */
  schema: z.ZodType<Output> | ((values: Values) => z.ZodType<Output>);
  onSubmit: (output: Output) => Promise<unknown>;
  /** For a form that stays on screen after it is submitted. */
  resetsOnSuccess?: boolean;
}

/** Forms are flat, so the error for `address.zip` or `dates.3` belongs to the field that a path segment names. */
function findFieldError(fieldErrors: Record<string, string>, name: string): string | undefined {
  return Object.entries(fieldErrors).find(([path]) => path.split('.').includes(name))?.[1];
}

/** A field is checked on blur and then on every change. Submitting checks them all and focuses the first error. */
export function useSchemaForm<Values extends object, Output>({
  defaultValues,
  schema,
  onSubmit,
  resetsOnSuccess,
}: FormOptions<Values, Output>): Form<Values> {
  const formId = useId();
  const [initialValues] = useState(defaultValues as FormValues);
  const [focusByName] = useState(() => new Map<string, () => void>());
  const [failure, setFailure] = useState<{ error: ApiError; values: FormValues } | null>(null);
  const pendingWork = useRef<Promise<boolean>>(null);
  const parseValues = (values: FormValues): z.ZodSafeParseResult<Output> =>
    (typeof schema === 'function' ? schema(values as Values) : schema).safeParse(values);
  const findInvalidField = ({ fieldErrors }: ApiError): string | undefined =>
    [...focusByName.keys()].find((name) => findFieldError(fieldErrors, name));

  const api = useForm({
    defaultValues: initialValues,
    async onSubmit({ formApi }) {
      if ((await pendingWork.current) === false)
        throw new ApiError('invalidInput', 'A file could not be added. Check it and try again.');
      const { data, error } = parseValues(formApi.state.values);
      if (error) throw new ApiError('invalidInput', error.issues[0]?.message ?? '', collectFieldErrors(error));
      await onSubmit(data);
    },
  });
  // One selector per value, because a submission updates the store many times, and each render is of the whole form.
  const values = useSelector(api.store, (state) => state.values);
  const isSubmitting = useSelector(api.store, (state) => state.isSubmitting);
  const wasSubmitted = useSelector(api.store, (state) => state.submissionAttempts > 0);
  const isUnsaved = useSelector(api.store, (state) => !state.isDefaultValue && !state.isSubmitSuccessful);
  const blurredNames = useSelector(
    api.store,
    ({ fieldMeta }) => Object.keys(fieldMeta).filter((name) => fieldMeta[name]?.isBlurred),
    { compare: (first, second) => first.join() === second.join() },
  );
  const { error: schemaError } = parseValues(values);

  function getError(name: string): string | undefined {
    const isChecked = wasSubmitted || blurredNames.includes(name);
    const ownError = isChecked && schemaError ? findFieldError(collectFieldErrors(schemaError), name) : undefined;
    return ownError ?? (failure?.values === values ? findFieldError(failure.error.fieldErrors, name) : undefined);
  }

  function showFailure(cause: unknown): void {
    const error = cause instanceof ApiError ? cause : new ApiError('internal', 'Something went wrong. Try again.');
    setFailure({ error, values: api.state.values });
    focusByName.get(findInvalidField(error) ?? '')?.();
  }

  return {
    values: values as Values,
    isPending: isSubmitting,
    error: failure?.values === values && !findInvalidField(failure.error) ? failure.error.message : undefined,
    hasUnsavedChanges: isUnsaved && !isSubmitting,
    internals: { api, getError, getMessageId: (name) => `${formId}-${name}`, focusByName },
    reset: () => api.reset(),
    setValues(changes) {
      for (const [name, value] of Object.entries(changes))
        if (api.getFieldValue(name) !== value) api.setFieldValue(name, value);
    },
    submit() {
      if (api.state.isSubmitting) return;
      setFailure(null);
      api.handleSubmit().then(() => resetsOnSuccess && api.reset(), showFailure);
    },
    delaySubmissionUntil(work) {
      pendingWork.current = work.finally(() => (pendingWork.current = null));
    },
  };
}
