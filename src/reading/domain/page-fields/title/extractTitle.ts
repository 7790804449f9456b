import type { PageField } from '@/naming/pageFieldTypes';

import { createPageField } from '../createPageField';
import { sumScores } from '../sumScores';
import { hasCategory } from '../text/createPhraseMatcher';
import { splitWords } from '../text/splitWords';
import type { Row } from '../types';
import { cleanTitle } from './cleanTitle';
import { convertToTitleCase } from './convertToTitleCase';
import { matchTitlePhrases } from './titleVocabulary';

const HEADER_ROW_COUNT = 8;
const TITLE_SCORES = { hasLegalForm: 4, hasTradeWord: 2, isDocumentType: -6 };

export function extractTitle(rows: Row[]): PageField {
  const cells = rows.slice(0, HEADER_ROW_COUNT).flat();
  return createPageField(
    cells.flatMap((cell, index) => {
      const name = cleanTitle(cell.text);
      const words = splitWords(name);
      if (words.length === 0) return [];
      const matches = matchTitlePhrases(words);
      const score =
        sumScores(TITLE_SCORES, {
          hasLegalForm: hasCategory(matches, 'legalForm'),
          hasTradeWord: hasCategory(matches, 'trade'),
          isDocumentType: hasCategory(matches, 'documentType'),
        }) - index;
      return {
        value: convertToTitleCase(name),
        score,
        isWellSupported: score > 0,
      };
    }),
  );
}
