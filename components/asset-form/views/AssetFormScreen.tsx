import { useRouter } from 'expo-router';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { getAssetTypeIcon } from '@/components/assets/views/assetTypeIcon';
import { useShowOnMap } from '@/components/map/data/useShowOnMap';
import { PositionPicker } from '@/components/map/views/PositionPicker';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';
import { usePermission } from '@/contexts/SessionContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useGoBack } from '@/hooks/useGoBack';
import { useGpsFix } from '@/hooks/useGpsFix';
import { useLayout } from '@/hooks/useLayout';
import { useLookups } from '@/hooks/useLookups';
import { joinDetails } from '@/lib/format/text';
import type { Asset, Position } from '@/types/api';

import { useAssetForm } from '../data/useAssetForm';
import { AssetFormFooter } from './AssetFormFooter';
import { ComponentsSection } from './ComponentsSection';
import { DeleteAssetButton } from './DeleteAssetButton';
import { DetailsSection } from './DetailsSection';
import { PositionModal } from './PositionModal';
import { PositionSection } from './PositionSection';

interface AssetFormScreenProps {
  /** Without one, the form adds an asset. */
  storedAsset?: Asset;
  /** Where the map opens while the asset has no position. */
  initialCentre?: Position;
}

export function AssetFormScreen({ storedAsset, initialCentre }: AssetFormScreenProps) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const { asset_types } = useLookups();
  const canDelete = usePermission('delete_assets');
  const scrollRef = useRef<ScrollView>(null);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const assetForm = useAssetForm(storedAsset);
  const {
    form: { control, formState },
    assetType,
    selectType,
  } = assetForm;
  const { discardPrompt, allowLeaving } = useDiscardPrompt(formState.isDirty);
  const {
    field: { value, onChange: setPosition },
    fieldState,
  } = useController({ control, name: 'position' });
  const position = value ?? undefined;
  const gps = useGpsFix((fix) => setPosition({ ...fix, source: 'gps' }));
  const router = useRouter();
  const goBack = useGoBack();
  const { showAsset } = useShowOnMap();

  function placeOnMap({ lat, lng }: Position): void {
    gps.cancelFix();
    setPosition({ lat, lng, source: 'map' });
  }

  function leaveForm(assetId: string): void {
    allowLeaving();
    // A form that a link opened is the only screen, and showAsset alone would leave it beneath the map.
    if (storedAsset || !router.canGoBack()) {
      goBack();
    }
    if (!storedAsset) {
      showAsset(assetId);
    }
  }

  function showNextAsset(): void {
    assetForm.startNextAsset();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <View style={styles.panes}>
      <View style={isTablet ? styles.formPane : styles.fill}>
        <Screen
          title={storedAsset ? `Edit ${storedAsset.reference}` : 'New asset'}
          subtitle={storedAsset && joinDetails(assetType?.name, storedAsset.street)}
          hasBackButton
          layout="form"
          background="surface"
          scrollRef={scrollRef}
          footer={
            <AssetFormFooter
              assetForm={assetForm}
              onSaved={leaveForm}
              onAddAnother={storedAsset ? undefined : showNextAsset}
            />
          }
        >
          {!storedAsset && (
            <Section title="Type">
              <Row wraps style={styles.types}>
                {asset_types.map((option) => (
                  <Chip
                    key={option.id}
                    label={option.name}
                    icon={getAssetTypeIcon(option.icon)}
                    isSelected={option.id === assetType?.id}
                    onPress={() => selectType(option)}
                  />
                ))}
              </Row>
            </Section>
          )}
          <PositionSection
            position={position}
            error={fieldState.error?.message}
            gps={gps}
            onOpenMap={isTablet ? undefined : () => setIsMapOpen(true)}
          />
          <DetailsSection
            control={control}
            assetType={assetType}
            storedAsset={storedAsset}
            position={position}
          />
          <ComponentsSection control={control} storedAsset={storedAsset} />
          {storedAsset && canDelete && (
            <DeleteAssetButton asset={storedAsset} onDeleted={() => leaveForm(storedAsset.id)} />
          )}
        </Screen>
      </View>
      {isTablet && (
        <View style={styles.fill}>
          <PositionPicker
            value={position}
            initialCentre={initialCentre}
            accuracyMetres={position?.accuracyMetres}
            onChange={placeOnMap}
          />
        </View>
      )}
      {isMapOpen && (
        <PositionModal
          title="Position"
          initialPosition={position}
          initialCentre={initialCentre}
          onPick={placeOnMap}
          onClose={() => setIsMapOpen(false)}
        />
      )}
      {discardPrompt}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  formPane: { width: '55%', maxWidth: 480, borderRightWidth: 1, borderRightColor: colors.border },
  types: { rowGap: 0 },
}));
