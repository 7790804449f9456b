export * from './domain/settings';
export { useNamingDefaults } from './hooks/useNamingDefaults';
export { useSaveSetting } from './hooks/useSaveSetting';
export { useSetting, useSettingsReady } from './hooks/useSetting';
export type * from './types';
