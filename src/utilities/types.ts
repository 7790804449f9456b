export type UtilityId = 'counter' | 'case' | 'url' | 'base64' | 'browser';

export interface UtilityScreenProps {
  onBack(): void;
}
