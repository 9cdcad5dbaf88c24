import { Router } from 'express';
import { getSession, requireSession } from '../auth/requireSession';
import type { ServerContext } from '../context';
import { deleteAccount } from './account.service';

export function createAccountRouter(context: ServerContext): Router {
  return Router().delete('/', requireSession(context), async (_request, response) => {
    await deleteAccount(context, getSession(response).userId);
    response.status(204).end();
  });
}
