import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonBar } from '@/components/ui/ButtonBar';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/lib/format/numbers';
import { MAX_PAGE_SIZE } from '@/lib/reports/document';

import type { ReportActions } from '../data/useReportActions';

interface ReportActionButtonsProps {
  actions: ReportActions;
  rowCount: number;
}

export function ReportActionButtons({ actions, rowCount }: ReportActionButtonsProps) {
  const { exportPdf, exportCsv, showOnMap } = actions;
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);
  return (
    <>
      <ButtonBar>
        <Button
          label="Map"
          aria-label="Show on map"
          variant="secondary"
          icon={MapIcon}
          isLoading={showOnMap.isPending}
          onPress={showOnMap.mutate}
        />
        <Button
          label="CSV"
          aria-label="Export CSV"
          variant="secondary"
          icon={FileSpreadsheet}
          isLoading={exportCsv.isPending}
          onPress={exportCsv.mutate}
        />
        <Button
          label="Export PDF"
          icon={Share}
          isLoading={exportPdf.isPending}
          onPress={rowCount > MAX_PAGE_SIZE ? () => setIsLimitDialogOpen(true) : exportPdf.mutate}
        />
      </ButtonBar>
      {isLimitDialogOpen && (
        <PdfLimitDialog actions={actions} rowCount={rowCount} onClose={() => setIsLimitDialogOpen(false)} />
      )}
    </>
  );
}

function PdfLimitDialog({ actions, rowCount, onClose }: ReportActionButtonsProps & { onClose: () => void }) {
  const { exportPdf, exportCsv } = actions;
  const limit = formatNumber(MAX_PAGE_SIZE);
  // The dialog stays until the export ends, because iOS cannot present a share sheet over a closing modal.
  return (
    <Dialog
      title="Too many rows for a PDF"
      onClose={onClose}
      footer={
        <ButtonBar>
          <Button
            label={`PDF of first ${limit}`}
            variant="secondary"
            isLoading={exportPdf.isPending}
            onPress={() => exportPdf.mutate(undefined, { onSettled: onClose })}
          />
          <Button
            label="CSV of all rows"
            isLoading={exportCsv.isPending}
            onPress={() => exportCsv.mutate(undefined, { onSettled: onClose })}
          />
        </ButtonBar>
      }
    >
      <Text color="secondary">
        {`This report has ${formatNumber(rowCount)} rows, and a PDF holds ${limit}. Its totals still cover every row.`}
      </Text>
    </Dialog>
  );
}
