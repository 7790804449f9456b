import Constants from 'expo-constants';
import { useState } from 'react';

import {
  ConfirmSheet,
  IconTile,
  RowContent,
  RowGroup,
  ScreenLayout,
  ScrollContent,
  Section,
} from '@/components';
import { useClearHistory } from '@/history';

import { CacheSection } from './CacheSection';
import { HistorySection } from './HistorySection';
import { NamingDefaultsSection } from './NamingDefaultsSection';

interface Props {
  onBack(): void;
}

export function SettingsScreen({ onBack }: Props) {
  const clearHistory = useClearHistory();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ScreenLayout
      title="Settings"
      subtitle="Defaults, storage and history"
      onBack={onBack}
      sheet={
        isConfirming && (
          <ConfirmSheet
            isDestructive
            title="Clear history?"
            message="The list of recent jobs is emptied. Your files and presets stay."
            confirmLabel="Clear"
            onConfirm={clearHistory}
            onClose={() => setIsConfirming(false)}
          />
        )
      }
    >
      <ScrollContent>
        <NamingDefaultsSection />
        <CacheSection />
        <HistorySection onClearHistory={() => setIsConfirming(true)} />
        <Section title="About">
          <RowGroup>
            <RowContent
              leading={<IconTile icon="leaf-outline" tone="note" />}
              title={`Nameleaf ${Constants.expoConfig?.version}`}
              description="No account, no upload. Everything happens on this device."
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </ScreenLayout>
  );
}
