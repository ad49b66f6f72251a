import { shiftsApi, type DashboardList, type OfficeShift } from '@dental-shifts/domain/shifts/api';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { usePagedQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import type { EmptyStateProps } from '../../ui/empty-state';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { useIsSplit } from '../../ui/theme';
import { useBatchReport } from '../shift-cards/use-batch-report';
import { BulkDeleteBar } from './bulk-delete-bar';
import { DashboardPane, getCardTarget, usePaneTarget, type CardTarget } from './dashboard-pane';
import { DashboardTabs, type DashboardTabsProps } from './dashboard-tabs';
import { OfficeShiftCard } from './office-shift-card';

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

interface DashboardListsProps extends Pick<DashboardTabsProps, 'counts'> {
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
  const groupBy = checkedShifts ? undefined : 'series';
  const query = usePagedQuery(shiftsApi.listOfficeShifts, { branchId, list, groupBy });
  const firstShift = query.data?.[0];
  const [paneTarget, showInPane] = usePaneTarget(
    `${branchId ?? ''}:${list}`,
    firstShift && getCardTarget(firstShift),
    initialShiftId,
  );

  function openTarget(target: CardTarget): void {
    if (isSplit) showInPane(target);
    else if (target.seriesId) navigation.navigate('Series', { seriesId: target.seriesId });
    else navigation.navigate('Shift', { shiftId: target.shiftId });
  }

  function selectList(nextList: DashboardList): void {
    setList(nextList);
    setCheckedShifts(null);
  }

  function renderCard(shift: OfficeShift): ReactNode {
    const isInPane = paneTarget?.seriesId ? paneTarget.seriesId === shift.seriesId : paneTarget?.shiftId === shift.id;
    return (
      <OfficeShiftCard
        shift={shift}
        showsBranch={!branchId}
        isHighlighted={isSplit && isInPane}
        onPress={() => openTarget(getCardTarget(shift))}
      />
    );
  }

  function renderCheckbox(shift: OfficeShift): ReactNode {
    const others = checkedShifts?.filter(({ id }) => id !== shift.id) ?? [];
    const isChecked = others.length !== checkedShifts?.length;
    return (
      <OfficeShiftCard
        shift={shift}
        showsBranch={!branchId}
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
          <DashboardTabs list={list} counts={counts} onSelect={selectList} />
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
            query={query}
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
          renderItem={checkedShifts ? renderCheckbox : renderCard}
          empty={EMPTY_STATES[list]}
        />
      </Stack>
      {isSplit && paneTarget && <DashboardPane {...paneTarget} />}
    </Row>
  );
}
