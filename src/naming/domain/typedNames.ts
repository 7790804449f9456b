import type { NamingDefaults } from '@/preferences/types';

import type { BlockType, NamePart } from '../types';
import { replaceForbiddenCharacters, sanitizeParts } from './sanitizeName';
import { joinParts } from './shortenName';

/** Removes a typed extension, so that appending it does not double it. */
export function stripTypedExtension(text: string, extension: string): string {
  const spellings = extension === 'jpg' ? 'jpe?g' : extension;
  return text
    .trim()
    .replace(new RegExp(`(\\.${spellings})+$`, 'i'), '')
    .trim();
}

function createPart(blockType: BlockType, text: string): NamePart {
  return {
    blockId: blockType,
    blockType,
    text: replaceForbiddenCharacters(text),
  };
}

function buildFileName(
  text: string,
  suffixParts: NamePart[],
  extension: string,
): string {
  const stem = stripTypedExtension(text, extension);
  if (stem === '') return '';
  const parts = sanitizeParts(
    [createPart('text', stem), ...suffixParts],
    extension,
  );
  return `${joinParts(parts)}.${extension}`;
}

/** The file name for a typed name, or an empty string when `text` has no stem. */
export function createFileName(text: string, extension: string): string {
  return buildFileName(text, [], extension);
}

/** Like `createFileName`, with a number padded so that all pages sort in order. */
export function createPageFileName(
  text: string,
  extension: string,
  { pageNumber, pageCount }: { pageNumber: number; pageCount: number },
  { separator, padWidth }: NamingDefaults,
): string {
  const digits = String(pageNumber).padStart(
    Math.max(padWidth, String(pageCount).length),
    '0',
  );
  return buildFileName(
    text,
    [createPart('separator', separator), createPart('counter', digits)],
    extension,
  );
}
