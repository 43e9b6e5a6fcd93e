import type { ErrorMessages } from '@/services/api/describeError';
import type { ReviewReason } from '@/types/api';

export const ticketErrorMessages: ErrorMessages = {
  not_found: 'This ticket does not exist.',
  not_permitted: 'This ticket is not assigned to you.',
  ticket_closed: 'This ticket has already been completed or cancelled.',
  assignee_unavailable: 'That person can no longer take tickets. Choose someone else.',
};

export const raiseTicketsErrorMessages: ErrorMessages = {
  assignee_unavailable: ticketErrorMessages.assignee_unavailable,
  cable_fault_closed: 'This cable fault has been closed, so it needs no ticket.',
  asset_removed: ({ references = [] }) =>
    `Deleted assets cannot go on a ticket. Leave out ${references.join(', ')} and try again.`,
};

export const reviewReasonMessages: Record<ReviewReason, string> = {
  former_assignee: 'This work arrived after the ticket was reassigned. Its faults were left as they were.',
  ticket_cancelled: 'This work arrived after the ticket was cancelled. Its faults were left as they were.',
  already_completed: 'Work had already been recorded for this asset on this ticket.',
  already_ticketed: 'The fault was already on another ticket, which is still open.',
  component_already_replaced: 'Someone else had already replaced this component. Check which one is fitted.',
  user_deactivated: 'This work arrived after the account of the person who did it was deactivated.',
  asset_removed: 'This work arrived after the asset was deleted.',
  value_not_applied:
    'A field was changed in Settings before this work arrived. Its value is in history only.',
};
