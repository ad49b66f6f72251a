import { toClockTime, toMinutes } from './clock-time';

/** A shift's end comes `after` its start time, and its arrival `before` it. */
export interface TimeAnchor {
  relation: 'after' | 'before';
  startTime: string;
}

const TIME_PATTERN = /^(\d{1,2})(?:\s?[:.,;h]?\s?(\d{2})(?::00)?)?\s*(?:([ap])\.?\s?(?:m\.?)?)?$/;
const EARLIEST_MORNING_TIME = '06:00';

/** Reduces a time to its digits, followed by AM or PM if the words imply one. */
function normalizeTimeText(text: string): string {
  return text
    .replace(/^(?:at|by) /, '')
    .replace(/^(?:12(?::00)? ?)?noon$/, '12pm')
    .replace(/^(?:12(?::00)? ?)?midnight$/, '12am')
    .replace(/in the morning$/, 'am')
    .replace(/in the (?:afternoon|evening)$/, 'pm')
    .replace(/o['’ ]?clock|(?:h|hrs?|hours|:)$/, '');
}

function chooseMeridiem(amTime: string, pmTime: string, { relation, startTime }: TimeAnchor): string {
  if (relation === 'after') return amTime > startTime ? amTime : pmTime;
  // The nearer reading wins even when it is after the start, so that validation reports the typo.
  const countMinutesFromStart = (time: string): number => Math.abs(toMinutes(time) - toMinutes(startTime));
  return countMinutesFromStart(amTime) <= countMinutesFromStart(pmTime) ? amTime : pmTime;
}

/** Converts trimmed, lowercase `text` to `HH:MM`, or to null when it is not a time. */
export function parseTypedTime(text: string, anchor?: TimeAnchor): string | null {
  const match = TIME_PATTERN.exec(normalizeTimeText(text));
  if (!match) return null;

  const [, hourText = '', minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 23 || minute > 59) return null;

  const amTime = toClockTime((hour % 12) * 60 + minute);
  const pmTime = toClockTime(((hour % 12) + 12) * 60 + minute);
  if (meridiem === 'a') return hour > 12 ? null : amTime;
  if (meridiem === 'p') return hour === 0 ? null : pmTime;
  if (hour === 0) return amTime;
  if (hour > 12) return pmTime;
  if (anchor) return chooseMeridiem(amTime, pmTime, anchor);
  return hourText.startsWith('0') || amTime >= EARLIEST_MORNING_TIME ? amTime : pmTime;
}
