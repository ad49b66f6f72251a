import { calendarApi } from '@dental-shifts/domain/calendar/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { fetchApi } from '../../core/api';
import { useApiQuery } from '../../core/queries';
import { showErrorToast } from '../../core/toasts';
import { localFiles } from '../../platform/local-files';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Hint } from '../../ui/text';
import { useDisclosure } from '../../ui/use-disclosure';
import { SyncFailedNotice } from './sync-failed-notice';
import { useConnectCalendar } from './use-connect-calendar';

export function AddToCalendarButton({ bookingId, style }: { bookingId: string; style: ViewStyle }): ReactNode {
  const sheet = useDisclosure();
  const connection = useApiQuery(calendarApi.getCalendarStatus, {}).data?.connection;
  const google = useConnectCalendar();
  const download = useMutation({
    mutationFn: async () =>
      localFiles.saveDownload('dental-shift.ics', await fetchApi(calendarApi.downloadCalendarFile, { bookingId })),
    onSuccess: sheet.close,
    onError: showErrorToast,
  });
  return (
    <>
      <Button variant="secondary" label="Add to calendar" onPress={sheet.open} style={style} />
      {sheet.isOpen && (
        <Sheet title="Add to calendar" onClose={sheet.close}>
          <SyncFailedNotice bookingId={bookingId} />
          {connection === 'connected' && (
            <Notice icon="check">Google Calendar is connected, so your confirmed shifts are added for you.</Notice>
          )}
          {connection === 'disconnected' && (
            <Button icon="calendarAdd" label="Connect Google Calendar" command={google} onPress={google.connect} />
          )}
          {connection === 'unavailable' && <Hint>Google Calendar is unavailable.</Hint>}
          <Button
            variant="secondary"
            icon="file"
            label="Apple or Outlook (.ics file)"
            command={download}
            onPress={download.mutate}
          />
        </Sheet>
      )}
    </>
  );
}
