import { officesApi, type Branch } from '@dental-shifts/domain/offices/api';
import { formatCount } from '@dental-shifts/domain/plural';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { QueryView } from '../../ui/query-view';
import { Text } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';

function DeletionPreview({ branchId }: { branchId: string }): ReactNode {
  return (
    <QueryView query={useApiQuery(officesApi.previewBranchDeletion, { branchId })} skeletonCount={1}>
      {({ openShiftCount, bookingCount }) => (
        <Text>
          This cancels{' '}
          <Text isStrong>
            {formatCount(openShiftCount, 'open shift')} and {formatCount(bookingCount, 'booking')}
          </Text>
          . Everyone affected is told. Past shifts stay in your history.
        </Text>
      )}
    </QueryView>
  );
}

/** `onBeforeLeave` discards the form's edits, so that leaving asks nothing about a branch that is gone. */
export function DeleteBranchButton({
  branch,
  onBeforeLeave,
}: {
  branch: Branch;
  onBeforeLeave: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const deletion = useCommand(officesApi.deleteBranch, {
    successMessage: 'Branch deleted',
    onSuccess() {
      sheet.close();
      navigation.goBack();
    },
  });

  function deleteBranch(): void {
    onBeforeLeave();
    deletion.run({ branchId: branch.id });
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash"
        label="Delete this branch"
        command={deletion}
        onPress={sheet.open}
        style={{ marginTop: 12 }}
      />
      {sheet.isOpen && (
        <ConfirmSheet
          title={`Delete ${branch.name}?`}
          keepLabel="Keep branch"
          onClose={sheet.close}
          action={{ label: 'Delete branch', command: deletion, onPress: deleteBranch }}
        >
          <DeletionPreview branchId={branch.id} />
        </ConfirmSheet>
      )}
    </>
  );
}
