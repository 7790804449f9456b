export const queryKeys = {
  history: ['history'],
  presets: ['presets'],
  settings: ['settings'],
  recognizedPage: (identity: unknown[]) => ['recognizedPage', ...identity],
  cacheSize: ['cacheSize'],
  cacheCleanup: ['cacheCleanup'],
  interruptedWrite: ['interruptedWrite'],
  scanDraft: ['scanDraft'],
  outputDirectory: (settingKey: string) => ['outputDirectory', settingKey],
  directoryNames: (uri: string | undefined) => ['directoryNames', uri],
  temporaryImages: ['temporaryImage'],
  temporaryImage: (identity: unknown[]) => ['temporaryImage', ...identity],
} as const;
