import { act, render, screen } from '@testing-library/react-native';
import { Linking, TurboModuleRegistry } from 'react-native';

// Only the native module is mocked, so the library's own URL routing runs.
const nativeModule = { shouldStartLoadWithLockIdentifier: jest.fn() };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) =>
    name === 'RNCWebViewModule' ? nativeModule : getEnforcing(name),
  );
const { WebPageView } = require('@/device/WebPageView');

const PAGE_URL = 'https://example.com/';
const callbacks = {
  onNavigate: jest.fn(),
  onProgress: jest.fn(),
  onLoadError: jest.fn(),
};

function getNativeProps() {
  return screen.root.queryAll((node) => node.type === 'RNCWebView')[0].props;
}

function emitNativeEvent(handlerName, nativeEvent) {
  const preventDefault = jest.fn();
  return act(() =>
    getNativeProps()[handlerName]({
      nativeEvent,
      persist: jest.fn(),
      preventDefault,
      isDefaultPrevented: () => preventDefault.mock.calls.length > 0,
    }),
  );
}

beforeEach(async () => {
  await render(
    <WebPageView
      url={PAGE_URL}
      shouldLoadUrl={(url) => url.startsWith('https:')}
      {...callbacks}
    />,
  );
});

test.each([
  [{ url: PAGE_URL, isTopFrame: true }, true],
  [{ url: 'about:srcdoc', isTopFrame: false }, true],
  [{ url: 'about:blank', isTopFrame: true }, false],
  [{ url: 'tel:555', isTopFrame: true }, false],
  [{ url: 'mailto:a@example.com', isTopFrame: false }, false],
  [{ url: 'intent://scan#Intent;end' }, false],
])('answers %j with %s and opens no app', async (request, expected) => {
  await emitNativeEvent('onShouldStartLoadWithRequest', {
    ...request,
    lockIdentifier: 1,
  });
  expect(nativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(
    expected,
    1,
  );
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('disables the features that bypass the URL check', () => {
  expect(getNativeProps()).toMatchObject({
    setSupportMultipleWindows: false,
    allowsLinkPreview: false,
    dataDetectorTypes: ['none'],
  });
});

test('uses a private session without camera access', () => {
  expect(getNativeProps()).toMatchObject({
    incognito: true,
    mediaCapturePermissionGrantType: 'deny',
  });
});

test('reports a navigation', async () => {
  const navigation = { url: PAGE_URL, canGoBack: true };
  await emitNativeEvent('onLoadingFinish', { ...navigation, title: 'Example' });
  expect(callbacks.onNavigate).toHaveBeenCalledWith(navigation);
});

test("reports a load error without the library's error view", async () => {
  await emitNativeEvent('onLoadingError', { description: 'Timed out' });
  expect(callbacks.onLoadError).toHaveBeenCalledWith('Timed out');
  expect(screen.queryByText('Error loading page')).toBeNull();
});
