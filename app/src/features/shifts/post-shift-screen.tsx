import { officesApi, type Branch } from '@dental-shifts/domain/offices/api';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { showToast } from '../../core/toasts';
import { useCommand } from '../../core/use-command';
import { DatesField } from '../../ui/form/choice-fields';
import { LoadedScreen } from '../../ui/form/form-screen';
import { useSchemaForm, type Form } from '../../ui/form/use-schema-form';
import { selectBranch, useSelectedBranch } from '../offices/branch-switcher';
import { PostingForm } from './posting-form';
import { createPostingSchema, getStartingText, toPostingText, type PostingValues } from './posting-values';
import { RepeatDatesButton } from './repeat-dates-button';

const TITLE = 'Post a shift';

/** When the role or the branch changes, fills the fields that the user has not changed from its last posting. */
function useLastPostingPrefill(form: Form<PostingValues>, initialValues: PostingValues): void {
  const { branchId, role } = form.values;
  const lastPostings = useApiQuery(shiftsApi.listLastPostings, { branchId }).data;
  const prefilled = useRef(initialValues);

  const prefillForm = useEffectEvent(() => {
    const previous = prefilled.current;
    if (!lastPostings || (previous.branchId === branchId && previous.role === role)) return;
    const text = getStartingText(lastPostings, role);
    const untouchedNames = (Object.keys(text) as (keyof typeof text)[]).filter(
      (name) => form.values[name] === previous[name],
    );
    form.setValues(Object.fromEntries(untouchedNames.map((name) => [name, text[name]])));
    prefilled.current = { ...previous, ...text, branchId };
  });
  useEffect(() => prefillForm(), [lastPostings, branchId, role]);
}

function PostForm({ branches, initialValues }: { branches: Branch[]; initialValues: PostingValues }): ReactNode {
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
  useLastPostingPrefill(form, initialValues);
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
        <PostForm branches={branches} initialValues={{ ...getStartingText(lastPostings), branchId, dates: [] }} />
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
        return <PostForm branches={branches} initialValues={{ ...toPostingText(posting), branchId: id, dates }} />;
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
