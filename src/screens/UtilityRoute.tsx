import type { RootRouteProps } from '@/navigation/types';
import { UtilityScreen } from '@/utilities';

export function UtilityRoute({ navigation, route }: RootRouteProps<'utility'>) {
  return (
    <UtilityScreen
      utilityId={route.params.utilityId}
      onBack={() => navigation.popTo('utilities')}
    />
  );
}
