import { useState } from 'react';

export interface IdSelection {
  /** Undefined unless the list is in selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Enters selection mode with exactly these ids. */
  selectIds: (ids: string[]) => void;
  toggleId: (id: string) => void;
  endSelection: () => void;
}

export function useIdSelection(): IdSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  return {
    selectedIds,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    toggleId: (id) =>
      setSelectedIds((currentIds) => {
        const nextIds = new Set(currentIds);
        return nextIds.delete(id) ? nextIds : nextIds.add(id);
      }),
    endSelection: () => setSelectedIds(undefined),
  };
}
