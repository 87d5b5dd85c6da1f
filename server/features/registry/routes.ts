import { registerAuthRoutes } from './auth/routes';

export const REGISTRY_ROUTES = [registerAuthRoutes];
