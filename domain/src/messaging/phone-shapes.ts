const { raw } = String;

/** ASCII or full-width with an optional emoji keycap, or a mathematical digit such as 𝟓. */
const DIGIT = raw`(?:[\d０-９]\uFE0F?\u20E3?|\uD835[\uDFCE-\uDFFF])`;
/** The letter O stands for zero, unless it starts a word. */
const DIGIT_OR_O = raw`(?:${DIGIT}|o(?![a-np-z]))`;
const START = raw`(?<![\d０-９\u20E3])`;
const END = raw`(?![\d０-９\uFE0F\u20E3])`;
const SEPARATOR = raw`[\s().\-\u2010-\u2015−－．（）_*·•~|[\]\u200B]`;
/** A comma followed by a space separates the items of a list, so only a lone comma counts. */
const GAP = raw`(?:,|(?:${SEPARATOR}|/){0,4})`;
const AREA_CODE = raw`(?:[(（](?=${DIGIT}{3}[)）]))?${DIGIT}${DIGIT_OR_O}{2}`;

/** Ten digits as 3-3-4, with any or no separators and an optional country code. */
const NATIONAL_NUMBER = new RegExp(
  raw`${START}(?:\+?1${GAP})?${AREA_CODE}${GAP}${DIGIT_OR_O}{3}${GAP}${DIGIT_OR_O}{2}[ .-]?${DIGIT_OR_O}{2}${END}`,
  'gi',
);

const INTERNATIONAL_NUMBER = new RegExp(raw`${START}\+[2-9](?:[ ()-]{0,2}\d){9,14}${END}`, 'g');

/** Seven digits as 3-4, unless they are part of an amount or follow a label that is not a phone's. */
const OTHER_LABEL = raw`(?:licen[sc]e|lic|permit|cert\w{0,7}|check|invoice|order|claim|policy|confirmation|ref|id|(?<!area )code|suite|ste|room|unit)`;
const LOCAL_NUMBER = new RegExp(
  raw`${START}(?=[2-9２-９])(?<!\$|\d[.,]|\b[a-z]{1,2}-?|\b${OTHER_LABEL}(?:\W{1,3}(?:no|number|is)){0,2}\W{1,3})${DIGIT}{3}${SEPARATOR}{0,3}${DIGIT}{4}${END}`,
  'gi',
);

/** "800-1700" has the 3-4 shape too. */
const TIME_RANGE = /^[6-9][0-5][05]\D+(?:[01]\d|2[0-3])[0-5][05]$/;

const ONE_DIGIT_WORD = 'zero|oh?|one|two|three|four|five|six|seven|eight|nine|double';
const TWO_DIGIT_WORD = raw`ten|eleven|twelve|triple|hundred|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:[ -]?(?:${ONE_DIGIT_WORD}))?`;
const GROUP = raw`(?:${DIGIT}+|\b(?:${TWO_DIGIT_WORD}|${ONE_DIGIT_WORD})\b)`;
const GROUPS = new RegExp(GROUP, 'gi');
const GROUP_RUN = new RegExp(raw`${GROUP}(?:(?:${SEPARATOR}|,){1,3}${GROUP})*`, 'gi');
const ONE_DIGIT_GROUP = new RegExp(`^(?:${ONE_DIGIT_WORD})$`, 'i');

function countDigits(group: string): number {
  return group.replace(/[^\d０-９]/g, '').length || (ONE_DIGIT_GROUP.test(group) ? 1 : 2);
}

function isAscending(groups: string[]): boolean {
  return groups.every((group, index) => index === 0 || Number(group) > Number(groups[index - 1]));
}

/** A number dictated digit by digit or in words, unlike a list of teeth, dates, hours or probing depths. */
function isDictatedNumber(run: string): boolean {
  const groups = run.match(GROUPS) ?? [];
  const lengths = groups.map(countDigits);
  const digitCount = lengths.reduce((sum, length) => sum + length, 0);
  if (lengths.filter((length) => length === 1).length < 3) return false;
  if (/[a-z]/i.test(run)) return digitCount >= 7;
  if (lengths.includes(2) || isAscending(groups) || /^(?:\d-\d,? ?)+$/.test(run)) return false;
  return digitCount === 7 || digitCount === 10 || (digitCount === 11 && run.startsWith('1'));
}

export function replacePhoneNumbers(text: string, mask: string): string {
  return text
    .replace(INTERNATIONAL_NUMBER, mask)
    .replace(NATIONAL_NUMBER, mask)
    .replace(GROUP_RUN, (run) => (isDictatedNumber(run) ? mask : run))
    .replace(LOCAL_NUMBER, (match) => (TIME_RANGE.test(match) ? match : mask));
}
