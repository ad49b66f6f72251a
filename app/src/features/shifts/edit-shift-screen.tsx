import { officesApi, type Branch } from '@dental-shifts/domain/offices/api';
import { formatCount } from '@dental-shifts/domain/plural';
import { shiftsApi, type OfficeShiftDetail } from '@dental-shifts/domain/shifts/api';
import { isMaterialChange } from '@dental-shifts/domain/shifts/posting';
import { CLOSED_SHIFT_MESSAGES } from '@dental-shifts/domain/shifts/shift-summary';
import { useState, type ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { DatesField } from '../../ui/form/choice-fields';
import { FormScreen, LoadedScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Notice } from '../../ui/notice';
import { PostingForm } from './posting-form';
import { createPostingSchema, toPostingText, type PostingValues } from './posting-values';

const TITLE = 'Edit shift';

function toValues({ posting, branchId, localDate }: OfficeShiftDetail): PostingValues {
  return { ...toPostingText(posting), branchId, dates: [localDate] };
}

function WithdrawalWarning({ shift, values }: { shift: OfficeShiftDetail; values: PostingValues }): ReactNode {
  const edit = createPostingSchema(values).safeParse(values).data;
  if (
    shift.applicantCount === 0 ||
    !edit ||
    !isMaterialChange({ ...shift, ...shift.posting }, { ...edit, localDate: edit.dates[0] ?? '' })
  )
    return null;
  return (
    <Notice tone="warning">
      This change withdraws {formatCount(shift.applicantCount, 'application')}. We invite them to apply again.
    </Notice>
  );
}

function FilledShiftForm({ shift, draftNotes }: { shift: OfficeShiftDetail; draftNotes: string }): ReactNode {
  const navigation = useAppNavigation();
  const edit = useCommand(shiftsApi.editShiftNotes, {
    successMessage: 'Notes saved',
    onSuccess: () => navigation.goBack(),
  });
  const form = useSchemaForm({
    defaultValues: { shiftId: shift.id, notes: draftNotes },
    schema: shiftsApi.editShiftNotes.input,
    onSubmit: edit.submit,
  });
  const hasUnsavedChanges = form.values.notes !== shift.posting.notes && !form.isPending;
  return (
    <FormScreen title="Edit notes" form={{ ...form, hasUnsavedChanges }} submitLabel="Save notes">
      <Notice>{CLOSED_SHIFT_MESSAGES.filled}, so only its notes can change.</Notice>
      <TextField form={form} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}

function EditForm({ shift, branches }: { shift: OfficeShiftDetail; branches: Branch[] }): ReactNode {
  const navigation = useAppNavigation();
  // The version that the form was filled from, so that saving cannot overwrite a colleague's edit.
  const [shiftVersion, setShiftVersion] = useState(shift.version);
  const edit = useCommand(shiftsApi.editShift, {
    successMessage: 'Shift updated',
    onSuccess: () => navigation.goBack(),
  });
  const form = useSchemaForm({
    defaultValues: toValues(shift),
    schema: createPostingSchema,
    onSubmit: ({ dates: [localDate = ''], ...posting }) =>
      edit.submit({ ...posting, localDate, shiftId: shift.id, shiftVersion }),
  });

  function loadLatestVersion(): void {
    form.setValues(toValues(shift));
    setShiftVersion(shift.version);
  }

  function renderNotice(): ReactNode {
    if (shift.status !== 'open') return <Notice tone="warning">{CLOSED_SHIFT_MESSAGES[shift.status]}</Notice>;
    if (shift.version === shiftVersion || form.isPending)
      return <WithdrawalWarning shift={shift} values={form.values} />;
    return (
      <Notice tone="warning" action={<Button variant="link" isCompact label="Load it" onPress={loadLatestVersion} />}>
        Someone else has saved a newer version.
      </Notice>
    );
  }

  if (shift.status === 'filled') return <FilledShiftForm shift={shift} draftNotes={form.values.notes} />;
  return (
    <PostingForm
      title={TITLE}
      submitLabel="Save changes"
      form={form}
      branches={branches}
      renderDates={(today) => (
        <DatesField form={form} name="dates" label="Date" today={today} pickDate={(_, date) => [date]} />
      )}
      notice={renderNotice()}
    />
  );
}

export function EditShiftScreen({ route }: ScreenProps<'EditShift'>): ReactNode {
  const officeQuery = useApiQuery(officesApi.getOffice, {});
  const shiftQuery = useApiQuery(shiftsApi.getOfficeShift, { shiftId: route.params.shiftId });
  return (
    <LoadedScreen title={TITLE} query={officeQuery} acceptsCachedData>
      {({ branches }) => (
        <LoadedScreen title={TITLE} query={shiftQuery}>
          {(shift) => <EditForm shift={shift} branches={branches} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
