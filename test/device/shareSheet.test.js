import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { shareSheet } from '@/device/shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILES = [
  { uri: 'file:///a%20%231.jpg', name: 'a #1.jpg', mimeType: 'image/jpeg' },
  { uri: 'file:///b.png', name: 'b.png', mimeType: 'image/png' },
];

test('shares one file through expo-sharing', async () => {
  expect(await shareSheet.shareFiles([FILES[0]])).toBe('shared');
  expect(shareAsync).toHaveBeenCalledWith(FILES[0].uri, {
    mimeType: 'image/jpeg',
  });
  expect(Share.open).not.toHaveBeenCalled();
});

test('shares several files in one sheet as encoded URLs', async () => {
  Share.open.mockResolvedValueOnce({ success: true });
  expect(await shareSheet.shareFiles(FILES)).toBe('shared');
  expect(Share.open.mock.calls).toEqual([
    [{ urls: [FILES[0].uri, FILES[1].uri], failOnCancel: false }],
  ]);
});

test.each([
  ['ios', 'dismissed'],
  ['android', 'shared'],
])('on %s, a cancelled result counts as %s', async (os, expected) => {
  Platform.OS = os;
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });
  expect(await shareSheet.shareFiles(FILES)).toBe(expected);
});
