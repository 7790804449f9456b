import type { RootRouteProps } from '@/navigation/types';
import { SettingsScreen } from '@/settings';

export function SettingsRoute({ navigation }: RootRouteProps<'settings'>) {
  return <SettingsScreen onBack={() => navigation.popTo('home')} />;
}
