import { LIMITS } from '@guidetally/domain/limits';
import { syncRequestSchema } from '@guidetally/domain/sync/protocol';
import { parseRequest } from '@guidetally/domain/validation';
import express, { Router } from 'express';
import { getSession, requireSession } from '../auth/requireSession';
import type { ServerContext } from '../context';
import { synchronizeAccount } from './sync.service';

export function createSyncRouter(context: ServerContext): Router {
  const parseBody = express.json({ limit: LIMITS.syncRequestBytes });
  return Router().post('/', requireSession(context), parseBody, async (request, response) => {
    const syncRequest = parseRequest(syncRequestSchema, request.body);
    const json = await synchronizeAccount(context, getSession(response).userId, syncRequest);
    response.type('json').send(json);
  });
}
