import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { HomeRoute } from '@/screens/HomeRoute';

import type { RootRoutes } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootRoutes>();

/** Each tool and its libraries are evaluated only when the tool first opens. */
export function RootStack() {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="home" component={HomeRoute} />
      <Stack.Screen
        name="settings"
        getComponent={() => require('@/screens/SettingsRoute').SettingsRoute}
      />
      <Stack.Screen
        name="rename"
        getComponent={() => require('@/screens/RenameRoute').RenameRoute}
      />
      <Stack.Screen
        name="scanner"
        getComponent={() => require('@/screens/ScannerRoute').ScannerRoute}
      />
      <Stack.Screen
        name="ocr"
        getComponent={() => require('@/screens/OcrRoute').OcrRoute}
      />
      <Stack.Screen
        name="imageToPdf"
        getComponent={() =>
          require('@/screens/ImageToPdfRoute').ImageToPdfRoute
        }
      />
      <Stack.Screen
        name="pdfToImage"
        getComponent={() =>
          require('@/screens/PdfToImageRoute').PdfToImageRoute
        }
      />
      <Stack.Screen
        name="organizePdf"
        getComponent={() =>
          require('@/screens/OrganizePdfRoute').OrganizePdfRoute
        }
      />
      <Stack.Screen
        name="utilities"
        getComponent={() =>
          require('@/screens/UtilityListRoute').UtilityListRoute
        }
      />
      <Stack.Screen
        name="utility"
        getComponent={() => require('@/screens/UtilityRoute').UtilityRoute}
      />
    </Stack.Navigator>
  );
}
