import { extname } from 'node:path';
import express, { Router } from 'express';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the browser build. Each screen's address answers with the app's one page. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  router.use(
    express.static(webDirectory, {
      setHeaders: (response, path) => {
        const policy = CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
        response.setHeader('Cache-Control', policy);
      },
    }),
  );
  router.get('/{*screenPath}', (request, response, next) => {
    const isPageLoad = request.get('Accept')?.includes('text/html') && extname(request.path) === '';
    if (!isPageLoad) return next();
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDirectory });
  });
  return router;
}
