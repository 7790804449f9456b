import type { FallbackProps } from 'react-error-boundary';

import {
  Button,
  EmptyState,
  Footnote,
  ScreenLayout,
  ScrollContent,
} from '@/components';
import { getErrorMessage } from '@/lib/errors';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <ScreenLayout
      title="Nameleaf"
      subtitle="Something went wrong"
      footer={<Button label="Back to Home" onPress={resetErrorBoundary} />}
    >
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title="This screen stopped working"
          message="Your originals, saved files and any unfinished scan are safe."
        />
        <Footnote>{getErrorMessage(error)}</Footnote>
      </ScrollContent>
    </ScreenLayout>
  );
}
