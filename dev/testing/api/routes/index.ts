import type { Route } from 'dev/testing/api/route';

import { authRoutes } from './auth';
import { customerRoutes } from './customers';
import { dashboardRoutes } from './dashboard';
import { entryRoutes } from './entries';
import { exportRoutes } from './exports';
import { feedbackRoutes } from './feedback';
import { fileRoutes } from './files';
import { lockerRoutes } from './locker';
import { organizationRoutes } from './organization';
import { productRoutes } from './products';
import { quotationRoutes } from './quotations';
import { stakeholderRoutes } from './stakeholders';
import { userRoutes } from './users';

/** The first match wins, so a literal path precedes a parameterised one. */
export const routes: Route[] = [
  ...authRoutes,
  ...dashboardRoutes,
  ...entryRoutes,
  ...organizationRoutes,
  ...productRoutes,
  ...quotationRoutes,
  ...fileRoutes,
  ...lockerRoutes,
  ...feedbackRoutes,
  ...stakeholderRoutes,
  ...exportRoutes,
  ...customerRoutes,
  ...userRoutes,
];
