import { defineSettingsRoute } from './settingsRoute';

export const organisationRoutes = [
  defineSettingsRoute('patch', '/organisation', ({ state }, { body }) => {
    const patched = { ...state.organisation, ...body };
    state.organisation = { ...patched, energy_price_per_kwh: patched.energy_price_per_kwh ?? undefined };
    return state.organisation;
  }),

  defineSettingsRoute('delete', '/tile-archive', ({ state }) => {
    state.tileArchive = undefined;
  }),
];
