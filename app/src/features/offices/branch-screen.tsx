import { officesApi, type Branch } from '@dental-shifts/domain/offices/api';
import { PRACTICE_SOFTWARE } from '@dental-shifts/domain/practice-software';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAppNavigation, type ScreenProps } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { toOptions } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { ChipsField } from '../../ui/form/choice-fields';
import { FormScreen, LoadedScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { Hint, SectionTitle } from '../../ui/text';
import { BranchFields, EMPTY_BRANCH, toBranchRequest } from './branch-fields';
import { DeleteBranchButton } from './delete-branch-button';

const branchFormSchema = z.preprocess(toBranchRequest, officesApi.addBranch.input);

function BranchForm({ branch, isOnlyBranch }: { branch?: Branch; isOnlyBranch?: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const options = { successMessage: 'Branch saved', onSuccess: () => navigation.goBack() };
  const add = useCommand(officesApi.addBranch, options);
  const edit = useCommand(officesApi.editBranch, options);
  const form = useSchemaForm({
    defaultValues: {
      ...EMPTY_BRANCH,
      software: [] as string[],
      parkingNotes: '',
      dressNotes: '',
      ...branch,
      ...branch?.address,
    },
    schema: branchFormSchema,
    onSubmit: (input) => (branch ? edit.submit({ ...input, branchId: branch.id }) : add.submit(input)),
  });
  return (
    <FormScreen title={branch ? 'Edit branch' : 'Add a branch'} form={form} submitLabel="Save branch">
      <BranchFields form={form} />
      <SectionTitle>What professionals see before they apply</SectionTitle>
      <ChipsField form={form} name="software" label="Practice software" options={toOptions(PRACTICE_SOFTWARE)} />
      <TextField form={form} name="parkingNotes" label="Parking" placeholder="Free lot behind the building" />
      <TextField form={form} name="dressNotes" label="What to wear" placeholder="Navy scrubs" />
      {isOnlyBranch && <Hint>This is your only branch, so it can’t be deleted.</Hint>}
      {branch && !isOnlyBranch && <DeleteBranchButton branch={branch} onBeforeLeave={form.reset} />}
    </FormScreen>
  );
}

export function BranchScreen({ route }: ScreenProps<'Branch'>): ReactNode {
  const branchId = route.params?.branchId;
  const query = useApiQuery(officesApi.getOffice, {});
  if (!branchId) return <BranchForm />;
  return (
    <LoadedScreen title="Edit branch" query={query}>
      {({ branches }) => {
        const branch = branches.find(({ id }) => id === branchId);
        return branch ? (
          <BranchForm branch={branch} isOnlyBranch={branches.length === 1} />
        ) : (
          <Screen title="Edit branch">
            <EmptyState icon="building" title="This branch was deleted." />
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}
