import Share from 'lucide-react-native/icons/share';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format/numbers';
import { joinDetails } from '@/lib/format/text';
import type { ImportResult } from '@/types/api';

import type { ImportDraft } from '../data/importRequests';
import { useExportFailedRows } from '../data/useExportFailedRows';
import { DividedList } from './DividedList';
import { importErrorMessages } from './importErrorMessages';

interface FailedRowsProps {
  title: string;
  draft: ImportDraft;
  result: ImportResult;
}

export function FailedRows({ title, draft, result }: FailedRowsProps) {
  const exportMutation = useExportFailedRows();
  if (result.failed_count === 0) {
    return null;
  }
  return (
    <Section
      title={joinDetails(title, formatNumber(result.failed_count))}
      color="danger"
      gap="sm"
      action={
        <Button
          label="Export"
          aria-label="Export failed rows"
          icon={Share}
          variant="ghost"
          isLoading={exportMutation.isPending}
          onPress={() => exportMutation.mutate(draft)}
        />
      }
    >
      <ErrorBanner error={exportMutation.error} messages={importErrorMessages} />
      <DividedList
        items={result.row_errors}
        renderItem={({ line, reference, reason }) => (
          <>
            <Text variant="bodyStrong">{joinDetails(`Row ${formatNumber(line)}`, reference)}</Text>
            <Text variant="caption" color="secondary">
              {reason}
            </Text>
          </>
        )}
      />
      <Text variant="caption" color="tertiary">
        The export has every failed row with its reason. Correct it and import it like any other file.
      </Text>
    </Section>
  );
}
