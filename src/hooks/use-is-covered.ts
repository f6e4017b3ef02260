import { createContext, use } from 'react';

export const IsCoveredContext = createContext(false);

/** Returns true under the lock or another cover. */
export function useIsCovered(): boolean {
  return use(IsCoveredContext);
}
