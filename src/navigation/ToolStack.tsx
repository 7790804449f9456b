import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { ResultScreen, type JobResult, type ToolScreenProps } from '@/saving';

import type { ToolRoutes } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<ToolRoutes>();

interface Props {
  onExit(): void;
  renderTool(props: ToolScreenProps): ReactNode;
}

/** The routes of a tool that is one screen followed by the result. */
export function ToolStack({ onExit, renderTool }: Props) {
  const [result, setResult] = useState<JobResult | null>(null);
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="tool">
        {({ navigation }) =>
          renderTool({
            onBack: onExit,
            onResult(jobResult) {
              setResult(jobResult);
              navigation.navigate('result');
            },
          })
        }
      </Stack.Screen>
      <Stack.Screen name="result">
        {({ navigation }) =>
          result && (
            <ResultScreen
              result={result}
              onBack={() => navigation.popTo('tool')}
              onDone={onExit}
            />
          )
        }
      </Stack.Screen>
    </Stack.Navigator>
  );
}
