import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRouteProps, ScannerRoutes } from '@/navigation/types';
import { useStackOptions } from '@/navigation/useStackOptions';
import {
  CropScreen,
  PageListScreen,
  ScanExportScreen,
  ScanProvider,
  ScanResultScreen,
  ScanRuleScreen,
} from '@/scanner';

import { CameraRoute, PAGE_LIST_STATE } from './CameraRoute';

const Stack = createNativeStackNavigator<ScannerRoutes>();

export function ScannerRoute({
  navigation: rootNavigation,
}: RootRouteProps<'scanner'>) {
  const openHome = () => rootNavigation.popTo('home');
  const stackOptions = useStackOptions();
  return (
    <ScanProvider>
      {(hasStoredPages) => (
        <Stack.Navigator
          initialRouteName={hasStoredPages ? 'pages' : 'camera'}
          screenOptions={stackOptions}
        >
          <Stack.Screen name="camera" component={CameraRoute} />
          <Stack.Screen name="crop">
            {({ navigation, route: { params } }) => (
              <CropScreen
                pageId={params.pageId}
                onBack={navigation.goBack}
                onRetake={() =>
                  navigation.popTo('camera', { replacedPageId: params.pageId })
                }
                onAddPage={() => navigation.popTo('camera')}
                onFinish={() => navigation.reset(PAGE_LIST_STATE)}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="pages">
            {({ navigation }) => (
              <PageListScreen
                onBack={openHome}
                onAddPage={() => navigation.navigate('camera')}
                onCrop={(pageId) => navigation.navigate('crop', { pageId })}
                onExport={() => navigation.navigate('export')}
                onRecognize={(scanPages) =>
                  rootNavigation.navigate('ocr', { scanPages })
                }
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="export">
            {({ navigation }) => (
              <ScanExportScreen
                onBack={() => navigation.popTo('pages')}
                onEditRule={() => navigation.navigate('rule')}
                onResult={() => navigation.replace('result')}
              />
            )}
          </Stack.Screen>
          <Stack.Screen name="rule">
            {({ navigation }) => (
              <ScanRuleScreen onClose={() => navigation.popTo('export')} />
            )}
          </Stack.Screen>
          <Stack.Screen name="result">
            {({ navigation }) => (
              <ScanResultScreen
                onOpenExport={() => navigation.popTo('export')}
                onOpenPages={() => navigation.popTo('pages')}
                onDone={openHome}
              />
            )}
          </Stack.Screen>
        </Stack.Navigator>
      )}
    </ScanProvider>
  );
}
