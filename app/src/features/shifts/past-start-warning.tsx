import type { Branch } from '@dental-shifts/domain/offices/api';
import { timeInput } from '@dental-shifts/domain/typed-input';
import type { ReactNode } from 'react';
import { IconText } from '../../ui/notice';
import type { PostingValues } from './posting-values';

/** The server accepts such a shift, but its total would count hours that nobody can work. */
export function PastStartWarning({ branches, values }: { branches: Branch[]; values: PostingValues }): ReactNode {
  const branch = branches.find(({ id }) => id === values.branchId);
  const startTime = timeInput.safeParse(values.startTime).data;
  if (!branch || !startTime || !values.dates.includes(branch.today) || startTime >= branch.currentTime) return null;
  return (
    <IconText icon="alert" color="warning">
      Today’s start time has passed.
    </IconText>
  );
}
