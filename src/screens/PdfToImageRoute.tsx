import { ToolStack } from '@/navigation/ToolStack';
import type { RootRouteProps } from '@/navigation/types';
import { PdfToImageScreen } from '@/pdf-to-image';

export function PdfToImageRoute({ navigation }: RootRouteProps<'pdfToImage'>) {
  return (
    <ToolStack
      onExit={() => navigation.popTo('home')}
      renderTool={(props) => <PdfToImageScreen {...props} />}
    />
  );
}
