import { getDeviceDate, getMonthStart } from '@dental-shifts/domain/local-date';
import type { ProviderShift } from '@dental-shifts/domain/marketplace/api';
import { scheduleApi } from '@dental-shifts/domain/schedule/api';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { Button } from '../../ui/button';
import { MonthCalendar, type DayAppearance } from '../../ui/month-calendar';
import { Notice } from '../../ui/notice';
import { DaySheet } from './day-sheet';
import { MonthSummary } from './month-summary';

function getDayAppearance(monthShifts: ProviderShift[], date: string, today: string): DayAppearance {
  const shifts = monthShifts.filter(({ localDate }) => localDate === date);
  const hasApplication = shifts.some(({ bookingId }) => bookingId === null);
  if (shifts.some(({ bookingId }) => bookingId !== null))
    return { fill: date === today ? 'solid' : 'tint', hasDot: hasApplication, description: 'booked' };
  return hasApplication ? { hasDot: true, description: 'applied' } : {};
}

export function ScheduleCalendar(): ReactNode {
  const today = getDeviceDate(new Date());
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [openDate, setOpenDate] = useState<string | null>(null);
  const query = useApiQuery(scheduleApi.listMonthShifts, { date: monthStart });
  const isMonthUnavailable = !query.data && (query.isError || query.isPaused);
  const retryButton = <Button variant="link" isCompact label="Retry" onPress={() => void query.refetch()} />;
  return (
    <>
      <MonthCalendar
        today={today}
        allowsPast
        getAppearance={(date) => getDayAppearance(query.data ?? [], date, today)}
        onPressDate={setOpenDate}
        onChangeMonth={setMonthStart}
      />
      {query.data && <MonthSummary shifts={query.data} />}
      {isMonthUnavailable && (
        <Notice tone="warning" action={!query.isPaused && retryButton}>
          Your shifts for this month could not be loaded.
        </Notice>
      )}
      {openDate ? (
        <DaySheet date={openDate} isPast={openDate < today} monthQuery={query} onClose={() => setOpenDate(null)} />
      ) : null}
    </>
  );
}
