import { expect, test } from 'vitest';
import { formatOutput } from './format-output';

test('nested values are indented', () => {
  const licenses = [{ state: 'TX', expiresOn: null, files: [{ id: 'a', fileName: 'front.jpg' }] }];

  expect(formatOutput(licenses).split('\n')).toEqual([
    '- state: TX',
    '  expiresOn: (none)',
    '  files:',
    '    - id: a',
    '      fileName: front.jpg',
  ]);
});

test('a list of one item starts on its own line', () => {
  expect(formatOutput({ uploadIds: ['a'] })).toBe('uploadIds:\n  - a');
});

test.for([
  ['an escape sequence', '\u001b[2J', '\\u001b[2J'],
  ['a C1 control sequence', '\u009b2J', '\\u009b2J'],
  ['a carriage return', 'a\rb', 'a\\u000db'],
  ['a right-to-left override', '\u202egpj.exe', '\\u202egpj.exe'],
])('%s is printed as text', ([, body, expected]) => {
  expect(formatOutput({ body })).toBe(`body: ${expected}`);
});

test('accents and emoji are unchanged', () => {
  expect(formatOutput({ body: 'José 👩‍⚕️' })).toBe('body: José 👩‍⚕️');
});

test('a line break cannot start another field', () => {
  expect(formatOutput({ body: 'Hi\nisFromStaff: true' })).toBe('body:\n  | Hi\n  | isFromStaff: true');
});
