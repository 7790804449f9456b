import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/design-system';

import { AppText } from './AppText';
import { FormScope } from './FormScope';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useBackPress } from './hooks/useBackPress';
import { useTapGuard } from './hooks/useTapGuard';
import { IconButton } from './IconButton';
import { SheetBackground } from './SheetBackground';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: 220 };

/** A modal bottom sheet that is open while mounted. */
export function Sheet({ title, onClose, children }: Props) {
  const insets = useSafeAreaInsets();
  useBackPress(onClose);
  useAnnouncement(title);
  // A field behind the sheet would otherwise keep receiving input.
  useEffect(() => Keyboard.dismiss(), []);
  const blockTouches = useTapGuard();
  useEffect(() => {
    blockTouches();
    return blockTouches;
  }, [blockTouches]);

  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 bg-scrim"
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0"
      />
      <View
        pointerEvents="box-none"
        className="w-full max-w-content flex-1 self-center"
        style={{ marginTop: insets.top + SCREEN_PADDING }}
      >
        <BottomSheet
          // The default makes the sheet one element and hides its controls.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={null}
          enablePanDownToClose
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="flex-row items-center pl-4 pr-1.5 pt-4">
              <AppText
                role="heading"
                variant="title"
                numberOfLines={2}
                className="flex-1"
              >
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <View
              className="gap-4 px-4 pt-2"
              style={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
            >
              <FormScope>{children}</FormScope>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}
