import Trash from 'lucide-react-native/icons/trash';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useAsset } from '@/hooks/useAsset';

import { AssetFormScreen } from './AssetFormScreen';

export function EditAssetScreen({ assetId }: { assetId: string }) {
  const assetQuery = useAsset(assetId);

  if (assetQuery.data && assetQuery.data.status !== 'removed') {
    return <AssetFormScreen key={assetId} storedAsset={assetQuery.data} />;
  }
  return (
    <Screen title="Edit asset" hasBackButton layout="form" background="surface">
      <QueryContent query={assetQuery}>
        {() => (
          <EmptyState
            icon={Trash}
            tone="neutral"
            title="This asset has been deleted"
            message="Its history is kept, but it can no longer be edited."
          />
        )}
      </QueryContent>
    </Screen>
  );
}
