import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { showWebApp } from '../app/controllers/webController.js';
import { PAGE_HEADERS } from '../app/middleware/pageHeaders.js';

export async function webRoutes(app) {
  await app.register(helmet, PAGE_HEADERS);
  await app.register(staticFiles, { serve: false, preCompressed: true, cacheControl: false });
  app.get('/*', showWebApp);
}
