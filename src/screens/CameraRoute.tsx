import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import { PAGE_LIST_STATE } from '@/navigation/stackOptions';
import type { ScannerRoutes } from '@/navigation/types';
import { CameraScreen } from '@/scanner';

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
