import { calendarApi } from '@dental-shifts/domain/calendar/api';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../core/queries';
import { useCommand } from '../../core/use-command';
import { useIsOnline } from '../../core/use-is-online';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { useConnectCalendar } from './use-connect-calendar';

export function CalendarToggle(): ReactNode {
  const isOnline = useIsOnline();
  const connection = useApiQuery(calendarApi.getCalendarStatus, {}).data?.connection;
  const { connect, isPending } = useConnectCalendar();
  const disconnection = useCommand(calendarApi.disconnectCalendar, {
    successMessage: 'Disconnected. Future shifts are removed from your calendar',
  });
  if (connection === 'unavailable') return <ListRow icon="calendar" label="Google Calendar" detail="Unavailable" />;

  const isConnected = connection === 'connected';
  return (
    <SwitchRow
      icon="calendar"
      label="Google Calendar"
      detail={isConnected ? 'Confirmed shifts are added for you' : 'Add confirmed shifts automatically'}
      isChecked={isConnected}
      disabled={!connection || !isOnline || isPending || disconnection.isPending}
      onChange={(shouldConnect) => (shouldConnect ? connect() : disconnection.run({}))}
    />
  );
}
