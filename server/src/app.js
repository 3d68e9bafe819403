import express from 'express';
import helmet from 'helmet';
import { requireSession } from './auth/requireSession.js';
import { FEATURES } from './features.js';
import { handleErrors, refuseUnknownRoute } from './http/handleErrors.js';
import { logRequests } from './http/logRequests.js';

function forbidCaching(req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

export function createApp(services) {
  const app = express();
  app.set('trust proxy', services.config.trustProxy);
  app.set('etag', false);
  app.use(logRequests(services.logger), helmet(), forbidCaching);

  const signedIn = requireSession(services);
  for (const feature of FEATURES) {
    feature.routes?.({ router: app.router, signedIn }, services);
  }

  app.use(refuseUnknownRoute, handleErrors(services.logger));
  return app;
}
