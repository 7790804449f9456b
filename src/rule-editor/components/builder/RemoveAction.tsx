import { View } from 'react-native';

import { Icon } from '@/components';

/** What a swiped row reveals. */
export function RemoveAction() {
  return (
    <View className="w-24 items-center justify-center bg-danger">
      <Icon name="trash-outline" tone="inverse" />
    </View>
  );
}
