import {createSecretKey} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import {createRouter} from './http/createRouter.js';
import {
  CONTENT_SECURITY_POLICY,
  createStaticRouter,
} from './http/createStaticRouter.js';
import {handleError, rejectUnknownRoute} from './middleware/handleError.js';
import {logRequests} from './middleware/logRequests.js';
import {routes} from './routes/index.js';
import {createAttemptLimiter} from './services/accounts/attemptLimiter.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;
const DESKTOP_DIRECTORY = fileURLToPath(
  new URL('../../build/desktop', import.meta.url),
);

export function createApp({
  database,
  jwtSecret,
  logger,
  trustedProxyCount = 0,
  registrationLimit,
  getNow = () => new Date(),
}) {
  const dependencies = {
    database,
    getNow,
    tokenKey: createSecretKey(jwtSecret, 'utf8'),
    attemptLimiter: createAttemptLimiter(database.pool, registrationLimit),
  };

  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(logRequests(logger));
  app.use(helmet({contentSecurityPolicy: CONTENT_SECURITY_POLICY}));
  // Any origin may call with a bearer token; cookies are never sent cross-origin.
  app.use(
    cors({
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
      exposedHeaders: ['Content-Disposition'],
    }),
  );
  app.use(compression({threshold: '8kb'}));
  app.use(createRouter(routes, dependencies));
  app.use(createStaticRouter(DESKTOP_DIRECTORY));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
