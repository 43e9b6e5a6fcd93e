import { ClaimsScreen } from '@/components/claims/views/ClaimsScreen';
import { RequirePermission } from '@/components/shell/RequirePermission';

export default function ClaimsRoute() {
  return (
    <RequirePermission permission="read_claims">
      <ClaimsScreen />
    </RequirePermission>
  );
}
