import compression from 'compression';
import { sql } from 'drizzle-orm';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAccountRouter } from './account/accountRouter';
import { createAuthRouter } from './auth/authRouter';
import { createCreditRouter } from './credits/creditRouter';
import type { Dependencies } from './dependencies';
import { requireSession } from './http/authentication';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { inspectionRules } from './inspections/inspectionRules';
import { createFinaliseRouter } from './leases/finaliseRouter';
import { leaseRules } from './leases/leaseRules';
import { createPhotoRouter } from './photos/photoRoutes';
import { createPublicPhotoRouter } from './photos/publicPhotoRoutes';
import { propertyRules } from './properties/propertyRules';
import { createRecordRouter } from './records/recordRouter';
import { createSyncRouter } from './sync/syncRouter';
import { templateRules } from './templates/templateRules';

export function createApp(dependencies: Dependencies): Express {
  const { config, database, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.use(createRequestLogger(logger), helmet(), compression(), express.json({ limit: '2mb' }));

  app.get('/health', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });
  app.use(createAuthRouter(dependencies));
  app.use(createPublicPhotoRouter(dependencies));

  // Every route below is private.
  app.use(requireSession(database));
  app.use(createAccountRouter(dependencies));
  app.use(createSyncRouter(dependencies));
  app.use(createRecordRouter(dependencies, propertyRules));
  app.use(createRecordRouter(dependencies, templateRules));
  app.use(createRecordRouter(dependencies, leaseRules));
  app.use(createRecordRouter(dependencies, inspectionRules));
  app.use(createFinaliseRouter(dependencies));
  app.use(createCreditRouter(dependencies));
  app.use(createPhotoRouter(dependencies));

  app.use(handleUnknownRoute, handleError);
  return app;
}
