import { createInMemoryApi } from '@/dev/in-memory-api/createInMemoryApi';
import { createDemoState } from '@/dev/in-memory-api/demoState';
import type { Dependencies } from '@/services/dependencies';

import { createBrowserDependencies } from './createBrowserDependencies';

export function createInMemoryDependencies(): Dependencies {
  // Each page load starts the API afresh, so the cache and queue of the previous load no longer match it.
  localStorage.clear();
  return {
    ...createBrowserDependencies(location.origin),
    transport: createInMemoryApi(createDemoState()).transport,
  };
}
