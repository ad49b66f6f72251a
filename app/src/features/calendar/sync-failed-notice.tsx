import { calendarApi } from '@dental-shifts/domain/calendar/api';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** For one booking, or without `bookingId` for any. */
export function SyncFailedNotice({ bookingId }: { bookingId?: string }): ReactNode {
  const failedIds = useApiQuery(calendarApi.getCalendarStatus, {}).data?.failedBookingIds;
  const retry = useCommand(calendarApi.retryCalendarSync, { successMessage: 'Trying again' });
  if (!failedIds?.some((id) => bookingId === undefined || id === bookingId)) return null;
  return (
    <Notice
      tone="warning"
      action={<Button variant="link" isCompact label="Retry" command={retry} onPress={() => retry.run({})} />}
    >
      Calendar sync failed
    </Notice>
  );
}
