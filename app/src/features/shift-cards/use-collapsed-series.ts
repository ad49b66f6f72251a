import { PAGE_SIZE } from '@dental-shifts/domain/paging';
import type { ShiftSummary } from '@dental-shifts/domain/shifts/shift-summary';
import { useEffect } from 'react';
import type { PagedQuery } from '../../core/queries';

interface CollapsedSeries<Shift> {
  /** The query with only the first date of each series. */
  collapsedQuery: PagedQuery<Shift>;
  /** Returns the loaded dates that were collapsed into `shift`. */
  listLaterShifts: (shift: Shift) => Shift[];
}

/** Keeps a long series from filling a list. Loads further pages until a page's worth of rows remains. */
export function useCollapsedSeries<Shift extends ShiftSummary>(
  query: PagedQuery<Shift>,
  isEnabled: boolean,
): CollapsedSeries<Shift> {
  const { data: shifts, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const shiftsByGroupId = new Map<string, Shift[]>();
  const getGroupId = ({ id, seriesId }: Shift): string => (isEnabled && seriesId ? seriesId : id);
  const getGroup = (shift: Shift): Shift[] => shiftsByGroupId.get(getGroupId(shift)) ?? [];
  for (const shift of shifts ?? []) shiftsByGroupId.set(getGroupId(shift), [...getGroup(shift), shift]);

  const needsNextPage = hasNextPage && shiftsByGroupId.size < PAGE_SIZE && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [needsNextPage, fetchNextPage, shifts]);

  return {
    collapsedQuery: { ...query, data: shifts?.filter((shift) => getGroup(shift)[0] === shift) } as PagedQuery<Shift>,
    listLaterShifts: (shift) => getGroup(shift).slice(1),
  };
}
