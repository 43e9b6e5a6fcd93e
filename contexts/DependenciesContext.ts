import { createContext, use } from 'react';

import type { Dependencies } from '@/services/dependencies';

export const DependenciesContext = createContext<Dependencies | undefined>(undefined);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies was called outside DependenciesContext');
  }
  return dependencies;
}
