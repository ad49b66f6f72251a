import { officesApi, type Branch } from '@dental-shifts/domain/offices/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { useState, type ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { showToast } from '../../core/toasts';
import { useCommand } from '../../core/use-command';
import { DatesField } from '../../ui/form/choice-fields';
import { LoadedScreen } from '../../ui/form/form-screen';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { selectBranch, useSelectedBranch } from '../offices/branch-switcher';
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
  const { branch: shownBranch } = useSelectedBranch();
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

function PostFromLastShift({ branches, branch }: { branches: Branch[]; branch: Branch }): ReactNode {
  const [branchId] = useState(branch.id);
  return (
    <LoadedScreen title={TITLE} query={useApiQuery(shiftsApi.listLastPostings, { branchId })}>
      {(lastPostings) => (
        <PostForm branches={branches} initialValues={{ ...getDefaultPostingText(lastPostings), branchId, dates: [] }} />
      )}
    </LoadedScreen>
  );
}

/** A shift that is no longer open keeps its date if that is still ahead, because the office needs a replacement. */
function PostFromCopy({
  branches,
  branch,
  shiftId,
}: {
  branches: Branch[];
  branch: Branch;
  shiftId: string;
}): ReactNode {
  return (
    <LoadedScreen title={TITLE} query={useApiQuery(shiftsApi.getOfficeShift, { shiftId })}>
      {({ posting, branchId, localDate, status }) => {
        const { id, today } = branches.find((candidate) => candidate.id === branchId) ?? branch;
        const dates = localDate >= today && ['filled', 'cancelled', 'deleted'].includes(status) ? [localDate] : [];
        return (
          <PostForm branches={branches} initialValues={{ ...toPostingText(posting), branchId: id, dates }} isCopy />
        );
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
        const branch = selectedBranch ?? branches[0];
        if (!branch) return null;
        return shiftId ? (
          <PostFromCopy branches={branches} branch={branch} shiftId={shiftId} />
        ) : (
          <PostFromLastShift branches={branches} branch={branch} />
        );
      }}
    </LoadedScreen>
  );
}
