import { toOptions } from '@/components/ui/OptionDialog';
import { roleLabels } from '@/constants/labels';
import type { Role } from '@/types/api';

const roleDescriptions: Record<Role, string> = {
  admin: 'Everything, including settings and guarantee claims',
  supervisor: 'Tickets, cable faults, bulk updates and reports',
  operative: 'Their own tickets, asset edits and fault reports',
  clerk: 'Logs faults reported by the public',
};

export const roleOptions = toOptions(roleLabels).map((option) => ({
  ...option,
  description: roleDescriptions[option.value],
}));
