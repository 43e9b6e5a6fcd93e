import Plus from 'lucide-react-native/icons/plus';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Section } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { usePermission } from '@/contexts/SessionContext';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useLookups } from '@/hooks/useLookups';
import { formatCount } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import {
  assignNewFields,
  listMappableFields,
  listUnmappedRequiredFields,
  listUnusedColumns,
} from '@/lib/import/columnMapping';
import type { ImportInspection } from '@/types/api';

import type { ImportDraft } from '../data/importRequests';
import type { ImportFlow } from '../data/useImportFlow';
import { ColumnList } from './ColumnList';
import { importErrorMessages } from './importErrorMessages';
import { MappingSummary } from './MappingSummary';
import { StepScreen } from './StepScreen';

interface ColumnsStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
  inspection: ImportInspection;
}

export function ColumnsStep({ flow, draft, inspection }: ColumnsStepProps) {
  const { asset_types, getAssetType } = useLookups();
  const canAddFields = usePermission('manage_settings');
  const { inspectMutation, previewMutation, updateDraft } = flow;
  const { file, typeId, mapping } = draft;
  const fields = listMappableFields(asset_types, typeId, mapping);
  const unusedColumns = listUnusedColumns(mapping, inspection.columns);
  const missingLabels = listUnmappedRequiredFields(mapping, fields).map(({ label }) => label);
  const importedCount = mapping.filter(({ target }) => target !== 'ignore').length;
  const openFileStep = () => flow.openStep('file');
  useHardwareBack(openFileStep);

  return (
    <StepScreen
      title="Match the columns"
      subtitle={joinDetails(file.name, formatCount(inspection.row_count, 'row'), getAssetType(typeId)?.name)}
      onBack={openFileStep}
      stepLabel="Columns"
      secondPane={
        <Section title={`Columns · ${importedCount} of ${mapping.length} imported`} gap="sm">
          <ColumnList
            columns={inspection.columns}
            mapping={mapping}
            fields={fields}
            canAddFields={canAddFields}
            onChange={(nextMapping) => updateDraft({ mapping: nextMapping })}
          />
        </Section>
      }
      footer={
        <>
          <ErrorBanner error={previewMutation.error} messages={importErrorMessages} />
          <Button
            label={previewMutation.isPending ? 'Checking every row' : 'Preview the import'}
            isLoading={previewMutation.isPending || inspectMutation.isPending}
            onPress={() => flow.requestPreview(draft)}
          />
        </>
      }
    >
      {inspection.sheet_names.length > 1 && (
        <SelectField
          label="Sheet"
          options={inspection.sheet_names.map((name) => ({ value: name, label: name }))}
          value={draft.sheetName}
          disabled={inspectMutation.isPending}
          onChange={(sheetName) => inspectMutation.mutate({ file, typeId, sheetName })}
        />
      )}
      <ErrorBanner error={inspectMutation.error} messages={importErrorMessages} />
      <MappingSummary draft={draft} onPrefixChange={(referencePrefix) => updateDraft({ referencePrefix })} />
      {missingLabels.length > 0 && (
        <Banner
          tone="warning"
          title="Required fields have no column"
          message={`New assets will fail without: ${missingLabels.join(', ')}.`}
        />
      )}
      {canAddFields && unusedColumns.length > 0 && (
        <Banner
          icon={Plus}
          message={`${formatCount(unusedColumns.length, 'column')} will be left out.`}
          action={{
            label: 'Add as new fields',
            onPress: () => updateDraft({ mapping: assignNewFields(mapping, unusedColumns) }),
          }}
        />
      )}
    </StepScreen>
  );
}
