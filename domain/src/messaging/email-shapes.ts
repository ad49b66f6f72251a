const { raw } = String;

const LETTER = raw`\wÀ-ÿ０-９Ａ-Ｚａ-ｚ`;
/** The lookbehind lets a match start only where a word does, which keeps the scan linear. */
const LOCAL_PART = raw`(?<![${LETTER}.'’+%-])[${LETTER}.'’+%-]+`;
/** A label stops before "-dot-". Otherwise a run of them could be split into labels in thousands of ways. */
const LABEL = raw`(?:(?![_-]\s?(?:dot|\.)\s?[_-])[${LETTER}-]){1,63}`;

/** "[at]", "(dot)", "-at-". */
function buildBracketedPattern(alternatives: string): string {
  return raw`\s{0,2}[[({<_-]\s?(?:${alternatives})\s?[\])}>_-]\s{0,2}`;
}

const AT_SIGN = raw`(?:\s{0,2}[@＠]\s{0,2}|${buildBracketedPattern('at|@')})`;
const SPELLED_DOT = raw`(?:\s(?:dot|period)\s|${buildBracketedPattern(raw`dot|\.`)})`;
const ANY_DOT = raw`(?:\s?[.．]\s?|,|${SPELLED_DOT})`;
const MAIL_PROVIDER = '(?:g ?mail|yahoo|hotmail|outlook|icloud|aol|protonmail)';
/** In "look at chart. Net production is up", the dot ends a sentence. */
const AT_WORD = raw`\sat\s(?:(?=${MAIL_PROVIDER})|(?!${LABEL}[.,]\s))`;
const COMMON_DOMAIN = raw`${LABEL}(?:(?:\.|${SPELLED_DOT})${LABEL}){0,3}(?:${ANY_DOT}(?:com|net|org|edu|gov)|(?:\.|${SPELLED_DOT})(?:co|io|us|me|biz|info|dental))`;

/** The lookahead excludes a time, as in "huddle@8.am". */
const PLAIN_ADDRESS = new RegExp(
  raw`${LOCAL_PART}[@＠](?![\d.]{2,6}[ap]m\b)(?:${LABEL}[.．]){1,8}[a-zａ-ｚ]{2,24}`,
  'gi',
);

const DISGUISED_ADDRESS = new RegExp(
  raw`${LOCAL_PART}(?:(?:${SPELLED_DOT}|\sunderscore\s)${LABEL}){0,3}(?:${AT_SIGN}|${AT_WORD})(?:${COMMON_DOMAIN}|${MAIL_PROVIDER})\b`,
  'gi',
);

/** In "the forms are at example.com", the word before "at" belongs to the sentence and the domain is a website. */
const WEBSITE_MENTION =
  /^(?:is|are|it|it['’]s|us|up|out|in|them|look|online|available|found|forms?|portal|(?:web)?site) at \S+$/i;

export function replaceEmailAddresses(text: string, mask: string): string {
  return text
    .replace(PLAIN_ADDRESS, mask)
    .replace(DISGUISED_ADDRESS, (match) => (WEBSITE_MENTION.test(match) ? match : mask));
}
