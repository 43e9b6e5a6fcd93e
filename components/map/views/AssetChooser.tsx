import { View } from 'react-native';

import { AssetRow } from '@/components/assets/views/AssetRow';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { formatCount } from '@/lib/format/numbers';
import type { AssetSummary } from '@/types/api';

/** An import with one placeholder position for many rows can stack thousands of assets. */
const MAX_ROW_COUNT = 50;

interface AssetChooserProps {
  assets: AssetSummary[];
  /** Makes the rows checkboxes, for a chooser that stays open while the user ticks them. */
  selectedIds?: ReadonlySet<string>;
  onChoose: (asset: AssetSummary) => void;
  onClose: () => void;
}

/** Asks which asset a tap meant. */
export function AssetChooser({ assets, selectedIds, onChoose, onClose }: AssetChooserProps) {
  const shownAssets = assets.slice(0, MAX_ROW_COUNT);
  const instruction = selectedIds ? 'Tick the ones to select' : 'Choose the one to open';
  return (
    <Dialog
      title={`${formatCount(assets.length, 'asset')} here`}
      subtitle={
        assets.length > MAX_ROW_COUNT
          ? `Showing the first ${MAX_ROW_COUNT}. Search to find another.`
          : instruction
      }
      footer={selectedIds && <Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <View>
        {shownAssets.map((asset, index) => (
          <AssetRow
            key={asset.id}
            asset={asset}
            isChecked={selectedIds?.has(asset.id)}
            hasDivider={index < shownAssets.length - 1}
            onPress={() => onChoose(asset)}
          />
        ))}
      </View>
    </Dialog>
  );
}
