import { View } from 'react-native';

import { AppText } from '@/components';
import type { NamedItem } from '@/naming/types';

import { ColoredName } from './ColoredName';

interface Props {
  item: NamedItem;
}

export function NameWithIssues({ item }: Props) {
  return (
    <View>
      <ColoredName item={item} />
      {item.error !== null && (
        <AppText variant="small" tone="danger">
          {item.error}
        </AppText>
      )}
      {item.warnings.length > 0 && (
        <AppText variant="small" tone="accent">
          {item.warnings.join(' · ')}
        </AppText>
      )}
    </View>
  );
}
