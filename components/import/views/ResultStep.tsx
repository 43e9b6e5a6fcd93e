import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapIcon from 'lucide-react-native/icons/map';
import { View } from 'react-native';

import { useShowOnMap } from '@/components/map/data/useShowOnMap';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { formatCount } from '@/lib/format/numbers';
import type { ImportResult } from '@/types/api';

import { countWrittenAssets, type ImportDraft } from '../data/importRequests';
import { FailedRows } from './FailedRows';
import { OutcomeCounts } from './OutcomeCounts';
import { StepScreen } from './StepScreen';

interface ResultStepProps {
  draft: ImportDraft;
  result: ImportResult;
  onRestart: () => void;
}

export function ResultStep({ draft, result, onRestart }: ResultStepProps) {
  const { showBounds } = useShowOnMap();
  const { bounds, failed_count, conflict_count } = result;

  return (
    <StepScreen
      title="Import finished"
      subtitle={draft.file.name}
      hasBackButton
      stepLabel="Import"
      secondPane={failed_count > 0 && <FailedRows title="Failed rows" draft={draft} result={result} />}
      footer={
        <ButtonBar>
          <Button label="Import another" variant="secondary" onPress={onRestart} />
          {bounds && <Button label="Show on map" icon={MapIcon} onPress={() => showBounds(bounds)} />}
        </ButtonBar>
      }
    >
      <View>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={`${formatCount(countWrittenAssets(result), 'asset')} imported`}
          message={
            failed_count > 0
              ? `${formatCount(failed_count, 'row')} could not be imported.`
              : 'Every row of the file was read.'
          }
        />
      </View>
      <OutcomeCounts result={result} />
      {conflict_count > 0 && !draft.overwritesConflicts && (
        <Banner
          message={`Kept ${formatCount(conflict_count, 'value')} that work or an edit had changed since the last import.`}
        />
      )}
    </StepScreen>
  );
}
