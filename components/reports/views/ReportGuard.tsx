import type { ComponentProps } from 'react';

import { RequireConnection } from '@/components/shell/RequireConnection';
import { RequirePermission } from '@/components/shell/RequirePermission';

/** Every report route needs the permission and a connection. */
export function ReportGuard(props: ComponentProps<typeof RequireConnection>) {
  return (
    <RequirePermission permission="run_reports">
      <RequireConnection {...props} />
    </RequirePermission>
  );
}
