import { Pressable, View } from 'react-native';

import {
  AppText,
  DragHandle,
  StatusBadge,
  type DragControls,
} from '@/components';
import { RowThumbnail } from '@/imaging';
import type { NamedItem } from '@/naming/types';

import type { PreviewSource } from '../../types';
import { NameWithIssues } from '../NameWithIssues';

const BADGES = {
  ok: { label: 'OK', icon: 'checkmark', tone: 'success' },
  warning: { label: 'Check', icon: 'help-circle-outline', tone: 'accent' },
  conflict: { label: 'Conflict', icon: 'alert-circle', tone: 'danger' },
  invalid: { label: 'Invalid', icon: 'close-circle', tone: 'danger' },
} as const;

interface Props {
  item: NamedItem<PreviewSource>;
  /** Omitted when the order is fixed. */
  controls?: DragControls;
  onPress(): void;
}

export function PreviewRow({ item, controls, onPress }: Props) {
  const isOk = item.status === 'ok';
  const badge =
    isOk && item.warnings.length > 0 ? BADGES.warning : BADGES[item.status];
  return (
    <View className={isOk ? 'flex-row bg-card' : 'flex-row bg-danger-tint'}>
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-3 active:opacity-60"
      >
        <RowThumbnail request={item.image} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-1">
            <AppText
              variant="small"
              tone="faint"
              numberOfLines={2}
              className="w-24 grow"
            >
              {`${item.originalName} →`}
            </AppText>
            <StatusBadge {...badge} />
          </View>
          <NameWithIssues item={item} />
          {item.hasLocation && (
            <View className="items-start pt-1">
              <StatusBadge
                label="Has location"
                icon="location-outline"
                tone="note"
              />
            </View>
          )}
        </View>
      </Pressable>
      {controls ? (
        <DragHandle rowLabel={item.originalName} controls={controls} />
      ) : (
        <View className="w-3" />
      )}
    </View>
  );
}
