/** The route files, which Metro collects when it bundles. */
export const routeContext = require.context('../app');
