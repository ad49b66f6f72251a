import { officesApi, type Branch, type Office } from '@dental-shifts/domain/offices/api';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from '../../core/queries';

/** In the query cache, so that the selection survives a restart and is wiped at sign-out. */
const SELECTION_QUERY_KEY = ['selected-branch-id'];

interface BranchSelection {
  office: Office | undefined;
  /** Undefined for all branches, unless there is only one. */
  branch: Branch | undefined;
  /** An empty `branchId` selects all branches. */
  selectBranch: (branchId: string) => void;
}

/** The branch that the office's tabs show. */
export function useSelectedBranch(): BranchSelection {
  const queryClient = useQueryClient();
  const office = useApiQuery(officesApi.getOffice, {}).data;
  const { data: selectedId } = useQuery({
    queryKey: SELECTION_QUERY_KEY,
    queryFn: skipToken,
    meta: { isPersisted: true },
  });
  return {
    office,
    branch: office?.branches.find(({ id }) => id === selectedId || office.branches.length === 1),
    selectBranch: (branchId) => queryClient.setQueryData(SELECTION_QUERY_KEY, branchId),
  };
}
