/** iOS reports `inactive` during system prompts and in the app switcher. Android never does. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Returns a function that removes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
