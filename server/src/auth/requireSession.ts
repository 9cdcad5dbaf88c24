import { ApiError } from '@guidetally/domain/apiErrors';
import type { RequestHandler, Response } from 'express';
import type { ServerContext } from '../context';
import { resolveToken, type Session } from './session.service';

/** Authenticates the bearer token. Mount it before any body parser. */
export function requireSession(context: ServerContext): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    if (!token) throw new ApiError('unauthorized');
    response.locals.session = await resolveToken(
      context.dataSource.manager,
      'access',
      token,
      context.getNow(),
    );
    next();
  };
}

/** Returns the session that `requireSession` found for this request. */
export function getSession(response: Response): Session {
  return response.locals.session as Session;
}
