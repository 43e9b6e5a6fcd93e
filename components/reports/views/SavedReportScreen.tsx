import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/contexts/ToastContext';
import { useGoBack } from '@/hooks/useGoBack';
import { describeUnavailableFields, hasPeriod, subjectLabels } from '@/lib/reports/definition';
import type { SavedReport } from '@/types/api';

import { usePeriod } from '../data/usePeriod';
import { useDeleteReport } from '../data/useSavedReports';
import { ReportChips } from './PeriodControls';
import { ReportScreen } from './ReportScreen';

export function SavedReportScreen({ report }: { report: SavedReport }) {
  const router = useRouter();
  const selectedPeriod = usePeriod();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { id, name, definition, unavailable_fields } = report;
  const period = hasPeriod(definition.subject) ? selectedPeriod : undefined;
  const openEditor = () => router.push(`/report/edit/${id}`);
  const confirmDelete = () => setIsConfirmingDelete(true);

  return (
    <>
      {unavailable_fields.length > 0 ? (
        <Screen title={name} hasBackButton>
          <EmptyState
            icon={EyeOff}
            tone="warning"
            title="This report needs updating"
            message={`${describeUnavailableFields(report)} Edit and save the report to run it again.`}
          >
            <Button label="Delete" variant="dangerSoft" onPress={confirmDelete} />
            <Button label="Edit report" icon={Pencil} onPress={openEditor} />
          </EmptyState>
        </Screen>
      ) : (
        <ReportScreen
          // The sort order and open group belong to one definition.
          key={JSON.stringify(definition)}
          title={name}
          description={subjectLabels[definition.subject]}
          emptyMessage="Nothing matches this report."
          request={{ definition, layout: definition.layout, ...period?.range }}
          controls={
            <ReportChips period={period}>
              <Chip label="Edit" icon={Pencil} onPress={openEditor} />
              <Chip label="Duplicate" icon={Copy} onPress={() => router.push(`/report/new?copyOf=${id}`)} />
              <Chip label="Delete" icon={Trash} onPress={confirmDelete} />
            </ReportChips>
          }
        />
      )}
      {isConfirmingDelete && (
        <DeleteReportDialog report={report} onCancel={() => setIsConfirmingDelete(false)} />
      )}
    </>
  );
}

function DeleteReportDialog({ report, onCancel }: { report: SavedReport; onCancel: () => void }) {
  const goBack = useGoBack();
  const { showToast } = useToast();
  const deleteReport = useDeleteReport(report.id);

  function handleDeleted(): void {
    showToast({ message: 'Report deleted', tone: 'success' });
    goBack();
  }

  return (
    <ConfirmDialog
      title="Delete this report?"
      message={`“${report.name}” will be deleted for everyone. The records in it are not affected.`}
      confirmLabel="Delete report"
      isDestructive
      isLoading={deleteReport.isPending}
      onConfirm={() => deleteReport.mutate(undefined, { onSuccess: handleDeleted })}
      onCancel={onCancel}
    >
      <ErrorBanner error={deleteReport.error} />
    </ConfirmDialog>
  );
}
