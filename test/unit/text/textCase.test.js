import fc from 'fast-check';

import { convertCase, TEXT_CASES } from '@/lib/textCase';

import { mutateText } from './mutateText';

test.each([
  ['upper', 'straße, l’été', 'STRASSE, L’ÉTÉ'],
  ['lower', 'ΟΔΟΣ ÉTÉ', 'οδος été'],
  ['title', "DON'T stop, it’s élan", "Don't Stop, It’s Élan"],
  ['title', "the 2nd 'well-known' my_photo", "The 2nd 'Well-Known' My_Photo"],
  ['title', 'e\u0301te\u0301 𐐨𐐨', 'E\u0301te\u0301 𐐀𐐨'],
  [
    'sentence',
    'ONE TWO. él? "yes." next\nnew line',
    'One two. Él? "Yes." Next\nNew line',
  ],
  [
    'sentence',
    'see example.com for 3.5 stars',
    'See example.com for 3.5 stars',
  ],
  ['sentence', "NOW I KNOW I'M IN", "Now I know I'm in"],
  ['sentence', '3 APPLES. ¿qué?', '3 apples. ¿Qué?'],
  ['camel', 'Crème brûlée, à emporter', 'crèmeBrûléeÀEmporter'],
  ['camel', 'USER_ID\n  first-name ', 'userId\nfirstName'],
  ['snake', 'parseXMLFile utf8Decoder', 'parse_xml_file_utf8_decoder'],
  ['snake', "  Don't   stop! \r\nCafé au lait", "don't_stop\r\ncafé_au_lait"],
  ['snake', 'cafe\u0301Noir', 'cafe\u0301_noir'],
  ['kebab', 'IMG_0042 (4K) URLs', 'img-0042-4k-urls'],
  ['kebab', '東京\u3000タワー\t👍🏽', '東京-タワー-👍🏽'],
])('%s converts %j to %j', (textCase, text, expected) => {
  expect(convertCase(text, textCase)).toBe(expected);
});

test.each(TEXT_CASES)('%s keeps empty text empty', (textCase) => {
  expect(convertCase('', textCase)).toBe('');
});

test.each(TEXT_CASES)(
  '%s keeps the letters, apostrophes and line breaks of mutated text',
  (textCase) => {
    const extractContent = (text) =>
      text.toLowerCase().match(/[\p{L}\p{M}\d'’\r\n]/gu);
    const property = fc.property(
      mutateText("L’été isn't\r\nover. myXMLFile_2\n\nNoe\u0308l"),
      (text) => {
        expect(extractContent(convertCase(text, textCase))).toEqual(
          extractContent(text),
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  },
);
