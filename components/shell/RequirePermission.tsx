import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePermission } from '@/contexts/SessionContext';
import type { Permission } from '@/types/api';

/** Guards a route that a link can open although the role's navigation hides it. */
export function RequirePermission({ permission, children }: { permission: Permission; children: ReactNode }) {
  if (usePermission(permission)) {
    return children;
  }
  return (
    <Screen title="Not permitted" hasBackButton>
      <EmptyState
        icon={Lock}
        title="Your role does not include this"
        message="Ask your administrator if you need it."
      />
    </Screen>
  );
}
