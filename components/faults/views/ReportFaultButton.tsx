import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/constants/design/tokens';
import { faultSourceLabels } from '@/constants/labels';
import { useDependencies } from '@/contexts/DependenciesContext';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLookups } from '@/hooks/useLookups';
import { joinDetails } from '@/lib/format/text';

import { useFaultSource } from '../data/useFaultSource';
import { type ReportableAsset, useReportFault } from '../data/useReportFault';
import { FaultCodePicker } from './FaultCodePicker';

/** One tap reports the default fault of the asset's type. A long press or the chevron picks another. */
export function ReportFaultButton({ asset }: { asset: ReportableAsset }) {
  const styles = useStyles();
  const { haptics } = useDependencies();
  const { getAssetType, getFaultCode } = useLookups();
  const { source, setSource } = useFaultSource();
  const reportFault = useReportFault(asset);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const assetType = getAssetType(asset.type_id);
  const defaultCode = assetType && getFaultCode(assetType.default_fault_code_id);

  function openPicker(): void {
    haptics.signalSelection();
    setIsPickerOpen(true);
  }

  return (
    <View style={styles.button}>
      <Touchable
        onPress={() => (defaultCode ? reportFault({ faultCode: defaultCode, source }) : openPicker())}
        onLongPress={openPicker}
        style={styles.mainAction}
      >
        <Icon icon={TriangleAlert} color="onFill" />
        <View style={styles.labels}>
          <Text variant="bodyStrong" color="onFill">
            Report fault
          </Text>
          <Text variant="small" color="onFill" numberOfLines={1}>
            {joinDetails(
              defaultCode?.label,
              source === 'staff' ? 'hold for another fault' : faultSourceLabels[source],
            )}
          </Text>
        </View>
      </Touchable>
      <View style={styles.divider} />
      <IconButton
        icon={ChevronDown}
        label="Choose another fault"
        color="onFill"
        onPress={openPicker}
        style={styles.pickerAction}
      />
      {isPickerOpen && (
        <FaultCodePicker
          assetReference={asset.reference}
          source={source}
          onSourceChange={setSource}
          onPick={(faultCode, note) => {
            setIsPickerOpen(false);
            void reportFault({ faultCode, source, note });
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.danger.fill,
  },
  mainAction: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  labels: { flex: 1, paddingVertical: spacing.sm },
  divider: { width: 1, height: 28, opacity: 0.4, backgroundColor: colors.textOnFill },
  pickerAction: { width: 52, height: 56 },
}));
