import type { Ref } from 'react';

export interface WebPageHandle {
  goBack(): void;
  reload(): void;
}

export interface WebPageNavigation {
  url: string;
  canGoBack: boolean;
}

export interface WebPageViewProps {
  ref?: Ref<WebPageHandle>;
  url: string;
  /** Called before each navigation. False blocks it without opening any app. */
  shouldLoadUrl(url: string): boolean;
  onNavigate(navigation: WebPageNavigation): void;
  /** `fraction` runs from 0 to 1. */
  onProgress(fraction: number): void;
  onLoadError(description: string): void;
}
