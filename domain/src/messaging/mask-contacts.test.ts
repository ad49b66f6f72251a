import fc from 'fast-check';
import { expect, test } from 'vitest';
import { maskContacts } from './mask-contacts';
import cases from './masking-cases.json';

const MASK = '••••••••••';
const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 2000 };

test.for(cases.contact)('masks only the contact details in $text', ({ text, hide, keep }) => {
  const maskedText = maskContacts(text);

  expect(hide.filter((part) => maskedText.includes(part))).toEqual([]);
  expect(keep.filter((part) => maskedText.includes(part))).toEqual(keep);
});

// The messages in this file are model-labelled. « and » enclose what must be masked.
test.for([
  'Manager («737-555-0182») opens at 7',
  'Suite 210 «512-555-0174» ask for Wren',
  '«512,555,0158» is my number',
  'my cell «512-555-O1O5» or the desk',
  'call «𝟓𝟏𝟐-𝟓𝟓𝟓-𝟎𝟏𝟗𝟒» please',
  'London cell «+44 20 7946 0958» this week',
  'ring «five one two triple five zero one one eight» after work',
  'Door code 4821, call «555-0157» if it fails',
  'Write «rené.dubois@example.com» about Friday',
  'my email is «wrenrdh@gmail» no dot needed',
  'reach me «orla dot fenwick at example dot org» anytime',
  'use «orlardh at gmail. com» for that',
])('masks %s', (labelledText) => {
  expect(maskContacts(labelledText.replace(/[«»]/g, ''))).toBe(labelledText.replace(/«.*?»/g, MASK));
});

test.for([
  ...cases.clean,
  'Look at chart. Net production is on page 2',
  'Huddle@8.am in the break room',
  'Patients at 800, 900, 1000',
  'Can I call you about the 900-1700 shift?',
  'Certificate RDA-1048823 is on file',
  'Lido 2% 1:100,000 and articaine 4% 1:200,000',
  'One or two patients may cancel, three at most',
])('leaves %s unchanged', (text) => {
  expect(maskContacts(text)).toBe(text);
});

const prefixes = fc.constantFrom(
  '',
  'call ',
  'cell:',
  '(',
  '\n',
  'at 8 ',
  'Suite 210 ',
  'TX 78701 ',
  '$52, ',
  'license ',
  '😀',
);
const suffixes = fc.constantFrom('', '.', ')', '!', '\n', ' or text', ', thanks', ' 8-5', ' 24/7', ' ext 203', '😀');

test('no ordinary ten-digit number survives', () => {
  const phoneNumbers = fc.stringMatching(
    /^((\+1[ .-]?|1[ .-])?(\([2-9]\d\d\)|[2-9]\d\d)[ .-]?\d{3}[ .-]?\d{4}|1?[2-9]\d{9})$/,
  );

  fc.assert(
    fc.property(prefixes, phoneNumbers, suffixes, (prefix, phoneNumber, suffix) => {
      expect(maskContacts(prefix + phoneNumber + suffix)).toBe(prefix + MASK + suffix);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no ordinary email address survives', () => {
  const emails = fc.stringMatching(
    /^\w{1,20}([.+'-]\w{1,12}){0,2}@([a-zA-Z\d]{1,12}[.-]){0,2}[a-zA-Z\d]{2,12}\.[a-z]{2,6}$/,
  );

  fc.assert(
    fc.property(prefixes, emails, suffixes, (prefix, email, suffix) => {
      expect(maskContacts(prefix + email + suffix)).toBe(prefix + MASK + suffix);
    }),
    { ...PROPERTY_OPTIONS, examples: [['', 'name@example.am', '']] },
  );
});
