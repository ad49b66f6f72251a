import { toClockTime } from './clock-time';

/** A shift's end comes `after` its start time, and its arrival `before` it. */
export interface TimeAnchor {
  relation: 'after' | 'before';
  startTime: string;
}

const TIME_PATTERN = /^(\d{1,2})(?:[:.; h]?(\d{2})(?::00)?)?\s*(?:([ap])\.?\s?(?:m\.?)?|o['’]?clock)?$/;
const FIRST_MORNING_HOUR = 6;

function chooseMeridiem(amTime: string, pmTime: string, anchor?: TimeAnchor): string {
  if (anchor?.relation === 'after') return amTime > anchor.startTime ? amTime : pmTime;
  if (anchor?.relation === 'before') {
    // An afternoon start takes the PM reading even when it is too late, so that validation reports the typo.
    return pmTime <= anchor.startTime || (anchor.startTime >= '12:00' && pmTime < '21:00') ? pmTime : amTime;
  }
  return amTime >= toClockTime(FIRST_MORNING_HOUR * 60) ? amTime : pmTime;
}

/** Converts trimmed, lowercase `text` to `HH:MM`, or to null when it is not a time. */
export function parseTypedTime(text: string, anchor?: TimeAnchor): string | null {
  const match = TIME_PATTERN.exec(text.replace(/^(?:12 ?)?noon$/, '12pm').replace(/^(?:12 ?)?midnight$/, '12am'));
  if (!match) return null;

  const [, hourText = '', minuteText = '0', meridiem] = match;
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (hour > 23 || minute > 59) return null;

  const amTime = toClockTime((hour % 12) * 60 + minute);
  const pmTime = toClockTime(((hour % 12) + 12) * 60 + minute);
  if (meridiem === 'a') return hour > 12 ? null : amTime;
  if (meridiem === 'p') return hour === 0 ? null : pmTime;
  if (hour > 12) return pmTime;
  if (hourText.startsWith('0')) return amTime;
  return chooseMeridiem(amTime, pmTime, anchor);
}
