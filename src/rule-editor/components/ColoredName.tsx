import { AppText } from '@/components';
import type { NamedItem } from '@/naming/types';

import { getBlockAppearance } from './blockAppearance';

interface Props {
  item: NamedItem;
}

export function ColoredName({ item }: Props) {
  return (
    <AppText variant="emphasis" tone="faint" testID="new-name">
      {item.parts.map((part) => (
        <AppText
          key={part.blockId}
          variant="emphasis"
          tone={getBlockAppearance(part.blockType).tone}
        >
          {part.text}
        </AppText>
      ))}
      {`.${item.extension}`}
    </AppText>
  );
}
