import { useLocalSearchParams } from 'expo-router';

import { CompleteWorkScreen } from '@/components/complete-work/views/CompleteWorkScreen';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function CompleteWorkRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RequirePermission permission="complete_work">
      <CompleteWorkScreen key={id} ticketId={id} />
    </RequirePermission>
  );
}
