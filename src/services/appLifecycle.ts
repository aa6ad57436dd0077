/** `inactive` is iOS only: the app is visible but under the app switcher or a system prompt. */
export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (state: AppLifecycleState) => void): () => void;
}
