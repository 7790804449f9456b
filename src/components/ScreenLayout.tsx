import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from './ButtonRow';
import { FormScope } from './FormScope';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface Props extends ScreenHeaderProps {
  children: ReactNode;
  /** Buttons. */
  footer?: ReactNode;
  /** The open `Sheet`, if any. It covers the header and the footer too. */
  sheet?: ReactNode;
}

export function ScreenLayout({
  children,
  footer,
  sheet,
  ...headerProps
}: Props) {
  const bottomInset = { paddingBottom: useSafeAreaInsets().bottom };
  return (
    <View className="flex-1 bg-page">
      <View className="flex-1" aria-hidden={Boolean(sheet)} collapsable={false}>
        <FormScope>
          <ScreenHeader {...headerProps} />
          <View role="main" className="w-full max-w-content flex-1 self-center">
            {children}
          </View>
          {footer ? (
            <View
              role="contentinfo"
              className="border-t border-line bg-bar"
              style={bottomInset}
            >
              <View className="w-full max-w-content self-center px-4 py-3">
                <ButtonRow>{footer}</ButtonRow>
              </View>
            </View>
          ) : (
            <View style={bottomInset} />
          )}
        </FormScope>
      </View>
      {sheet}
    </View>
  );
}
