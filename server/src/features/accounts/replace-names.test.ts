import { expect, test } from 'vitest';
import { replaceNames } from './replace-names';

test.for([
  { fullNames: ['Ana Lee'], text: 'ANA  LEE opens, ana lee closes', expected: 'X opens, X closes' },
  { fullNames: ["Renée O'Núñez"], text: 'For Renée O’Núñez.', expected: 'For X.' },
  { fullNames: ['Ana (Annie) Lee'], text: 'Ana (Annie) Lee', expected: 'X' },
  { fullNames: ['Ana Lee', 'Ana Lee-Ortiz'], text: 'Ana Lee-Ortiz, once Ana Lee', expected: 'X, once X' },
  { fullNames: ['Ana Lee'], text: 'Diana Lee and Ana Leeds', expected: 'Diana Lee and Ana Leeds' },
  { fullNames: ['May Park'], text: 'Park in the back until May', expected: 'Park in the back until May' },
  { fullNames: ['***'], text: '*** Side door ***', expected: '*** Side door ***' },
])('replacing $fullNames in $text gives $expected', ({ fullNames, text, expected }) => {
  expect(replaceNames(text, fullNames, 'X')).toBe(expected);
});
