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
import { useCollapsedSeries } from '../shift-cards/use-collapsed-series';
import { BulkDeleteBar } from './bulk-delete-bar';
import { DashboardTabs, type DashboardTabsProps } from './dashboard-tabs';
import { OfficeShiftCard } from './office-shift-card';
import { OfficeShiftPane } from './office-shift-screen';
import { SeriesPane } from './series-screen';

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

/** What a card opens: its series when it has `seriesId`, else its shift. */
interface CardTarget {
  shiftId: string;
  seriesId: string | null;
}

/** The side pane's content. Once shown it stays, so that a live update cannot swap it under the pointer. */
function usePaneTarget(
  listKey: string,
  defaultTarget: CardTarget | undefined,
  initialShiftId: string | undefined,
): [CardTarget | undefined, (target: CardTarget) => void] {
  const [shown, setShown] = useState<{ listKey: string; target: CardTarget } | null>(
    initialShiftId ? { listKey, target: { shiftId: initialShiftId, seriesId: null } } : null,
  );
  if (shown?.listKey !== listKey && defaultTarget) setShown({ listKey, target: defaultTarget });
  return [shown?.listKey === listKey ? shown.target : undefined, (target) => setShown({ listKey, target })];
}

function renderPane({ shiftId, seriesId }: CardTarget): ReactNode {
  return seriesId ? (
    <SeriesPane key={seriesId} seriesId={seriesId} />
  ) : (
    <OfficeShiftPane key={shiftId} shiftId={shiftId} />
  );
}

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
  const query = usePagedQuery(shiftsApi.listOfficeShifts, { branchId, list });
  const { collapsedQuery, listLaterShifts } = useCollapsedSeries(query, list === 'open' && !checkedShifts);
  const firstShift = query.data?.[0];
  const [paneTarget, showInPane] = usePaneTarget(
    `${branchId ?? ''}:${list}`,
    firstShift && getTarget(firstShift),
    initialShiftId,
  );

  function getTarget(shift: OfficeShift): CardTarget {
    return { shiftId: shift.id, seriesId: listLaterShifts(shift).length > 0 ? shift.seriesId : null };
  }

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
        laterShifts={listLaterShifts(shift)}
        hasUnloadedPages={query.hasNextPage}
        showsBranch={!branchId}
        isHighlighted={isSplit && isInPane}
        onPress={() => openTarget(getTarget(shift))}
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
            shifts={query.data ?? []}
            checkedShifts={checkedShifts}
            onChange={setCheckedShifts}
            reportBatch={reportBatch}
          />
        )}
        {reportCard}
        <PagedList
          key={list}
          query={collapsedQuery}
          getKey={({ id }) => id}
          renderItem={checkedShifts ? renderCheckbox : renderCard}
          empty={EMPTY_STATES[list]}
        />
      </Stack>
      {isSplit && paneTarget && renderPane(paneTarget)}
    </Row>
  );
}
