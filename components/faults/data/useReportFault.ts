import { useRouter } from 'expo-router';

import { useDependencies } from '@/contexts/DependenciesContext';
import { usePermission } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useEnqueueWrite } from '@/hooks/useWriteQueue';
import { findJoinedTicket } from '@/lib/writes/faultWrites';
import { findDuplicateFault } from '@/lib/writes/findDuplicateFault';
import type { Asset, FaultCode, FaultSource, SyncResult } from '@/types/api';

import { useUndoReport } from './useUndoReport';
import { useWriteFailureToasts } from './useWriteFailureToasts';

export type ReportableAsset = Pick<Asset, 'id' | 'type_id' | 'reference' | 'unresolved_faults'>;

export interface FaultReport {
  faultCode: FaultCode;
  source: FaultSource;
  note?: string;
}

/** After this long the user has moved on, so the server's "Already reported" no longer changes the screen. */
const MAX_REDIRECT_DELAY_MS = 3000;

/** Reports a fault through the write queue, so the marker and history change before the server replies. */
export function useReportFault(asset: ReportableAsset): (report: FaultReport) => Promise<void> {
  const router = useRouter();
  const enqueueWrite = useEnqueueWrite();
  const canManageFaults = usePermission('manage_faults');
  const { createId, haptics } = useDependencies();
  const { showToast, hideToast } = useToast();
  const { showStorageFailure, showRejection } = useWriteFailureToasts();
  const undoReport = useUndoReport();

  function openExistingFault(faultId: string): void {
    hideToast();
    haptics.signalWarning();
    router.push(`/fault/${faultId}?prompt=duplicate`);
  }

  function handleServerResult({ outcome, record_id: existingFaultId }: SyncResult, reportedAt: Date): void {
    if (outcome === 'rejected') {
      showRejection(`The report on ${asset.reference} was not accepted`);
    } else if (outcome === 'already_reported' && existingFaultId) {
      if (Date.now() - reportedAt.getTime() < MAX_REDIRECT_DELAY_MS) {
        openExistingFault(existingFaultId);
      } else {
        const viewAction = { label: 'View', onPress: () => openExistingFault(existingFaultId) };
        showToast({
          tone: 'warning',
          message: `Already reported on ${asset.reference}`,
          actions: [viewAction],
        });
      }
    }
  }

  async function reportFault({ faultCode, source, note }: FaultReport): Promise<void> {
    const reportedAt = new Date();
    const existingFault = findDuplicateFault(asset, faultCode.id, reportedAt);
    const id = createId();
    // A duplicate is sent too: the server keeps its note, and knows whether the cached fault is still unresolved.
    const { result } = await enqueueWrite({
      kind: 'create_fault',
      payload: { id, asset_id: asset.id, fault_code_id: faultCode.id, source, note },
    });
    if (existingFault) {
      openExistingFault(existingFault.id);
      return;
    }

    haptics.signalSuccess();
    const undoAction = { label: 'Undo', onPress: () => undoReport(id, asset.reference) };
    const noteAction = { label: 'Add note', onPress: () => router.push(`/fault/${id}?prompt=note`) };
    const canUndo = canManageFaults || !findJoinedTicket(asset, faultCode.id);
    showToast({
      message: `${faultCode.label} reported`,
      actions: canUndo ? [undoAction, noteAction] : [noteAction],
    });
    void result.then((syncResult) => handleServerResult(syncResult, reportedAt));
  }

  return (report) => reportFault(report).catch(showStorageFailure);
}
