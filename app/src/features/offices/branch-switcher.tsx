import { officesApi, type Branch, type Office } from '@dental-shifts/domain/offices/api';
import type { ReactNode } from 'react';
import { create } from 'zustand';
import { useApiQuery } from '../../core/queries';
import { MenuChip } from '../../ui/menu-chip';

const useSelectedBranchId = create<{ branchId: string }>(() => ({ branchId: '' }));

export function selectBranch(branchId: string): void {
  useSelectedBranchId.setState({ branchId });
}

/** The branch that the office's tabs show. `branch` is undefined for all branches, unless there is only one. */
export function useSelectedBranch(): { office: Office | undefined; branch: Branch | undefined } {
  const office = useApiQuery(officesApi.getOffice, {}).data;
  const { branchId } = useSelectedBranchId();
  return { office, branch: office?.branches.find(({ id }) => id === branchId || office.branches.length === 1) };
}

/** Without `allowsAll`, the first branch stands in for "all". */
export function BranchSwitcher({ allowsAll }: { allowsAll?: boolean }): ReactNode {
  const { office, branch } = useSelectedBranch();
  if (!office || office.branches.length === 1) return null;

  const branchOptions = office.branches.map(({ id, name }) => ({ value: id, label: name }));
  const options = allowsAll ? [{ value: '', label: 'All branches' }, ...branchOptions] : branchOptions;
  return (
    <MenuChip
      title="Branch"
      icon="building"
      options={options}
      selected={branch?.id ?? options[0]?.value ?? ''}
      onSelect={selectBranch}
    />
  );
}
