import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAssetTypeIcon } from '@/components/assets/views/assetTypeIcon';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { DetailGrid } from '@/components/ui/DetailGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { useGoBack } from '@/hooks/useGoBack';
import { useLookups } from '@/hooks/useLookups';

import { settingsErrorMessages, useSettingsMutation } from '../data/useSettingsMutation';
import { AssetTypeDialog } from './AssetTypeDialog';
import { FieldList } from './FieldList';
import { SectionScreen } from './SectionScreen';

export function AssetTypeScreen({ id }: { id: string }) {
  const goBack = useGoBack();
  const { getAssetType, getFaultCode } = useLookups();
  const [isEditing, setIsEditing] = useState(false);
  const deleteMutation = useSettingsMutation({
    sendRequest: (api) => api.delete('/asset-types/{id}', { path: { id } }),
    successMessage: 'Asset type deleted',
    onSuccess: goBack,
  });

  const assetType = getAssetType(id);
  if (!assetType) {
    return (
      <SectionScreen title="Asset type" hasBackButton>
        <EmptyState icon={SearchX} title="This asset type no longer exists" />
      </SectionScreen>
    );
  }
  return (
    <SectionScreen
      title={assetType.name}
      subtitle="Asset type"
      hasBackButton
      actions={<Button label="Edit" icon={Pencil} variant="secondary" onPress={() => setIsEditing(true)} />}
    >
      <Card>
        <Row gap="lg">
          <IconTile icon={getAssetTypeIcon(assetType.icon)} tone="primary" isLarge />
          <View style={styles.details}>
            <DetailGrid
              columnCount={2}
              details={[
                {
                  label: 'Default fault',
                  value: getFaultCode(assetType.default_fault_code_id)?.label ?? 'Not set',
                },
                { label: 'Lighting', value: assetType.is_lighting ? 'Yes' : 'No' },
                { label: 'Latest reference', value: assetType.latest_reference ?? 'No assets yet' },
                { label: 'Feeder pillar', value: assetType.is_feeder_pillar ? 'Yes' : 'No' },
              ]}
            />
          </View>
        </Row>
      </Card>
      <FieldList assetType={assetType} />
      {assetType.latest_reference === undefined && (
        <DeleteButton
          label="Delete type"
          confirmTitle={`Delete ${assetType.name}?`}
          confirmMessage="The type and its custom fields will be deleted."
          onDelete={() => deleteMutation.mutateAsync()}
          errorMessages={settingsErrorMessages}
        />
      )}
      {isEditing && <AssetTypeDialog assetType={assetType} onClose={() => setIsEditing(false)} />}
    </SectionScreen>
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });
