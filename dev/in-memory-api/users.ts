import { upsertById } from '@/lib/collections';
import { queryTickets } from '@/lib/tickets/ticketList';

import { toUser } from './access';
import { commitUpdate } from './commit';
import { createConflictError, getById } from './refusals';
import { defineRoute } from './router';
import { defineSettingsRoute, requireUnique } from './settingsRoute';
import { addUser, type ApiState, type StoredUser } from './state';
import { patchTicket } from './tickets';

function listMembers(state: ApiState): StoredUser[] {
  return state.users.filter((user) => !user.isRemoved);
}

function changeUser(state: ApiState, id: string, changes: Partial<StoredUser>): StoredUser {
  const user = getById(listMembers(state), 'user', id);
  const resultingUsers = upsertById(state.users, [{ ...user, ...changes }]);
  if (!resultingUsers.some(({ role, active }) => role === 'admin' && active)) {
    throw createConflictError('last_admin', `user ${id} is the last active admin`);
  }
  return Object.assign(user, changes);
}

export const userRoutes = [
  defineRoute('get', '/users', 'manage_settings', ({ state }) => ({
    items: listMembers(state)
      .map(toUser)
      .sort((first, second) => first.display_name.localeCompare(second.display_name)),
  })),

  defineSettingsRoute('post', '/users', ({ state }, { body }) => {
    requireUnique(listMembers(state), 'email', body, 'email_taken');
    return toUser(addUser(state, { ...body, email: body.email.trim().toLowerCase() }));
  }),

  defineSettingsRoute('patch', '/users/{id}', ({ state }, { path, body }) => {
    const user = changeUser(state, path.id, body);
    if (body.password !== undefined) {
      user.tokenVersion += 1;
    }
    return toUser(user);
  }),

  defineSettingsRoute('delete', '/users/{id}', (scope, { path }) => {
    changeUser(scope.state, path.id, { active: false, isRemoved: true });
    const tickets = queryTickets([...scope.state.tickets.values()], { assignee_id: path.id });
    commitUpdate(scope, { tickets: tickets.map((ticket) => patchTicket(ticket, { assignee_id: null })) });
  }),
];
