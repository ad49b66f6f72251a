import type { OutputOf } from '@dental-shifts/domain/endpoint';
import { shiftsApi, type DashboardList, type OfficeShift } from '@dental-shifts/domain/shifts/api';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import type { EmptyStateProps } from '../../ui/empty-state';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { useIsSplit } from '../../ui/theme';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { BulkDeleteBar } from './bulk-delete-bar';
import { OfficeShiftCard } from './office-shift-card';
import { OfficeShiftPane } from './office-shift-screen';

const EMPTY_STATES: Record<DashboardList, EmptyStateProps> = {
  open: {
    icon: 'calendarAdd',
    title: 'No open shifts',
    message: 'Post a shift, and verified professionals nearby can apply right away.',
  },
  booked: {
    icon: 'check',
    title: 'Nothing booked yet',
    message: 'A shift moves here when you confirm someone for it.',
  },
  past: { icon: 'clock', title: 'No past shifts yet', message: 'Completed and cancelled shifts are kept here.' },
};

interface ListTabsProps {
  list: DashboardList;
  counts: OutputOf<typeof shiftsApi.countOfficeShifts> | undefined;
  onSelect: (list: DashboardList) => void;
}

function ListTabs({ list, counts, onSelect }: ListTabsProps): ReactNode {
  const tabs = [
    ['open', `Open ${counts?.openCount ?? ''}`],
    ['booked', `Booked ${counts?.bookedCount ?? ''}`],
    ['past', 'Past'],
  ] as const;
  return (
    <Row role="tablist" gap={4}>
      {tabs.map(([value, label]) => (
        <Chip
          key={value}
          role="tab"
          aria-selected={value === list}
          isActive={value === list}
          label={label}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}

/** The shift in the side pane. Once shown it stays, so that a live update cannot swap it under the pointer. */
function usePaneShiftId(
  listKey: string,
  firstShiftId: string | undefined,
  initialShiftId: string | undefined,
): [string | undefined, (shiftId: string) => void] {
  const [shown, setShown] = useState(initialShiftId ? { listKey, shiftId: initialShiftId } : undefined);
  if (shown?.listKey !== listKey && firstShiftId) setShown({ listKey, shiftId: firstShiftId });
  return [shown?.listKey === listKey ? shown.shiftId : undefined, (shiftId) => setShown({ listKey, shiftId })];
}

interface DashboardListsProps extends Pick<ListTabsProps, 'counts'> {
  branchId: string | undefined;
  /** The shift to show in the side pane first, such as one that was just posted. */
  initialShiftId: string | undefined;
}

export function DashboardLists({ branchId, counts, initialShiftId }: DashboardListsProps): ReactNode {
  const navigation = useAppNavigation();
  const isSplit = useIsSplit();
  const [list, setList] = useState<DashboardList>('open');
  // Whole shifts, not ids: one that is booked meanwhile leaves the list, and its refusal must still be reported.
  const [checkedShifts, setCheckedShifts] = useState<OfficeShift[] | null>(null);
  const [reportCard, reportBatch] = useBatchReport();
  const query = usePagedQuery(shiftsApi.listOfficeShifts, { branchId, list });
  const [paneShiftId, showInPane] = usePaneShiftId(`${branchId ?? ''}:${list}`, query.data?.[0]?.id, initialShiftId);

  function selectList(nextList: DashboardList): void {
    setList(nextList);
    setCheckedShifts(null);
  }

  function renderShift(shift: OfficeShift): ReactNode {
    const card = { shift, showsBranch: !branchId };
    if (!checkedShifts) {
      return (
        <OfficeShiftCard
          {...card}
          isHighlighted={isSplit && shift.id === paneShiftId}
          onPress={() => (isSplit ? showInPane(shift.id) : navigation.navigate('Shift', { shiftId: shift.id }))}
        />
      );
    }
    const others = checkedShifts.filter(({ id }) => id !== shift.id);
    const isChecked = others.length < checkedShifts.length;
    return (
      <OfficeShiftCard
        {...card}
        isChecked={isChecked}
        onPress={() => setCheckedShifts(isChecked ? others : [...others, shift])}
      />
    );
  }

  const canSelect = list === 'open' && (checkedShifts !== null || Boolean(query.data?.length));
  return (
    <Row gap={24} align="stretch" isFlexible>
      <Stack isFlexible>
        <Row isSpread isWrapping>
          <ListTabs list={list} counts={counts} onSelect={selectList} />
          {canSelect && (
            <Button
              variant="link"
              isCompact
              label={checkedShifts ? 'Done' : 'Select'}
              onPress={() => setCheckedShifts(checkedShifts ? null : [])}
            />
          )}
        </Row>
        {checkedShifts && (
          <BulkDeleteBar
            shifts={query.data ?? []}
            checkedShifts={checkedShifts}
            onChange={setCheckedShifts}
            reportBatch={reportBatch}
          />
        )}
        {reportCard}
        <PagedList
          key={list}
          query={query}
          getKey={({ id }) => id}
          renderItem={renderShift}
          empty={EMPTY_STATES[list]}
        />
      </Stack>
      {isSplit && paneShiftId ? <OfficeShiftPane key={paneShiftId} shiftId={paneShiftId} /> : null}
    </Row>
  );
}
