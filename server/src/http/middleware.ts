import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import type { Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger';

/** Logs the method, path and status alone: headers, queries and bodies can hold secrets or notes. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}

export function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // The browser build runs SQLite as WebAssembly and reads picked photos as blob: URLs.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        upgradeInsecureRequests: null,
      },
    },
  });
}

/** Responses that fit a few packets go as they are, since compressing them only adds latency. */
export function createCompression(): RequestHandler {
  return compression({
    threshold: '4kb',
    brotli: { chunkSize: 256 * 1024, params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 6 } },
  });
}

export const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
