import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

/** useSyncExternalStore for a getSnapshot that builds a new array or object at each call. */
export function useShallowSnapshot<Snapshot>(
  subscribe: (listener: () => void) => () => void,
  getSnapshot: () => Snapshot,
): Snapshot {
  return useSyncExternalStore(subscribe, useShallow<void, Snapshot>(getSnapshot));
}
