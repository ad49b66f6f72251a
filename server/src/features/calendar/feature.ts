import type { Feature } from '../../core/feature';
import { completeCalendarConnection, returnFromConsent, startCalendarConnection } from './connect-calendar';
import { disconnectCalendar, removeEventsAndRevoke } from './disconnect-calendar';
import { downloadCalendarFile } from './download-calendar-file';
import { syncCalendarEvent } from './sync-event';
import { getCalendarStatus, retryCalendarSync } from './sync-status';

export const calendarFeature: Feature = {
  routes: [
    getCalendarStatus,
    startCalendarConnection,
    returnFromConsent,
    completeCalendarConnection,
    disconnectCalendar,
    retryCalendarSync,
    downloadCalendarFile,
  ],
  jobs: [syncCalendarEvent, removeEventsAndRevoke],
};
