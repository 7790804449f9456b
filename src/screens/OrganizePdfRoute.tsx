import { ToolStack } from '@/navigation/ToolStack';
import type { RootRouteProps } from '@/navigation/types';
import { OrganizePdfScreen } from '@/organize-pdf';

export function OrganizePdfRoute({
  navigation,
}: RootRouteProps<'organizePdf'>) {
  return (
    <ToolStack
      onExit={() => navigation.popTo('home')}
      renderTool={(props) => <OrganizePdfScreen {...props} />}
    />
  );
}
