import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApi } from '@/contexts/SessionContext';
import { useInvalidateTopics } from '@/hooks/useInvalidateTopics';
import type { CreatedTickets, CreateTicketsRequest, Ticket, TicketPatch } from '@/types/api';

/** Refetches after a refusal too, since its cause is usually a change that the screen has not shown yet. */
function useTicketMutation<Result, Input>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const invalidateTopics = useInvalidateTopics();
  return useMutation({
    mutationFn,
    onSettled: () => void invalidateTopics('tickets', 'faults', 'assets', 'cable_faults'),
  });
}

export function useUpdateTicket(id: string): UseMutationResult<Ticket, Error, TicketPatch> {
  const api = useApi();
  return useTicketMutation((body: TicketPatch) => api.patch('/tickets/{id}', { path: { id }, body }));
}

/** The input of the mutation is the reason. */
export function useCancelTicket(id: string): UseMutationResult<Ticket, Error, string> {
  const api = useApi();
  return useTicketMutation((reason: string) =>
    api.post('/tickets/{id}/cancel', { path: { id }, body: { reason } }),
  );
}

export function useCreateTickets(): UseMutationResult<CreatedTickets, Error, CreateTicketsRequest> {
  const api = useApi();
  return useTicketMutation((body: CreateTicketsRequest) => api.post('/tickets', { body }));
}
