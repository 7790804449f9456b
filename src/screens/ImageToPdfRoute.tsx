import { ImageToPdfScreen } from '@/image-to-pdf';
import { ToolStack } from '@/navigation/ToolStack';
import type { RootRouteProps } from '@/navigation/types';

export function ImageToPdfRoute({ navigation }: RootRouteProps<'imageToPdf'>) {
  return (
    <ToolStack
      onExit={() => navigation.popTo('home')}
      renderTool={(props) => <ImageToPdfScreen {...props} />}
    />
  );
}
