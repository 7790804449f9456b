export interface OperatingSystem {
  openSettings(): Promise<void>;
  isOnline(): Promise<boolean>;
  /**
   * Routes the system back action to `handler` instead of the navigator. The
   * most recent handler wins. Returns the function that unsubscribes it.
   */
  interceptBackPress(handler: () => void): () => void;
}
