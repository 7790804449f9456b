import fc from 'fast-check';

import { UserFacingError } from '@/lib/errors';
import {
  decodeBase64Text,
  encodeBase64Text,
} from '@/utilities/domain/base64Codec';
import { decodeUrlText, encodeUrlText } from '@/utilities/domain/urlCodec';

import { runWithHermesBuiltIns } from './runWithHermesBuiltIns';
import { mutateText } from '../text/mutateText';

describe.each([
  ['URL', encodeUrlText, decodeUrlText],
  ['Base64', encodeBase64Text, decodeBase64Text],
])('the %s codec', (_name, encodeText, decodeText) => {
  test('round-trips any Unicode text with only the built-ins of Hermes', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(runWithHermesBuiltIns(() => decodeText(encodeText(text)))).toBe(
        text,
      );
    });
    const examples = [['\ufeffBOM'], [' a+b %41 %u0041\r\n\0'], ['é東👨‍👩‍👧']];
    fc.assert(property, { seed: 1, numRuns: 1000, examples });
  });

  test('rejects an unpaired surrogate', () => {
    expect(() => encodeText('a\ud83d')).toThrow('half of an emoji');
  });

  test('decodes mutated input or throws a user-facing error', () => {
    const property = fc.property(
      mutateText(encodeText('Déjà vu? 東京 👍🏽')),
      (text) => {
        try {
          expect(decodeText(text)).not.toBe('');
        } catch (error) {
          expect(error).toBeInstanceOf(UserFacingError);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('encodeUrlText escapes reserved and non-ASCII characters', () => {
  expect(encodeUrlText('a b&c=é/+')).toBe('a%20b%26c%3D%C3%A9%2F%2B');
});

test.each([
  ['caf%c3%a9', 'café'],
  ['a+b', 'a+b'],
  ['東京%20%2520', '東京 %20'],
])('decodeUrlText(%j) returns %j', (text, expected) => {
  expect(decodeUrlText(text)).toBe(expected);
});

test.each([
  ['100%', '“%” is not a complete code'],
  ['a%20b%2', '“%2” is not a complete code'],
  ['%zz', '“%zz” is not a complete code'],
  ['caf%E9', 'not UTF-8 text'],
  ['%F0%9F', 'not UTF-8 text'],
])('decodeUrlText(%j) throws "%s"', (text, message) => {
  expect(() => decodeUrlText(text)).toThrow(message);
});

test("encodeBase64Text agrees with Node's encoder", () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(encodeBase64Text(text)).toBe(Buffer.from(text).toString('base64'));
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['missing padding', 'w6k', 'é'],
  ['partial padding', 'YQ=', 'a'],
  ['line breaks and spaces', ' aGVs\r\nbG8=\n', 'hello'],
  ['a byte order mark', '\ufeffYQ==', 'a'],
  ['the URL-safe alphabet', 'Pz8_Pj4-', '???>>>'],
])('decodeBase64Text accepts %s', (_name, text, expected) => {
  expect(decodeBase64Text(text)).toBe(expected);
});

test.each([
  ['aGV*sbG8=', '“*” is not part of Base64'],
  ['aGVs😀', '“😀” is not part of Base64'],
  ['aGVs\u200bbG8=', 'An invisible character'],
  ['YQ==YQ==', 'only appear at the end'],
  ['aGVsb', 'cut off or has one character too many'],
  ['/9j/4AAQ', 'its bytes are not text'],
])('decodeBase64Text(%j) throws "%s"', (text, message) => {
  expect(() => decodeBase64Text(text)).toThrow(message);
});
