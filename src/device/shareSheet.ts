import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import type { SharedFile, ShareSheet } from '@/services/types';

import { withProviderErrors } from './providerErrors';

async function shareFiles(
  files: SharedFile[],
): Promise<'shared' | 'dismissed'> {
  if (files.length === 1) {
    await shareAsync(files[0].uri, { mimeType: files[0].mimeType });
    return 'shared';
  }
  const { success } = await Share.open({
    urls: files.map((file) => file.uri),
    failOnCancel: false,
  });
  // Android also reports a cancellation when the receiving app sets no result.
  return success || Platform.OS === 'android' ? 'shared' : 'dismissed';
}

export const shareSheet: ShareSheet = {
  shareFiles: withProviderErrors(shareFiles),
};
