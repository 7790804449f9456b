const LINE_BREAKS = '\\r\\n\\u2028\\u2029';
const CELL_DELIMITERS = '\\t,;，、；';
const ZERO_WIDTH_PATTERN = /[\u200B\u2060\uFEFF]/g;
const EMPTY_CELL_PATTERN = new RegExp(`[\\s${CELL_DELIMITERS}]`);

/** Splits at `delimiters`, except inside a cell that a spreadsheet quoted. */
function splitCells(text: string, delimiters: string): string[] {
  const quotedCell = ` *"(?:[^"]|"")*" *(?=[${delimiters}]|$)`;
  return text.match(new RegExp(`${quotedCell}|[^${delimiters}]+`, 'g')) ?? [];
}

/** Removes the delimiters that empty cells leave at both ends of a line. */
function trimEmptyCells(line: string): string {
  let start = 0;
  let end = line.length;
  while (start < end && EMPTY_CELL_PATTERN.test(line[start])) start++;
  while (end > start && EMPTY_CELL_PATTERN.test(line[end - 1])) end--;
  return line.slice(start, end);
}

function cleanCell(cell: string): string {
  const text = cell.trim();
  const quotedText = /^"((?:[^"]|"")*)"$/.exec(text)?.[1];
  return (quotedText?.replaceAll('""', '"') ?? text)
    .replace(/\s+/g, ' ')
    .trim();
}

/** One value per line or, when `text` has a single line, one per cell. */
export function parseListValues(text: string): string[] {
  const lines = splitCells(text.replace(ZERO_WIDTH_PATTERN, ''), LINE_BREAKS)
    .map(trimEmptyCells)
    .filter((line) => line !== '');
  const cells =
    lines.length === 1 ? splitCells(lines[0], CELL_DELIMITERS) : lines;
  return cells.map(cleanCell).filter((value) => value !== '');
}
