// Metro compiles require.context, so Jest replaces this module.
export const routeContext = require.context('../../app');
