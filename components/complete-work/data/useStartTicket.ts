import { useEffect, useRef } from 'react';

import { useEnqueueWrite } from '@/hooks/useWriteQueue';
import type { Ticket } from '@/types/api';

/** Starts ticket once, if it was waiting when the caller mounted. */
export function useStartTicket({ id, status }: Ticket): void {
  const enqueueWrite = useEnqueueWrite();
  const needsStart = useRef(status === 'new' || status === 'assigned');

  useEffect(() => {
    if (needsStart.current) {
      needsStart.current = false;
      // The server accepts work on a ticket that was never started, so a failure to store this loses nothing.
      enqueueWrite({ kind: 'start_ticket', payload: { ticket_id: id } }).catch(() => {});
    }
  }, [enqueueWrite, id]);
}
