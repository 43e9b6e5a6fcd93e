import { useDependencies } from '@/contexts/DependenciesContext';
import { useToast } from '@/contexts/ToastContext';
import type { AssetSummary } from '@/types/api';

import { describeSelectionError } from './describeSelectionError';

type ToggleAsset = (asset: AssetSummary) => void;

/** Wraps toggleAsset with a haptic, and with a toast when it throws SelectionLimitError. */
export function useAssetToggle(toggleAsset: ToggleAsset): ToggleAsset {
  const { haptics } = useDependencies();
  const { showToast } = useToast();
  return (asset) => {
    try {
      toggleAsset(asset);
      haptics.signalSelection();
    } catch (error) {
      showToast({ tone: 'warning', message: describeSelectionError(error) });
    }
  };
}
