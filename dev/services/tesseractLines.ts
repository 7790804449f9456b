import type { PSM, Worker } from 'tesseract.js';

import type { TextBlock } from '@/services/types';

const MIN_LINE_CONFIDENCE = 40;

export async function recognizeLines(
  worker: Worker,
  uri: string,
): Promise<TextBlock[]> {
  await worker.setParameters({ tessedit_pageseg_mode: '3' as PSM });
  const { data } = await worker.recognize(uri, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter(
      (line) =>
        line.confidence >= MIN_LINE_CONFIDENCE && line.text.trim() !== '',
    )
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      box: [x0, y0, x1 - x0, y1 - y0],
    }));
}
