import { RequirePermission } from '@/components/shell/RequirePermission';
import { TicketsScreen } from '@/components/tickets/views/TicketsScreen';

export default function TicketsRoute() {
  return (
    <RequirePermission permission="complete_work">
      <TicketsScreen />
    </RequirePermission>
  );
}
