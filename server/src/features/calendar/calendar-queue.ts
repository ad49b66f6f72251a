/**
 * One provider's calendar jobs run one at a time, or a disconnect could overtake a sync in flight and leave its event
 * behind. Providers share 256 queues, because graphile-worker slows down as the number of queue names grows.
 */
export function getCalendarQueueName(providerId: string): string {
  return `calendar:${providerId.slice(0, 2)}`;
}
