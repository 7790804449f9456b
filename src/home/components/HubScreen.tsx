import { View } from 'react-native';

import {
  AppText,
  IconButton,
  ScreenLayout,
  ScrollContent,
  Section,
} from '@/components';
import { TOOL_IDS, type ToolId } from '@/history';
import { InterruptedWriteNotice } from '@/saving';

import { RecentJobs } from './RecentJobs';
import { RenameCard } from './RenameCard';
import { ToolTile } from './ToolTile';

interface Props {
  onOpenTool(toolId: ToolId, historyId?: string): void;
  onOpenSettings(): void;
}

export function HubScreen({ onOpenTool, onOpenSettings }: Props) {
  return (
    <ScreenLayout
      title="Nameleaf"
      subtitle="Batch photo renamer"
      headerActions={
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={onOpenSettings}
        />
      }
    >
      <ScrollContent>
        <InterruptedWriteNotice />
        <AppText variant="hero" className="px-1 pt-1">
          {'Give every photo\n'}
          <AppText variant="hero" tone="accent">
            a name you can find.
          </AppText>
        </AppText>
        <RenameCard onPress={() => onOpenTool('rename')} />
        <Section title="Tools">
          <View className="flex-row flex-wrap gap-2.5">
            {TOOL_IDS.filter((toolId) => toolId !== 'rename').map((toolId) => (
              <ToolTile
                key={toolId}
                toolId={toolId}
                onPress={() => onOpenTool(toolId)}
              />
            ))}
          </View>
        </Section>
        <RecentJobs onOpenJob={(job) => onOpenTool(job.tool, job.id)} />
      </ScrollContent>
    </ScreenLayout>
  );
}
