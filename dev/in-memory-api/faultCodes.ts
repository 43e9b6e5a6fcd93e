import { createConflictError, getById } from './refusals';
import { defineSettingsRoute, requireUnique } from './settingsRoute';
import { createId } from './state';

export const faultCodeRoutes = [
  defineSettingsRoute('post', '/fault-codes', ({ state }, { body }) => {
    requireUnique(state.fault_codes, 'code', body, 'fault_code_taken');
    const faultCode = {
      id: createId(state),
      check_guarantees: true,
      is_cable_fault: false,
      hidden: false,
      ...body,
    };
    state.fault_codes.push(faultCode);
    return faultCode;
  }),

  defineSettingsRoute('patch', '/fault-codes/{id}', ({ state }, { path, body }) => {
    const faultCode = getById(state.fault_codes, 'fault code', path.id);
    requireUnique(state.fault_codes, 'code', { ...faultCode, ...body }, 'fault_code_taken');
    if (body.hidden && faultCode.is_cable_fault) {
      throw createConflictError('fault_code_built_in', `fault code "${faultCode.code}" is built in`);
    }
    if (body.hidden && state.asset_types.some((assetType) => assetType.default_fault_code_id === path.id)) {
      throw createConflictError(
        'fault_code_in_use',
        `fault code "${faultCode.code}" is the default of an asset type`,
      );
    }
    return Object.assign(faultCode, body);
  }),
];
