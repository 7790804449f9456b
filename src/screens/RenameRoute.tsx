import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RenameRoutes, RootRouteProps } from '@/navigation/types';
import { useStackOptions } from '@/navigation/useStackOptions';
import {
  RenamePreviewScreen,
  RenameProvider,
  RenameResultScreen,
  RenameRuleScreen,
  SelectPhotosScreen,
} from '@/rename';

const Stack = createNativeStackNavigator<RenameRoutes>();

export function RenameRoute({
  navigation: rootNavigation,
  route,
}: RootRouteProps<'rename'>) {
  // Unlike goBack, popTo does the same when a double tap calls it twice.
  const openHome = () => rootNavigation.popTo('home');
  const stackOptions = useStackOptions();
  return (
    <RenameProvider historyId={route.params?.historyId}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="select">
          {({ navigation }) => (
            <SelectPhotosScreen
              onBack={openHome}
              onNext={() => navigation.navigate('rule')}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="rule">
          {({ navigation }) => (
            <RenameRuleScreen
              onBack={() => navigation.popTo('select')}
              onPreview={() => navigation.navigate('preview')}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="preview">
          {({ navigation }) => (
            <RenamePreviewScreen
              onBack={() => navigation.popTo('rule')}
              onResult={() => navigation.navigate('result')}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="result">
          {({ navigation }) => (
            <RenameResultScreen
              onOpenPreview={() => navigation.popTo('preview')}
              onOpenSelection={() => navigation.popTo('select')}
              onDone={openHome}
            />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </RenameProvider>
  );
}
