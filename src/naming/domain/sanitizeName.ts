import type { NamePart } from '../types';
import { joinParts, shortenParts } from './shortenName';

// Besides separators and controls: lone surrogates, which UTF-8 cannot encode,
// and bidirectional overrides, which can disguise the extension.
const FORBIDDEN_PATTERN =
  /[/\\:*?"<>|\p{Cc}\p{Cs}\u2028-\u202E\u2066-\u2069]/gu;

// Windows reserves these before the first dot, whatever follows it.
const RESERVED_STEM_PATTERN =
  /^(?:CON|PRN|AUX|NUL|(?:COM|LPT)[1-9¹²³])(?= *(?:\.|$))/i;

export function replaceForbiddenCharacters(text: string): string {
  return text.replace(FORBIDDEN_PATTERN, '_').normalize('NFC');
}

/** Replaces the range `start` to `end` of the joined text of `parts`. */
function spliceParts(
  parts: NamePart[],
  start: number,
  end: number,
  replacement = '',
): NamePart[] {
  let partEnd = 0;
  return parts.map((part) => {
    const partStart = partEnd;
    partEnd += part.text.length;
    if (partEnd <= start || partStart >= end) return part;
    const head =
      partStart <= start
        ? part.text.slice(0, start - partStart) + replacement
        : '';
    return { ...part, text: head + part.text.slice(end - partStart) };
  });
}

function trimParts(parts: NamePart[]): NamePart[] {
  const stem = joinParts(parts);
  const withoutTrailingSpace = spliceParts(
    parts,
    stem.trimEnd().length,
    stem.length,
  );
  return spliceParts(
    withoutTrailingSpace,
    0,
    stem.length - stem.trimStart().length,
  );
}

function escapeSpecialStem(parts: NamePart[]): NamePart[] {
  const stem = joinParts(parts);
  // A leading dot would hide the file.
  if (stem.startsWith('.')) return spliceParts(parts, 0, 1, '_');
  const reservedLength = RESERVED_STEM_PATTERN.exec(stem)?.[0].length;
  if (!reservedLength) return parts;
  const lastIndex = reservedLength - 1;
  return spliceParts(parts, lastIndex, reservedLength, `${stem[lastIndex]}_`);
}

/** Expects `parts` that `replaceForbiddenCharacters` has already processed. */
export function sanitizeParts(
  parts: NamePart[],
  extension: string,
): NamePart[] {
  const cleanParts = escapeSpecialStem(trimParts(parts));
  const shortParts = shortenParts(cleanParts, extension);
  // Shortening can expose a space, a dot or a reserved stem.
  return shortParts === cleanParts
    ? cleanParts
    : escapeSpecialStem(trimParts(shortParts));
}

/** Whether `name` is one visible path segment. */
export function isSafeFileName(name: string): boolean {
  return /^[^.]/.test(name) && name.search(FORBIDDEN_PATTERN) === -1;
}
