import type { TitleLine } from './parseTitleLine';

/** A person and a company can both precede the street. */
const MAX_RECIPIENT_LINE_COUNT = 2;

/** "Name · Street 1 · 12345 City", with any separator that OCR makes of "·". */
const RETURN_ADDRESS_PATTERN =
  /\p{L}\.?(?:,| [·•|*+.-]) [^\d]{3,40}\d.{0,8}\b\d{5} \p{L}/u;

/** The sender's one-line address, which is printed above the recipient's. */
export function isReturnAddress({ kind, cell }: TitleLine): boolean {
  return kind === 'name' && RETURN_ADDRESS_PATTERN.test(cell.text);
}

function introducesRecipient(line: TitleLine): boolean {
  return line.kind === 'recipientLabel' || isReturnAddress(line);
}

/** Gives the kind `recipient` to the names below a label such as "Bill to". */
export function markRecipient(paragraph: TitleLine[]): TitleLine[] {
  return paragraph.map((line, index) => {
    const precedingLines = paragraph
      .slice(0, index)
      .slice(-MAX_RECIPIENT_LINE_COUNT);
    return line.kind === 'name' && precedingLines.some(introducesRecipient)
      ? { ...line, kind: 'recipient' }
      : line;
  });
}
