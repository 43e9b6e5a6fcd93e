import { ApiError } from '@/services/api/errors';
import type { Permission, Role, Session, User } from '@/types/api';

import { createForbiddenError } from './refusals';
import type { ApiState, StoredUser } from './state';

const clerk: Permission[] = ['read_assets', 'report_faults'];
const operative: Permission[] = [...clerk, 'edit_assets', 'complete_work'];
const supervisor: Permission[] = [
  ...operative,
  'manage_tickets',
  'manage_faults',
  'manage_cable_faults',
  'bulk_update_assets',
  'import_assets',
  'run_reports',
  'read_claims',
];
const admin: Permission[] = [...supervisor, 'decide_claims', 'delete_assets', 'manage_settings'];

const permissionsByRole: Record<Role, Permission[]> = { clerk, operative, supervisor, admin };

export function hasPermission(user: User, permission: Permission): boolean {
  return permissionsByRole[user.role].includes(permission);
}

export function requirePermission(user: User, permission: Permission): void {
  if (!hasPermission(user, permission)) {
    throw createForbiddenError(`role ${user.role} lacks the permission ${permission}`);
  }
}

export function toUser({ id, org_id, email, display_name, role, active }: User): User {
  return { id, org_id, email, display_name, role, active };
}

export function createSession(user: StoredUser): Session {
  return { token: createToken(user), user: toUser(user), permissions: permissionsByRole[user.role] };
}

function createToken(user: StoredUser): string {
  return `${user.id}.${user.tokenVersion}`;
}

export function findUserByToken(state: ApiState, token: string | undefined): StoredUser | undefined {
  return state.users.find((user) => createToken(user) === token);
}

export function createDeactivatedError(): ApiError {
  return new ApiError(401, { code: 'user_deactivated', message: 'user is deactivated' });
}
