import type { Option } from '@/components/ui/OptionDialog';
import { roleLabels } from '@/constants/labels';
import { useLookups } from '@/hooks/useLookups';
import type { Role } from '@/types/api';

const assignableRoles: Role[] = ['operative', 'supervisor', 'admin'];

/** The users who can take a ticket, operatives first. */
export function useAssigneeOptions(): Option<string>[] {
  const { users } = useLookups();
  return assignableRoles.flatMap((role) =>
    users
      .filter((user) => user.active && user.role === role)
      .map((user) => ({ value: user.id, label: user.display_name, description: roleLabels[role] })),
  );
}
