import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState } from 'react';

import { AssetTypeDialog } from '@/components/settings/views/AssetTypeDialog';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePermission } from '@/contexts/SessionContext';
import { useLookups } from '@/hooks/useLookups';
import type { Position } from '@/types/api';

import { AssetFormScreen } from './AssetFormScreen';

export function NewAssetScreen({ initialCentre }: { initialCentre: Position | undefined }) {
  const hasAssetTypes = useLookups().asset_types.length > 0;
  const canAddType = usePermission('manage_settings');
  const [isAddingType, setIsAddingType] = useState(false);

  if (hasAssetTypes) {
    return <AssetFormScreen initialCentre={initialCentre} />;
  }
  return (
    <Screen title="New asset" hasBackButton layout="form" background="surface">
      <EmptyState
        icon={Shapes}
        title="Start with an asset type"
        message={`Every asset has a type, such as Column or Feeder pillar. ${canAddType ? 'Add the first one, then place your asset.' : 'Ask your administrator to add one.'}`}
      >
        {canAddType && <Button label="Add type" icon={Plus} onPress={() => setIsAddingType(true)} />}
      </EmptyState>
      {isAddingType && <AssetTypeDialog onClose={() => setIsAddingType(false)} />}
    </Screen>
  );
}
