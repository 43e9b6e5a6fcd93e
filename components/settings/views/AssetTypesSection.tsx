import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import { useState } from 'react';
import { View } from 'react-native';

import { getAssetTypeIcon } from '@/components/assets/views/assetTypeIcon';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { useLookups } from '@/hooks/useLookups';
import { formatCount } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';

import { AssetTypeDialog } from './AssetTypeDialog';
import { SectionScreen, type SectionScreenProps } from './SectionScreen';

export function AssetTypesSection(props: SectionScreenProps) {
  const router = useRouter();
  const { asset_types } = useLookups();
  const [isAdding, setIsAdding] = useState(false);

  return (
    <SectionScreen
      subtitle="What you look after"
      actions={<Button label="Add type" icon={Plus} onPress={() => setIsAdding(true)} />}
      {...props}
    >
      {asset_types.length === 0 && (
        <EmptyState
          icon={Shapes}
          title="No asset types yet"
          message="Add a type for each kind of thing you look after, from columns and feeder pillars to manholes and trees."
        />
      )}
      <View>
        {asset_types.map(({ id, name, icon, is_lighting, is_feeder_pillar, fields }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={joinDetails(
              is_lighting && 'Lighting',
              is_feeder_pillar && 'Supplies circuits',
              formatCount(fields.length, 'custom field'),
            )}
            icon={getAssetTypeIcon(icon)}
            tone="primary"
            hasChevron
            hasDivider
            onPress={() => router.push(`/settings/asset-type/${id}`)}
          />
        ))}
      </View>
      {isAdding && <AssetTypeDialog onClose={() => setIsAdding(false)} />}
    </SectionScreen>
  );
}
