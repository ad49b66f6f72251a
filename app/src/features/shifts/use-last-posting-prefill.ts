import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useApiQuery } from '../../core/queries';
import type { Form } from '../../ui/form/use-schema-form';
import { getDefaultPostingText, type PostingValues } from './posting-values';

/**
 * When the role or the branch changes, fills the fields that the user has not changed from its last posting.
 * With `isCopy` a change of branch alone fills nothing, so that a shift can be copied to another branch.
 */
export function useLastPostingPrefill(form: Form<PostingValues>, initialValues: PostingValues, isCopy: boolean): void {
  const { branchId, role } = form.values;
  const lastPostings = useApiQuery(shiftsApi.listLastPostings, { branchId }).data;
  const prefilled = useRef(initialValues);

  const prefillForm = useEffectEvent(() => {
    const previous = prefilled.current;
    if (!lastPostings || (previous.role === role && (isCopy || previous.branchId === branchId))) return;
    const text = getDefaultPostingText(lastPostings, role);
    const untouchedNames = (Object.keys(text) as (keyof typeof text)[]).filter(
      (name) => form.values[name] === previous[name],
    );
    form.setValues(Object.fromEntries(untouchedNames.map((name) => [name, text[name]])));
    prefilled.current = { ...previous, ...text, branchId };
  });
  useEffect(() => prefillForm(), [lastPostings, branchId, role]);
}
