import type { ReactNode } from 'react';
import { MenuChip } from '../../ui/menu-chip';
import { useSelectedBranch } from './use-selected-branch';

/** Without `allowsAll`, the first branch stands in for "all". */
export function BranchSwitcher({ allowsAll }: { allowsAll?: boolean }): ReactNode {
  const { office, branch, selectBranch } = useSelectedBranch();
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
