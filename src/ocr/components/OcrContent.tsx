import { Button, ButtonRow, Chip, EmptyState, Notice } from '@/components';
import { formatCount } from '@/lib/format';
import { ImageSourceButtons, type ImageOrigin } from '@/picking';

import type { OcrOutcome } from '../types';
import { RecognizedTextSection } from './RecognizedTextSection';

interface Props {
  outcome: OcrOutcome | null;
  text: string;
  hasSources: boolean;
  onPick(origin: ImageOrigin): void;
  onRetry(): void;
}

export function OcrContent({
  outcome,
  text,
  hasSources,
  onPick,
  onRetry,
}: Props) {
  if (!outcome) {
    return (
      <EmptyState
        icon="text-outline"
        title={hasSources ? 'Not read yet' : 'Pick a photo of some text'}
        message="A page, a receipt, a sign or a screenshot. It is read on this device."
      >
        <ImageSourceButtons isPrimary={!hasSources} onPick={onPick} />
        {hasSources && <Button label="Try again" onPress={onRetry} />}
      </EmptyState>
    );
  }
  const causes = outcome.failures
    .map(({ name, reason }) => `${name}: ${reason}`)
    .join('\n');
  return (
    <>
      <ButtonRow>
        <ImageSourceButtons onPick={onPick} />
      </ButtonRow>
      {text === '' && (
        <EmptyState
          icon="search-outline"
          title="No text found"
          message={
            causes || 'Try a sharper, brighter photo, with the text upright.'
          }
        >
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      )}
      {text !== '' && causes !== '' && (
        <Notice
          tone="danger"
          title={`${formatCount(outcome.failures.length, 'page')} could not be read`}
          message={causes}
          actions={<Chip label="Try again" onPress={onRetry} />}
        />
      )}
      {text !== '' && <RecognizedTextSection text={text} />}
    </>
  );
}
