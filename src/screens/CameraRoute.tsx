import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ScannerRoutes } from '@/navigation/types';
import { CameraScreen } from '@/scanner';

/** The page list with nothing under it, so that Back leads Home. */
export const PAGE_LIST_STATE = { routes: [{ name: 'pages' as const }] };

export function CameraRoute({
  navigation,
  route,
}: NativeStackScreenProps<ScannerRoutes, 'camera'>) {
  const isFocused = useIsFocused();

  function openCrop(pageId: string) {
    navigation.setParams({ replacedPageId: undefined });
    navigation.navigate('crop', { pageId });
  }

  return (
    <CameraScreen
      isFocused={isFocused}
      replacedPageId={route.params?.replacedPageId}
      onBack={navigation.goBack}
      onCrop={openCrop}
      onFinish={() => navigation.reset(PAGE_LIST_STATE)}
    />
  );
}
