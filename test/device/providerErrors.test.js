import { withProviderErrors } from '@/device/providerErrors';

test.each([
  [
    'an Android exception',
    "Call to function 'DocumentStorage.createDocument' has been rejected.\n→ Caused by: java.io.FileNotFoundException: Quota exceeded",
    'Quota exceeded',
  ],
  [
    'nested Java class names',
    'java.lang.IllegalStateException: Failed to touch a.jpg: java.io.IOException: Disk full',
    'Failed to touch a.jpg: Disk full',
  ],
  [
    'an iOS exception chain',
    "FunctionCallException: Calling the 'delete' function has failed (at ExpoModulesCore/Function.swift:9)\n→ Caused by: UnableToDeleteException: Unable to delete: read-only (at ExpoFileSystem/FileSystemPath.swift:46)",
    'Unable to delete: read-only',
  ],
  ['a stack trace', 'Decoding failed\n  at Decoder.run', 'Decoding failed'],
  ['a plain message', 'Access denied: a.jpg', 'Access denied: a.jpg'],
])('extracts the provider message from %s', async (_, message, expected) => {
  const cause = new Error(message);
  const runOperation = withProviderErrors(() => {
    throw cause;
  });
  await expect(runOperation()).rejects.toMatchObject({
    message: expected,
    cause,
  });
});
