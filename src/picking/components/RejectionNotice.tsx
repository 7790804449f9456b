import { View } from 'react-native';

import { AppText, Notice } from '@/components';
import { formatCount } from '@/lib/format';

import type { Rejection } from '../types';

interface Props {
  rejections: Rejection[];
}

/** Lists each reason once, with the files that it applies to. */
export function RejectionNotice({ rejections }: Props) {
  if (rejections.length === 0) return null;
  const reasons = [...new Set(rejections.map((rejection) => rejection.reason))];
  return (
    <Notice
      tone="danger"
      title={`${formatCount(rejections.length, 'file was', 'files were')} not added`}
    >
      {reasons.map((reason) => (
        <View key={reason} className="pt-1">
          <AppText variant="smallEmphasis" numberOfLines={6}>
            {rejections
              .filter((rejection) => rejection.reason === reason)
              .map((rejection) => rejection.name)
              .join(', ')}
          </AppText>
          <AppText variant="small" tone="danger">
            {reason}
          </AppText>
        </View>
      ))}
    </Notice>
  );
}
