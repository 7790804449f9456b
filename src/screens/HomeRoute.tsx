import type { ToolId } from '@/history';
import { HubScreen } from '@/home';
import type { RootRouteProps } from '@/navigation/types';

export function HomeRoute({ navigation }: RootRouteProps<'home'>) {
  function openTool(toolId: ToolId, historyId?: string) {
    if (toolId === 'rename') navigation.navigate('rename', { historyId });
    else navigation.navigate(toolId);
  }

  return (
    <HubScreen
      onOpenTool={openTool}
      onOpenSettings={() => navigation.navigate('settings')}
    />
  );
}
