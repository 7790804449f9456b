export const queryKeys = {
  history: ['history'],
  presets: ['presets'],
  setting: (key: string) => ['setting', key],
  cacheSize: ['cacheSize'],
  interruptedWrite: ['interruptedWrite'],
  scanDraft: ['scanDraft'],
  outputDirectory: (settingKey: string) => ['outputDirectory', settingKey],
  directoryNames: (uri: string | undefined) => ['directoryNames', uri],
  temporaryImages: ['temporaryImage'],
  temporaryImage: (identity: unknown[]) => ['temporaryImage', ...identity],
} as const;
