import { PointsMap } from '@/components/map/views/PointsMap';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLayout } from '@/hooks/useLayout';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import { ConnectionError } from '@/services/api/errors';

import { countWrittenAssets, type ImportDraft } from '../data/importRequests';
import type { ImportFlow, ImportPreview } from '../data/useImportFlow';
import { ChangeList } from './ChangeList';
import { FailedRows } from './FailedRows';
import { importErrorMessages } from './importErrorMessages';
import { OutcomeCounts } from './OutcomeCounts';
import { QuestionList } from './QuestionList';
import { StepScreen } from './StepScreen';

const conflictOptions = [
  { value: false, label: 'Keep current values' },
  { value: true, label: 'Use the file’s values' },
];

interface PreviewStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
  preview: ImportPreview;
}

export function PreviewStep({ flow, draft, preview }: PreviewStepProps) {
  const { isTablet } = useLayout();
  const { result } = preview;
  const validRowCount = countWrittenAssets(result) + result.unchanged_count;
  const openColumnsStep = () => flow.openStep('columns');
  useHardwareBack(openColumnsStep);

  return (
    <StepScreen
      title="Preview"
      subtitle={
        flow.applyMutation.error instanceof ConnectionError
          ? 'The import may still finish. Repeating it is safe.'
          : 'Nothing has been imported yet'
      }
      onBack={openColumnsStep}
      stepLabel="Preview"
      secondPane={
        <>
          {validRowCount > 0 && (
            <Section
              title={joinDetails(
                'On the map',
                result.points.length < validRowCount && `a sample of ${formatNumber(result.points.length)}`,
              )}
              gap="sm"
            >
              <PointsMap points={result.points} height={isTablet ? 320 : 240} />
            </Section>
          )}
          <FailedRows title="Rows not ready" draft={preview.draft} result={result} />
          {result.changes.length > 0 && (
            <Section title={`Updates · ${formatCount(result.updated_count, 'asset')}`} gap="sm">
              <ChangeList changes={result.changes} />
            </Section>
          )}
        </>
      }
      footer={
        <>
          <ErrorBanner
            error={flow.previewMutation.error ?? flow.applyMutation.error}
            messages={importErrorMessages}
          />
          <PreviewAction flow={flow} draft={draft} preview={preview} />
        </>
      }
    >
      <OutcomeCounts result={result} isPreview />
      <QuestionList
        preview={preview}
        mapping={draft.mapping}
        onChange={(mapping) => flow.updateDraft({ mapping })}
      />
      {result.conflict_count > 0 && (
        <Section
          title={`Changed since the last import · ${formatNumber(result.conflict_count)}`}
          color="warning"
          gap="sm"
        >
          <Text variant="caption" color="secondary">
            Work or an edit has changed these values, so the file may be out of date.
          </Text>
          <SegmentedControl
            label="Changed values"
            options={conflictOptions}
            value={draft.overwritesConflicts}
            onChange={(overwritesConflicts) => flow.updateDraft({ overwritesConflicts })}
          />
          <ChangeList changes={result.conflicts} />
        </Section>
      )}
    </StepScreen>
  );
}

/** Only a draft that has been previewed can be imported. */
function PreviewAction({ flow, draft, preview }: PreviewStepProps) {
  const { result } = preview;
  const assetCount = countWrittenAssets(result);
  if (draft !== preview.draft) {
    return (
      <Button
        label="Update the preview"
        isLoading={flow.previewMutation.isPending}
        onPress={() => flow.requestPreview(draft)}
      />
    );
  }
  if (assetCount === 0) {
    return result.failed_count > 0 ? (
      <Banner
        tone="warning"
        title="Nothing to import yet"
        message="Answer any questions above, check the columns, or correct the file."
      />
    ) : (
      <Banner tone="success" title="Nothing to import" message="This file would not change any asset." />
    );
  }
  const skippedText = result.failed_count > 0 ? `, skip ${formatCount(result.failed_count, 'row')}` : '';
  return (
    <Button
      label={`Import ${formatCount(assetCount, 'asset')}${skippedText}`}
      onPress={() => flow.applyMutation.mutate(preview)}
    />
  );
}
