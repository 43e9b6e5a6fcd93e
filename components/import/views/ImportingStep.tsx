import FileUp from 'lucide-react-native/icons/file-up';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/design/tokens';
import { formatCount, formatNumber } from '@/lib/format/numbers';

import { useProcessedRowCount } from '../data/useProcessedRowCount';
import { StepScreen } from './StepScreen';

/** The part of the progress bar that sending the file fills. */
const UPLOAD_SHARE = 0.2;

interface ImportingStepProps {
  fileName: string;
  rowCount: number;
  uploadedFraction: number;
}

export function ImportingStep({ fileName, rowCount, uploadedFraction }: ImportingStepProps) {
  const processedRowCount = Math.min(useProcessedRowCount(), rowCount);
  const fraction = uploadedFraction * UPLOAD_SHARE + (processedRowCount / rowCount) * (1 - UPLOAD_SHARE);
  const isUploading = uploadedFraction < 1 && processedRowCount === 0;

  return (
    <StepScreen title="Importing" subtitle={fileName} stepLabel="Import">
      <EmptyState
        icon={FileUp}
        title="Importing your assets"
        message="They are saved together, and appear on the map when the import ends."
      >
        <View style={styles.progress}>
          <ProgressBar label="Import progress" fraction={fraction} />
          <Text variant="captionStrong" color="secondary" style={styles.status}>
            {isUploading
              ? 'Sending the file'
              : `${formatNumber(processedRowCount)} of ${formatCount(rowCount, 'row')}`}
          </Text>
        </View>
      </EmptyState>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: 260, gap: spacing.sm },
  status: { textAlign: 'center' },
});
