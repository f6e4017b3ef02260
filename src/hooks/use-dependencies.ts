import { createContext, use } from 'react';

import type { StoreDependencies } from '@/store/dependencies';

export const DependenciesContext = createContext<StoreDependencies | null>(null);

/** Returns the services and the library, for work that is not a query or a mutation. */
export function useDependencies(): StoreDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}
