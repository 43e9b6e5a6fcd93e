import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toAssetTypeOptions } from '@/components/asset-form/views/assetTypeOptions';
import { AssetTypeDialog } from '@/components/settings/views/AssetTypeDialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SelectField } from '@/components/ui/SelectField';
import { usePermission } from '@/contexts/SessionContext';
import { useLookups } from '@/hooks/useLookups';

interface AssetTypeChoiceProps {
  typeId: string | undefined;
  /** Receives undefined when the user starts to add a type. */
  onChange: (typeId: string | undefined) => void;
  error?: string;
}

export function AssetTypeChoice({ typeId, onChange, error }: AssetTypeChoiceProps) {
  const { asset_types } = useLookups();
  const canAddType = usePermission('manage_settings');
  const [isAddingType, setIsAddingType] = useState(false);

  function startAddingType() {
    onChange(undefined);
    setIsAddingType(true);
  }

  return (
    <View>
      {asset_types.length === 0 ? (
        <Banner
          tone={error ? 'danger' : 'primary'}
          title="No asset types yet"
          message={
            canAddType
              ? 'Add one for this file, such as Column.'
              : 'Ask your administrator to add one in Settings.'
          }
          action={canAddType ? { label: 'Add a type', onPress: startAddingType } : undefined}
        />
      ) : (
        <>
          <SelectField
            label="Asset type"
            options={toAssetTypeOptions(asset_types)}
            value={typeId}
            onChange={onChange}
            error={error}
          />
          {canAddType && (
            <Button
              label="Add a type"
              icon={Plus}
              variant="ghost"
              onPress={startAddingType}
              style={styles.addButton}
            />
          )}
        </>
      )}
      {isAddingType && <AssetTypeDialog onClose={() => setIsAddingType(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
