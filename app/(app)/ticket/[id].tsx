import { useLocalSearchParams } from 'expo-router';

import { RequirePermission } from '@/components/shell/RequirePermission';
import { TicketDetailScreen } from '@/components/tickets/views/TicketDetailScreen';

export default function TicketRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="complete_work">
      <TicketDetailScreen key={id} ticketId={id} hasBackButton />
    </RequirePermission>
  );
}
