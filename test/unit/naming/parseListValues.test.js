import fc from 'fast-check';

import { parseListValues } from '@/naming/domain/parseListValues';

test.each([
  ['a,b , c,', ['a', 'b', 'c']],
  ['a; b', ['a', 'b']],
  ['a\tb\r\n', ['a', 'b']],
  ['\uFEFFa\r\n\r\n  \r\nb\r\n', ['a', 'b']],
  ['a\rb', ['a', 'b']],
  ['a,\nb,\n,,\n', ['a', 'b']],
  ['red, large\nblue, small', ['red, large', 'blue, small']],
  ['"red, large",blue', ['red, large', 'blue']],
  ['"two\nlines"\n"12"" pipe"', ['two lines', '12" pipe']],
  ['12" pipe\n14" pipe', ['12" pipe', '14" pipe']],
  ['007\n1e3', ['007', '1e3']],
  [' \n,', []],
])('parseListValues(%j) returns %j', (text, expected) => {
  expect(parseListValues(text)).toEqual(expected);
});

test('no arrangement of delimiters and quotes loses or reorders a letter', () => {
  const getLetters = (text) => text.replace(/[^abc]/g, '');
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom(...'abc",;\t\r\n '),
        maxLength: 40,
        size: 'max',
      }),
      (text) => {
        expect(getLetters(parseListValues(text).join())).toBe(getLetters(text));
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
