import { ApiError } from '@/services/api/errors';

import { createDeactivatedError, createSession } from './access';
import { definePublicRoute, defineRoute } from './router';

export const authRoutes = [
  definePublicRoute('get', '/health', () => ({ status: 'ok' })),

  definePublicRoute('post', '/auth/login', (state, { body }) => {
    const email = body.email.trim().toLowerCase();
    const user = state.users.findLast((candidate) => candidate.email === email);
    if (user?.password !== body.password) {
      throw new ApiError(401, { code: 'invalid_credentials', message: 'email or password is incorrect' });
    }
    if (user.isRemoved) {
      throw new ApiError(403, { code: 'no_organisation', message: 'user belongs to no organisation' });
    }
    if (!user.active) {
      throw createDeactivatedError();
    }
    return createSession(user);
  }),

  defineRoute('post', '/auth/refresh', 'read_assets', ({ user }) => createSession(user)),

  defineRoute('post', '/auth/password', 'read_assets', ({ user }, { body }) => {
    if (body.current_password !== user.password) {
      throw new ApiError(400, { code: 'incorrect_password', message: 'current_password is incorrect' });
    }
    user.password = body.new_password;
    user.tokenVersion += 1;
    return createSession(user);
  }),
];
