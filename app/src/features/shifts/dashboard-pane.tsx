import type { OfficeShift } from '@dental-shifts/domain/shifts/api';
import { useState, type ReactNode } from 'react';
import { OfficeShiftPane } from './office-shift-screen';
import { SeriesPane } from './series-screen';

/** What a card opens: its series when it has `seriesId`, else its shift. */
export interface CardTarget {
  shiftId: string;
  seriesId: string | null;
}

export function getCardTarget({ id, seriesId, laterDateCount }: OfficeShift): CardTarget {
  return { shiftId: id, seriesId: laterDateCount > 0 ? seriesId : null };
}

/** The side pane's content. Once shown it stays, so that a live update cannot swap it under the pointer. */
export function usePaneTarget(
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

export function DashboardPane({ shiftId, seriesId }: CardTarget): ReactNode {
  return seriesId ? (
    <SeriesPane key={seriesId} seriesId={seriesId} />
  ) : (
    <OfficeShiftPane key={shiftId} shiftId={shiftId} />
  );
}
