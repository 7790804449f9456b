import { ToolStack } from '@/navigation/ToolStack';
import type { RootRouteProps } from '@/navigation/types';
import { OcrScreen } from '@/ocr';

export function OcrRoute({ navigation, route }: RootRouteProps<'ocr'>) {
  const scanPages = route.params?.scanPages;
  return (
    <ToolStack
      onExit={() => navigation.popTo(scanPages ? 'scanner' : 'home')}
      renderTool={(props) => <OcrScreen scanPages={scanPages} {...props} />}
    />
  );
}
