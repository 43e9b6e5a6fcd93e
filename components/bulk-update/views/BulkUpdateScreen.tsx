import { useState } from 'react';
import { View } from 'react-native';

import { useSelectedAssets } from '@/components/selection/data/useSelectedAssets';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDiscardPrompt } from '@/components/ui/useDiscardPrompt';
import { spacing } from '@/constants/design/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useLayout } from '@/hooks/useLayout';
import type { BulkBatch } from '@/types/api';

import { useBulkForm } from '../data/useBulkForm';
import { useBulkSteps } from '../data/useBulkSteps';
import { BatchList } from './BatchList';
import { BulkChangeSection } from './BulkChangeSection';
import { BulkFilterSection } from './BulkFilterSection';
import { BulkFooter } from './BulkFooter';
import { BulkPreviewDetails } from './BulkPreviewDetails';
import { BulkResult } from './BulkResult';
import { BulkSelectionSection } from './BulkSelectionSection';
import { UndoBatchDialog } from './UndoBatchDialog';

const tabOptions = [
  { value: 'new', label: 'New update' },
  { value: 'recent', label: 'Recent updates' },
] as const;

/** Updates the map's selection if usesSelection is set and there is one, and otherwise offers a filter. */
export function BulkUpdateScreen({ usesSelection }: { usesSelection: boolean }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const mapSelection = useSelectedAssets();
  // Fixed on entry, so that a selection that empties cannot turn the update into one of every asset.
  const [selectedAssets] = useState(usesSelection && mapSelection.length > 0 ? mapSelection : undefined);
  const bulkForm = useBulkForm(selectedAssets);
  const steps = useBulkSteps();
  const { step } = steps;
  const [tab, setTab] = useState<'new' | 'recent'>('new');
  const [batchToUndo, setBatchToUndo] = useState<BulkBatch>();
  const { discardPrompt } = useDiscardPrompt(bulkForm.form.formState.isDirty && step.name !== 'result');
  const hasTabs = !isTablet && step.name === 'form';
  const isShowingBatches = hasTabs && tab === 'recent';
  const isPreview = step.name === 'preview';

  return (
    <View style={styles.panes}>
      <Screen
        title={isPreview ? 'Preview' : 'Bulk update'}
        subtitle={isPreview ? 'Nothing has changed yet' : undefined}
        hasBackButton
        onBack={isPreview ? steps.showForm : undefined}
        layout={isShowingBatches ? 'fill' : 'form'}
        toolbar={
          hasTabs && <SegmentedControl label="View" options={tabOptions} value={tab} onChange={setTab} />
        }
        footer={!isShowingBatches && <BulkFooter form={bulkForm.form} steps={steps} />}
      >
        {isShowingBatches && <BatchList onUndo={setBatchToUndo} />}
        {step.name === 'form' && !isShowingBatches && (
          <View style={styles.form}>
            {selectedAssets ? (
              <BulkSelectionSection assets={selectedAssets} />
            ) : (
              <BulkFilterSection {...bulkForm} />
            )}
            <BulkChangeSection {...bulkForm} />
          </View>
        )}
        {isPreview && (
          <BulkPreviewDetails update={step.update} preview={step.preview} onBack={steps.showForm} />
        )}
        {step.name === 'result' && (
          <BulkResult batch={step.batch} onUndo={() => setBatchToUndo(step.batch)} />
        )}
      </Screen>
      {isTablet && (
        <View style={styles.batchPane}>
          <Screen title="Recent updates" layout="fill" background="surface">
            <BatchList onUndo={setBatchToUndo} />
          </Screen>
        </View>
      )}
      {batchToUndo && (
        <UndoBatchDialog
          batch={batchToUndo}
          onUndone={steps.refreshResult}
          onClose={() => setBatchToUndo(undefined)}
        />
      )}
      {discardPrompt}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  batchPane: { width: '40%', maxWidth: 400, borderLeftWidth: 1, borderLeftColor: colors.border },
  form: { gap: spacing.xl },
}));
