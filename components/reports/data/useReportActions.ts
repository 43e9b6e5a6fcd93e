import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useShowOnMap } from '@/components/map/data/useShowOnMap';
import { useDependencies } from '@/contexts/DependenciesContext';
import { useApi } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useAssetStore } from '@/hooks/useAssetStore';
import { useLookups } from '@/hooks/useLookups';
import { buildFileName } from '@/lib/format/text';
import { buildReportHtml } from '@/lib/reports/reportHtml';
import { describeError } from '@/services/api/describeError';
import type { RunReportRequest } from '@/types/api';

import { type DocumentOptions, loadReportDocument } from './loadReportDocument';
import { reportErrorMessages } from './reportErrorMessages';

const CSV_TIMEOUT_MS = 120_000;

export type ReportActions = Record<
  'exportPdf' | 'exportCsv' | 'showOnMap',
  UseMutationResult<void, Error, void>
>;

export function useReportActions(request: RunReportRequest, documentOptions: DocumentOptions): ReportActions {
  const api = useApi();
  const lookups = useLookups();
  const assetStore = useAssetStore();
  const { fileSharing } = useDependencies();
  const { showAssets } = useShowOnMap();
  const { showToast } = useToast();

  function onError(error: Error): void {
    showToast({ message: describeError(error, reportErrorMessages), tone: 'danger' });
  }

  async function exportPdf(): Promise<void> {
    const document = await loadReportDocument(api, lookups, request, documentOptions);
    await fileSharing.sharePdf(buildFileName(document.title, 'pdf'), buildReportHtml(document));
  }

  async function exportCsv(): Promise<void> {
    const content = await api.post('/reports/export', { body: request, timeoutMs: CSV_TIMEOUT_MS });
    await fileSharing.shareCsv(buildFileName(documentOptions.title, 'csv'), content);
  }

  async function showOnMap(): Promise<void> {
    const { items } = await api.post('/reports/assets', { body: request });
    if (items.length === 0) {
      showToast({ message: 'These assets have been deleted, so they are not on the map.', tone: 'warning' });
      return;
    }
    assetStore.mergeSummaries(items);
    showAssets(items.map((asset) => asset.id));
  }

  return {
    exportPdf: useMutation({ mutationFn: exportPdf, onError }),
    exportCsv: useMutation({ mutationFn: exportCsv, onError }),
    showOnMap: useMutation({ mutationFn: showOnMap, onError }),
  };
}
