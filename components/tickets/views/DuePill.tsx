import Clock from 'lucide-react-native/icons/clock';

import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/design/colors';
import { useLookups } from '@/hooks/useLookups';
import { useNow } from '@/hooks/useNow';
import { type DueGroup, getDueGroup } from '@/lib/tickets/ticketList';
import { formatDueLabel } from '@/lib/tickets/ticketText';
import type { TicketReference } from '@/types/api';

const dueTones: Record<DueGroup, Tone> = { overdue: 'danger', today: 'warning', later: 'neutral' };

/** Renders nothing for a completed or cancelled ticket. */
export function DuePill({ ticket }: { ticket: TicketReference }) {
  const now = useNow();
  const timeZone = useLookups().organisation.time_zone;
  const dueGroup = getDueGroup(ticket, now, timeZone);
  return dueGroup ? (
    <Pill label={formatDueLabel(ticket, now, timeZone)} tone={dueTones[dueGroup]} icon={Clock} />
  ) : null;
}
