import type { ReactNode } from 'react';

import { AssetPickerMap } from '@/components/map/views/AssetPickerMap';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { formatCount } from '@/lib/format/numbers';
import type { AssetSummary } from '@/types/api';

interface AffectedAssetsStepProps {
  assets: AssetSummary[];
  canContinue: boolean;
  onChange: (assets: AssetSummary[]) => void;
  onContinue: () => void;
  onBack: () => void;
  children: ReactNode;
}

export function AffectedAssetsStep({
  assets,
  canContinue,
  onChange,
  onContinue,
  onBack,
  children,
}: AffectedAssetsStepProps) {
  useHardwareBack(onBack);
  return (
    <Screen
      title="Affected assets"
      subtitle="Tap or loop two or more assets, or tap a feeder pillar for its whole circuit."
      layout="fill"
      onBack={onBack}
      footer={
        <Button
          label={assets.length > 0 ? `Continue with ${formatCount(assets.length, 'asset')}` : 'Continue'}
          disabled={!canContinue}
          onPress={onContinue}
        />
      }
    >
      <AssetPickerMap selectedAssets={assets} onChange={onChange} />
      {children}
    </Screen>
  );
}
