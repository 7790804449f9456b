import { useRef } from 'react';
import { Keyboard, View } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  ProgressBar,
  ScreenLayout,
  ScrollContent,
  TextButton,
  TextField,
  useBackPress,
} from '@/components';
import { useServices, type WebPageHandle } from '@/services';

import { useWebPage } from '../hooks/useWebPage';
import type { UtilityScreenProps } from '../types';
import { UTILITIES } from '../utilityCatalog';

export function BrowserScreen({ onBack }: UtilityScreenProps) {
  const { WebPageView } = useServices();
  const { page, viewCallbacks, openAddress, setAddressText } = useWebPage();
  const viewRef = useRef<WebPageHandle>(null);
  const visibleUrl = page.loadError === null ? page.requestedUrl : null;
  const showPreviousPage = () => viewRef.current?.goBack();
  useBackPress(showPreviousPage, page.canGoBack);

  function submitAddress() {
    Keyboard.dismiss();
    openAddress();
  }

  return (
    <ScreenLayout
      title={UTILITIES.browser.title}
      subtitle={UTILITIES.browser.description}
      onBack={onBack}
      headerActions={
        <>
          <IconButton
            icon="arrow-undo-outline"
            label="Previous page"
            disabled={!page.canGoBack}
            onPress={showPreviousPage}
          />
          <IconButton
            icon="reload-outline"
            label="Reload"
            disabled={visibleUrl === null}
            onPress={() => viewRef.current?.reload()}
          />
        </>
      }
    >
      <View className="flex-row items-end gap-1 border-b border-line py-3 pl-4 pr-2">
        <View className="flex-1">
          <TextField
            label="Web address"
            placeholder="example.com"
            inputMode="url"
            returnKeyType="go"
            value={page.addressText}
            error={page.addressError}
            onChangeText={setAddressText}
            onSubmitEditing={submitAddress}
          />
        </View>
        <TextButton label="Go" onPress={submitAddress} />
      </View>
      {page.progress < 1 && (
        <ProgressBar label="Loading page" fraction={page.progress} />
      )}
      {visibleUrl !== null ? (
        <WebPageView
          key={page.requestCount}
          ref={viewRef}
          url={visibleUrl}
          {...viewCallbacks}
        />
      ) : (
        <ScrollContent>
          {page.loadError === null ? (
            <EmptyState
              icon="globe-outline"
              title="Type an address above"
              message="This is the only part of Nameleaf that uses the internet."
            />
          ) : (
            <EmptyState
              icon="cloud-offline-outline"
              title="You're offline"
              message={page.loadError}
            >
              <Button label="Try again" onPress={submitAddress} />
            </EmptyState>
          )}
        </ScrollContent>
      )}
    </ScreenLayout>
  );
}
