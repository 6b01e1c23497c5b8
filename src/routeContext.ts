/** The route modules of `app/`. Metro resolves `require.context` at build time. */
export const routeContext = require.context('../app');
