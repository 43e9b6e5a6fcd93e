export const MAX_SELECTION_SIZE = 2000;

export class SelectionLimitError extends Error {
  override readonly name = 'SelectionLimitError';
}

export function assertSelectionSize(assetCount: number): void {
  if (assetCount > MAX_SELECTION_SIZE) {
    throw new SelectionLimitError(`assetCount is ${assetCount}, maximum is ${MAX_SELECTION_SIZE}`);
  }
}
