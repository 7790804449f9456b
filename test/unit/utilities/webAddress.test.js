import fc from 'fast-check';

import { UserFacingError } from '@/lib/errors';
import { isWebUrl, parseWebAddress } from '@/utilities/domain/webAddress';

import { mutateText } from '../text/mutateText';

test.each([
  ['example.com', 'https://example.com/'],
  ['  Example.com/A b\n', 'https://example.com/A%20b'],
  ['localhost:8080/x', 'https://localhost:8080/x'],
  ['example.com:8443', 'https://example.com:8443/'],
  ['[::1]:3000', 'https://[::1]:3000/'],
  ['//example.com', 'https://example.com/'],
  ['HTTP://example.com', 'http://example.com/'],
  ['https:/example.com', 'https://example.com/'],
  ['example.com/?next=tel:1', 'https://example.com/?next=tel:1'],
])('parseWebAddress(%j) returns %s', (text, expected) => {
  expect(parseWebAddress(text)).toBe(expected);
});

test.each([
  [' ', 'Enter a web address'],
  ['JavaScript:void(0)', 'not “javascript:” links'],
  ['file:///notes.txt', 'not “file:” links'],
  ['intent://scan#Intent;end', 'not “intent:” links'],
  ['mailto:info@example.com', 'not “mailto:” links'],
  ['tel:5550', 'not “tel:” links'],
  ['data:text/html,hello', 'not “data:” links'],
  ['com.example.app://open', 'not “com.example.app:” links'],
  ['photo renamer', 'can’t contain spaces'],
  ['https://exam ple.com', 'can’t contain spaces'],
  ['example.com\nexample.org', 'one address'],
  ['https://', 'not a web address'],
  ['example.com:99999', 'not a web address'],
  ['/sdcard/page.html', 'not a web address'],
])('parseWebAddress(%j) throws "%s"', (text, message) => {
  expect(() => parseWebAddress(text)).toThrow(message);
});

test.each([
  ['https://example.com/', true],
  ['HTTP://localhost:8080', true],
  ['about:blank', false],
  ['blob:https://example.com/1', false],
  ['javascript://https://example.com', false],
  ['httpsx://example.com', false],
  ['https://', false],
  ['example.com', false],
])('isWebUrl(%j) returns %s', (url, expected) => {
  expect(isWebUrl(url)).toBe(expected);
});

test.each(['https://example.com:8443/a?b#c', 'javascript:void(0)'])(
  'a mutation of %s is a web URL or a user-facing error',
  (address) => {
    const property = fc.property(mutateText(address), (text) => {
      try {
        expect(parseWebAddress(text)).toMatch(/^https?:\/\//);
      } catch (error) {
        expect(error).toBeInstanceOf(UserFacingError);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  },
);
