export interface CalendarEvent {
  summary: string;
  description: string;
  location: string;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
}

export interface CalendarOutcome {
  kind:
    | 'done'
    /** The id belongs to a deleted event and cannot be used again. */
    | 'idTaken'
    | 'throttled'
    | 'transientFailure'
    /** The request or the operator's Google project is wrong, so a retry cannot help. */
    | 'permanentFailure'
    /** The user must consent again. */
    | 'grantLost';
  /** The HTTP status and reason, for the log. */
  detail: string;
}

/** `eventId` is a UUID. */
export interface Calendar {
  buildConsentUrl: (state: string) => string;
  /** Returns the refresh token. Throws when the exchange fails or the calendar scope was not granted. */
  exchangeCode: (code: string) => Promise<string>;
  /** Creates the event, or updates it if it exists. */
  saveEvent: (refreshToken: string, eventId: string, event: CalendarEvent) => Promise<CalendarOutcome>;
  /** An event that is already gone counts as done. */
  deleteEvent: (refreshToken: string, eventId: string) => Promise<CalendarOutcome>;
  revokeGrant: (refreshToken: string) => Promise<CalendarOutcome>;
}
