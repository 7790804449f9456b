import type { RootRouteProps } from '@/navigation/types';
import { UtilityListScreen } from '@/utilities';

export function UtilityListRoute({ navigation }: RootRouteProps<'utilities'>) {
  return (
    <UtilityListScreen
      onBack={() => navigation.popTo('home')}
      onOpen={(utilityId) => navigation.navigate('utility', { utilityId })}
    />
  );
}
