import type { IdSelection } from '@/hooks/useIdSelection';

import { Button } from './Button';

/** The header actions of a list that has a selection mode. */
export function SelectionButtons({
  selection,
  selectableIds,
}: {
  selection: IdSelection;
  selectableIds: string[];
}) {
  if (!selection.selectedIds) {
    return (
      selectableIds.length > 0 && (
        <Button label="Select" variant="ghost" onPress={() => selection.selectIds([])} />
      )
    );
  }
  return (
    <>
      <Button
        label={`Select ${selectableIds.length}`}
        variant="ghost"
        onPress={() => selection.selectIds(selectableIds)}
      />
      <Button label="Done" variant="ghost" onPress={selection.endSelection} />
    </>
  );
}
