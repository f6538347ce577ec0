import compression from 'compression';
import { sql } from 'drizzle-orm';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies';
import { requireSession } from './http/authentication';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';

export function createApp(dependencies: Dependencies): Express {
  const { config, database, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.use(createRequestLogger(logger), helmet(), compression(), express.json({ limit: '2mb' }));

  app.get('/health', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.set('Cache-Control', 'no-store').json({ status: 'ok' });
  });

  app.use(requireSession(database));

  app.use(handleUnknownRoute, handleError);
  return app;
}
