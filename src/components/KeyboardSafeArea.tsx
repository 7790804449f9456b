import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FILL_STYLE = { flex: 1 };

/** Shrinks the whole app, since neither iOS nor edge-to-edge Android does. */
export function KeyboardSafeArea({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard may cover the padding that screens keep for the home bar.
      keyboardVerticalOffset={-insets.bottom}
      style={FILL_STYLE}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
