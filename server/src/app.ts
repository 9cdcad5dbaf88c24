import { ApiError } from '@guidetally/domain/apiErrors';
import express, { type Express } from 'express';
import { createAccountRouter } from './account/account.routes';
import { createAuthRouter } from './auth/auth.routes';
import type { ServerContext } from './context';
import { handleError } from './http/handleError';
import {
  createCompression,
  createRequestLogger,
  createSecurityHeaders,
  disableCaching,
} from './http/middleware';
import { createWebAppRouter } from './http/webApp.routes';
import { createPhotoRouter } from './photos/photos.routes';
import { createSyncRouter } from './sync/sync.routes';

/** Builds the HTTP application. With `webDirectory`, it also serves the browser build. */
export function createApp(context: ServerContext, webDirectory?: string): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger), createSecurityHeaders(), createCompression());

  app.get('/health', disableCaching, async (_request, response) => {
    await context.dataSource.query('SELECT 1').catch(() => {
      throw new ApiError('unavailable');
    });
    response.json({ status: 'ok' });
  });
  app.use('/sync', disableCaching, createSyncRouter(context), rejectUnknownRoute);
  app.use('/auth', disableCaching, createAuthRouter(context), rejectUnknownRoute);
  app.use('/photos', disableCaching, createPhotoRouter(context), rejectUnknownRoute);
  app.use('/account', disableCaching, createAccountRouter(context), rejectUnknownRoute);
  if (webDirectory) app.use(createWebAppRouter(webDirectory));

  app.use(rejectUnknownRoute, handleError);
  return app;
}

function rejectUnknownRoute(): never {
  throw new ApiError('not_found');
}
