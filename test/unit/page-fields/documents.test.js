import { extractPageFields } from '@/reading/domain/page-fields/extractPageFields';

import { FRENCH_DOCUMENTS } from './documents/france';
import { GERMAN_DOCUMENTS } from './documents/germany';
import { SPANISH_DOCUMENTS } from './documents/spain';
import { UK_DOCUMENTS } from './documents/unitedKingdom';
import { US_FULL_PAGES } from './documents/usFullPages';
import { US_RECEIPTS } from './documents/usReceipts';
import { layOutPage } from './layOutPage';

const LAYOUTS = [
  ['a box per column', {}],
  ['a box per line', { joinsColumns: true }],
  ['a 3° rotation', { rotationDegrees: 3 }],
  ['a -7° rotation', { rotationDegrees: -7 }],
  ['a 90° rotation', { rotationDegrees: 90 }],
  ['a -88° rotation', { rotationDegrees: -88 }],
  [
    'a box per line and a 5° rotation',
    { joinsColumns: true, rotationDegrees: 5 },
  ],
];

describe.each([
  ['US', 'monthFirst', [...US_RECEIPTS, ...US_FULL_PAGES]],
  ['UK', 'dayFirst', UK_DOCUMENTS],
  ['German', 'dayFirst', GERMAN_DOCUMENTS],
  ['French', 'dayFirst', FRENCH_DOCUMENTS],
  ['Spanish', 'dayFirst', SPANISH_DOCUMENTS],
])('%s', (_, dateOrder, documents) => {
  describe.each(documents)('$name', ({ text, expected }) => {
    test.each(LAYOUTS)('is read with %s', (_, layoutOptions) => {
      const { title, date, total } = extractPageFields(
        layOutPage(text, layoutOptions),
        dateOrder,
      );

      expect({
        title: title.value,
        date: date.value,
        total: total.value,
      }).toEqual(expected);
    });

    test('gives the same fields for blocks in reverse order', () => {
      expect(extractPageFields(layOutPage(text).reverse(), dateOrder)).toEqual(
        extractPageFields(layOutPage(text), dateOrder),
      );
    });
  });
});
