import { ApiError } from '@/services/api/errors';

import { defineRoute } from './router';

function refuseOperation(): never {
  throw new ApiError(422, {
    code: 'needs_real_server',
    message: 'the in-memory API does not process imports or tile archives; use npm run dev',
  });
}

export const unsupportedRoutes = [
  defineRoute('post', '/imports/inspect', 'import_assets', refuseOperation),
  defineRoute('post', '/imports/preview', 'import_assets', refuseOperation),
  defineRoute('post', '/imports/apply', 'import_assets', refuseOperation),
  defineRoute('post', '/imports/failed-rows', 'import_assets', refuseOperation),
  defineRoute('get', '/imports/progress', 'import_assets', refuseOperation),
  defineRoute('get', '/tile-archive', 'read_assets', refuseOperation),
  defineRoute('post', '/tile-archive', 'manage_settings', refuseOperation),
];
