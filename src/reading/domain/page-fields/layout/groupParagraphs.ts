import type { Cell, Row } from '../types';
import { areStacked } from './cellGeometry';

/** Groups cells that follow each other in one column, such as an address. */
export function groupParagraphs(rows: Row[]): Cell[][] {
  const paragraphs: Cell[][] = [];
  for (const row of rows) {
    for (const cell of row) {
      const paragraph = paragraphs.find((cells) => {
        const lastCell = cells[cells.length - 1];
        return !row.includes(lastCell) && areStacked(lastCell, cell);
      });
      if (paragraph) paragraph.push(cell);
      else paragraphs.push([cell]);
    }
  }
  return paragraphs;
}
