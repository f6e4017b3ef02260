import { createContext, use } from 'react';

export const RelaunchContext = createContext<(() => Promise<void>) | null>(null);

/** Returns a function that closes the library and the store, and runs the app's startup again. */
export function useRelaunch(): () => Promise<void> {
  const relaunch = use(RelaunchContext);
  if (!relaunch) throw new Error('useRelaunch requires a RelaunchContext provider');
  return relaunch;
}
