import type { UtilityId, UtilityScreenProps } from '../types';
import { BrowserScreen } from './BrowserScreen';
import { ConverterScreen } from './ConverterScreen';
import { CounterScreen } from './CounterScreen';

interface Props extends UtilityScreenProps {
  utilityId: UtilityId;
}

export function UtilityScreen({ utilityId, onBack }: Props) {
  if (utilityId === 'counter') return <CounterScreen onBack={onBack} />;
  if (utilityId === 'browser') return <BrowserScreen onBack={onBack} />;
  return <ConverterScreen utilityId={utilityId} onBack={onBack} />;
}
