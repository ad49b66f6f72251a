import { formatDate, getDeviceDate, getMonthStart } from '@dental-shifts/domain/local-date';
import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { scheduleApi } from '@dental-shifts/domain/schedule/api';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { EmptyState } from '../../ui/empty-state';
import { MonthCalendar, type DayAppearance } from '../../ui/month-calendar';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { ProviderShiftCard } from '../shift-cards/provider-shift-card';

function getDayAppearance(shifts: ProviderShift[], isToday: boolean): DayAppearance {
  const hasApplication = shifts.some(({ bookingId }) => bookingId === null);
  if (shifts.some(({ bookingId }) => bookingId !== null))
    return { fill: isToday ? 'solid' : 'tint', hasDot: hasApplication, description: 'booked' };
  return hasApplication ? { hasDot: true, description: 'applied' } : {};
}

export function ScheduleCalendar(): ReactNode {
  const today = getDeviceDate(new Date());
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [openDate, setOpenDate] = useState<string | null>(null);
  const query = useApiQuery(scheduleApi.listMonthShifts, { date: monthStart });
  const listShiftsOnDate = (date: string): ProviderShift[] =>
    query.data?.filter(({ localDate }) => localDate === date) ?? [];
  const isMonthUnavailable = !query.data && (query.isError || query.isPaused);
  const closeSheet = (): void => setOpenDate(null);

  function renderDay(date: string): ReactNode {
    const shifts = listShiftsOnDate(date);
    if (shifts.length === 0) return <EmptyState icon="calendar" title="No shifts on this day" />;
    return shifts.map((shift) => <ProviderShiftCard key={shift.id} shift={shift} onOpen={closeSheet} />);
  }

  return (
    <>
      <MonthCalendar
        today={today}
        allowsPast
        getAppearance={(date) => getDayAppearance(listShiftsOnDate(date), date === today)}
        onPressDate={setOpenDate}
        onChangeMonth={setMonthStart}
      />
      {isMonthUnavailable && (
        <Notice tone="warning">Your shifts for this month could not be loaded. Check your connection.</Notice>
      )}
      {openDate ? (
        <Sheet title={formatDate(openDate, 'long')} onClose={closeSheet}>
          <QueryView query={query} skeletonCount={1}>
            {() => renderDay(openDate)}
          </QueryView>
        </Sheet>
      ) : null}
    </>
  );
}
