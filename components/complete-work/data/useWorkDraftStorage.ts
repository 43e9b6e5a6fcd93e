import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { useSession } from '@/contexts/SessionContext';
import { useDurableStore } from '@/hooks/useDurableStore';
import { WORK_DRAFT_VERSION, type WorkDraft } from '@/lib/work/workDraft';
import type { Ticket } from '@/types/api';

export interface WorkDraftStorage {
  saveDraft: (draft: WorkDraft) => Promise<void>;
  /** Deletes the draft and the given photo files. */
  deleteDraft: (fileNames: string[]) => Promise<void>;
}

function useStorageKeyPrefix(): string {
  return `work-draft:v${WORK_DRAFT_VERSION}:${useSession().user.id}:`;
}

/** The ids of the tickets, other than excludedIds, for which the user has a stored draft. */
export function useDraftTicketIds(excludedIds: string[]): string[] {
  const store = useDurableStore();
  const prefix = useStorageKeyPrefix();
  const { data = [] } = useQuery({
    queryKey: [prefix, excludedIds],
    queryFn: async () =>
      (await store.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length))
        .filter((ticketId) => !excludedIds.includes(ticketId)),
    gcTime: 0,
  });
  return data;
}

/** The user's unsubmitted draft for ticket. */
export function useStoredWorkDraft(ticket: Ticket): { draft: WorkDraft | undefined; isLoading: boolean } {
  const store = useDurableStore();
  const storageKey = useStorageKeyPrefix() + ticket.id;
  const { data: draft, isPending } = useQuery({
    queryKey: [storageKey],
    queryFn: () => store.getItem(storageKey),
    select: parseDraft,
    staleTime: 'static',
  });
  // The app can be killed between queueing the work and deleting its draft.
  const isSubmitted = ticket.work_records.some((workRecord) => workRecord.id === draft?.id);
  return { draft: isSubmitted ? undefined : draft, isLoading: isPending };
}

function parseDraft(json: string | null): WorkDraft | undefined {
  return json ? JSON.parse(json) : undefined;
}

export function useWorkDraftStorage(ticketId: string): WorkDraftStorage {
  const store = useDurableStore();
  const queryClient = useQueryClient();
  const { fileStore } = useDependencies();
  const storageKey = useStorageKeyPrefix() + ticketId;

  return useMemo(
    () => ({
      async saveDraft(draft) {
        const json = JSON.stringify(draft);
        queryClient.setQueryData([storageKey], json);
        await store.setItem(storageKey, json);
      },
      async deleteDraft(fileNames) {
        queryClient.setQueryData([storageKey], null);
        // What cannot be deleted only takes up space, which must not fail a submission.
        await Promise.allSettled([
          store.removeItem(storageKey),
          ...fileNames.map((name) => fileStore.deleteFile(name)),
        ]);
      },
    }),
    [store, queryClient, fileStore, storageKey],
  );
}
