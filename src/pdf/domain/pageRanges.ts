import { formatCount } from '@/lib/format';

export type PageRangeResult =
  { pages: number[]; error: null } | { pages: null; error: string };

const DASH_PATTERN = / ?[\p{Pd}−~] ?/gu;
const DELIMITER_PATTERN = /[ ,;、]/;
const RANGE_PATTERN = /^(\d+)(?:-(\d+))?$/;
const MAX_QUOTED_LENGTH = 24;

function splitRanges(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(DASH_PATTERN, '-')
    .split(DELIMITER_PATTERN)
    .filter((token) => token !== '');
}

function describeSyntaxError(token: string): string {
  const quotedToken = `“${token.slice(0, MAX_QUOTED_LENGTH)}”`;
  return /^[\d-]+$/.test(token)
    ? `${quotedToken} needs one page on each side of the dash, like 1-3`
    : `${quotedToken} is not a page number. Use numbers, like 1-3,5`;
}

function findBoundsError(
  first: number,
  last: number,
  pageCount: number,
): string | null {
  if (first === 0 || last === 0) return 'There is no page 0. Pages start at 1';
  if (first > last)
    return `${first}-${last} runs backwards. Write ${last}-${first}`;
  if (last > pageCount)
    return `There is no page ${last}. This PDF has ${formatCount(pageCount, 'page')}`;
  return null;
}

/** Parses text such as "1-3,5" into distinct page numbers in ascending order. */
export function parsePageRanges(
  text: string,
  pageCount: number,
): PageRangeResult {
  const ranges: [first: number, last: number][] = [];
  for (const token of splitRanges(text)) {
    const match = RANGE_PATTERN.exec(token);
    if (!match) return { pages: null, error: describeSyntaxError(token) };
    const first = Number(match[1]);
    const last = Number(match[2] ?? match[1]);
    const error = findBoundsError(first, last, pageCount);
    if (error !== null) return { pages: null, error };
    ranges.push([first, last]);
  }

  // Sorting first visits each page once, however much the ranges overlap.
  const pages: number[] = [];
  for (const [first, last] of ranges.sort(
    (left, right) => left[0] - right[0],
  )) {
    const firstNewPage = Math.max(first, (pages.at(-1) ?? 0) + 1);
    for (let page = firstNewPage; page <= last; page++) pages.push(page);
  }
  return { pages, error: null };
}

/** The inverse of `parsePageRanges`. `pages` is in ascending order. */
export function formatPageRanges(pages: number[]): string {
  const firstPages = pages.filter(
    (page, index) => pages[index - 1] !== page - 1,
  );
  const lastPages = pages.filter(
    (page, index) => pages[index + 1] !== page + 1,
  );
  return firstPages
    .map((first, index) =>
      first === lastPages[index] ? first : `${first}-${lastPages[index]}`,
    )
    .join(',');
}

export function listPageNumbers(pageCount: number): number[] {
  return Array.from({ length: pageCount }, (_, index) => index + 1);
}
