import { formatMoney } from '@dental-shifts/domain/money';
import type { Role } from '@dental-shifts/domain/roles';
import { shiftsApi } from '@dental-shifts/domain/shifts/api';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { IconText } from '../../ui/notice';

export function RateRangeHint({ branchId, role }: { branchId: string; role: Role }): ReactNode {
  const range = useApiQuery(shiftsApi.getRateRange, { branchId, role }, { changesRarely: true }).data?.range;
  if (!range) return null;
  return (
    <IconText icon="trend">
      Nearby shifts are posted at {[...new Set([range.lowCents, range.highCents])].map(formatMoney).join('–')}
    </IconText>
  );
}
