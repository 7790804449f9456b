import { AppText, Card, Footnote, Notice, SelectableText } from '@/components';

import { getTextPreview } from '../textPreview';

interface Props {
  output: string;
  error: string | null;
}

export function ConversionResult({ output, error }: Props) {
  if (error !== null)
    return (
      <Notice
        tone="danger"
        title="This text cannot be converted"
        message={error}
      />
    );
  const preview = getTextPreview(output);
  return (
    <>
      {preview !== null && (
        <Footnote>Only the start is shown. Copy takes all of it.</Footnote>
      )}
      <Card>
        {output === '' ? (
          <AppText tone="faint">The result appears as you type.</AppText>
        ) : (
          <SelectableText text={preview ?? output} />
        )}
      </Card>
    </>
  );
}
