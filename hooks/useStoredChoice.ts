import { useCallback, useEffect, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';

/** A device preference that is one of choices. It is choices[0] until another has been stored and read. */
export function useStoredChoice<Choice extends string>(
  name: string,
  choices: readonly Choice[],
): [Choice, (choice: Choice) => void] {
  const { keyValueStore } = useDependencies();
  const [storedValue, setStoredValue] = useState<string | null>(null);
  const storageKey = `preference:${name}`;

  // A preference that cannot be read or stored still applies until the app closes.
  useEffect(() => {
    keyValueStore.getItem(storageKey).then(setStoredValue, () => {});
  }, [keyValueStore, storageKey]);

  const setChoice = useCallback(
    (choice: Choice) => {
      setStoredValue(choice);
      keyValueStore.setItem(storageKey, choice).catch(() => {});
    },
    [keyValueStore, storageKey],
  );

  return [choices.find((choice) => choice === storedValue) ?? choices[0], setChoice];
}
