import type { Services } from '../../createServices.js';
import type { Route } from '../../http/route.js';

export const createAutomationRoutes: (services: Services) => Route[] = () => [];
