import { officesApi, type Branch } from '@dental-shifts/domain/offices/api';
import { shiftsApi, type OfficeShift } from '@dental-shifts/domain/shifts/api';
import { useState, type ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { showToast } from '../../core/toasts';
import { useCommand } from '../../core/use-command';
import { DatesField } from '../../ui/form/choice-fields';
import { LoadedScreen } from '../../ui/form/form-screen';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useSelectedBranch } from '../offices/use-selected-branch';
import { PastStartWarning } from './past-start-warning';
import { PostingForm } from './posting-form';
import { createPostingSchema, getDefaultPostingText, toPostingText, type PostingValues } from './posting-values';
import { RepeatDatesButton } from './repeat-dates-button';
import { useLastPostingPrefill } from './use-last-posting-prefill';

const TITLE = 'Post a shift';

interface PostFormProps {
  branches: Branch[];
  initialValues: PostingValues;
  isCopy?: boolean;
}

function PostForm({ branches, initialValues, isCopy = false }: PostFormProps): ReactNode {
  const navigation = useAppNavigation();
  const { branch: shownBranch, selectBranch } = useSelectedBranch();
  const post = useCommand(shiftsApi.postShifts, {
    onSuccess({ shiftIds }, { branchId }) {
      showToast(shiftIds.length === 1 ? 'Shift posted' : `${shiftIds.length} shifts posted`);
      if (shownBranch && shownBranch.id !== branchId) selectBranch(branchId);
      navigation.popTo('Tabs', { screen: 'Dashboard', params: { shiftId: shiftIds[0] } });
    },
  });
  const form = useSchemaForm({ defaultValues: initialValues, schema: createPostingSchema, onSubmit: post.submit });
  useLastPostingPrefill(form, initialValues, isCopy);
  const { dates } = form.values;
  return (
    <PostingForm
      title={TITLE}
      submitLabel={dates.length > 1 ? `Post ${dates.length} shifts` : 'Post shift'}
      form={form}
      branches={branches}
      notice={<PastStartWarning branches={branches} values={form.values} />}
      renderDates={(today) => (
        <>
          <DatesField form={form} name="dates" label="Date or dates" today={today} />
          <RepeatDatesButton
            today={today}
            dates={dates}
            onChange={(chosenDates) => form.setValues({ dates: chosenDates })}
          />
        </>
      )}
    />
  );
}

interface BranchChoice {
  branches: Branch[];
  defaultBranch: Branch;
}

function PostFromLastShift({ branches, defaultBranch }: BranchChoice): ReactNode {
  const [branchId] = useState(defaultBranch.id);
  return (
    <LoadedScreen title={TITLE} query={useApiQuery(shiftsApi.listLastPostings, { branchId })}>
      {(lastPostings) => (
        <PostForm branches={branches} initialValues={{ ...getDefaultPostingText(lastPostings), branchId, dates: [] }} />
      )}
    </LoadedScreen>
  );
}

/** A copy keeps the date when it replaces the shift: one that was called off, or today's after a no-show. */
function shouldKeepDate({ status, localDate }: OfficeShift, today: string): boolean {
  if (status === 'filled') return localDate === today;
  return (status === 'cancelled' || status === 'deleted') && localDate >= today;
}

function PostFromCopy({ branches, defaultBranch, shiftId }: BranchChoice & { shiftId: string }): ReactNode {
  return (
    <LoadedScreen title={TITLE} query={useApiQuery(shiftsApi.getOfficeShift, { shiftId })}>
      {(shift) => {
        const { id: branchId, today } = branches.find(({ id }) => id === shift.branchId) ?? defaultBranch;
        const dates = shouldKeepDate(shift, today) ? [shift.localDate] : [];
        const initialValues = { ...toPostingText(shift.posting), branchId, dates };
        return <PostForm branches={branches} initialValues={initialValues} isCopy />;
      }}
    </LoadedScreen>
  );
}

export function PostShiftScreen({ route }: ScreenProps<'PostShift'>): ReactNode {
  const { branch: selectedBranch } = useSelectedBranch();
  const shiftId = route.params?.copyOf;
  return (
    <LoadedScreen title={TITLE} query={useApiQuery(officesApi.getOffice, {})} acceptsCachedData>
      {({ branches }) => {
        const defaultBranch = selectedBranch ?? branches[0];
        if (!defaultBranch) return null;
        return shiftId ? (
          <PostFromCopy branches={branches} defaultBranch={defaultBranch} shiftId={shiftId} />
        ) : (
          <PostFromLastShift branches={branches} defaultBranch={defaultBranch} />
        );
      }}
    </LoadedScreen>
  );
}
