import { Router } from 'express';

import type { Context } from '../context.js';
import type { Services } from '../createServices.js';

export const createAdminRouter: (context: Context, services: Services) => Router = () => Router();
