import type { PropsWithChildren } from 'react';

import { AppText } from './AppText';

export function Footnote({ children }: PropsWithChildren) {
  return (
    <AppText variant="small" tone="faint" className="px-1">
      {children}
    </AppText>
  );
}
