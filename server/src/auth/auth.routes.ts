import {
  changePasswordSchema,
  refreshSchema,
  resetPasswordSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@guidetally/domain/auth';
import { parseRequest } from '@guidetally/domain/validation';
import express, { Router } from 'express';
import type { ServerContext } from '../context';
import { createAttemptLimiter, getNetworkKey } from './attemptLimiter';
import { changePassword, signIn, signUp } from './credentials.service';
import { requestPasswordReset, resetPassword } from './passwordReset.service';
import { getSession, requireSession } from './requireSession';
import { endSession, refreshSession } from './session.service';

export function createAuthRouter(context: ServerContext): Router {
  const { countAttempt, countFailure } = createAttemptLimiter(context.dataSource);
  const router = Router().use(express.json({ limit: '16kb' }));

  router.post('/signup', async (request, response) => {
    const credentials = parseRequest(signUpSchema, request.body);
    await countAttempt({ signUpByNetwork: getNetworkKey(request) });
    response.json(await signUp(context, credentials));
  });

  router.post('/login', async (request, response) => {
    const credentials = parseRequest(signInSchema, request.body);
    const network = getNetworkKey(request);
    // The narrowest limit comes first, so one blocked client cannot use up the wider ones.
    const keys = {
      signInByEmailAndNetwork: `${credentials.email} ${network}`,
      signInByNetwork: network,
      signInByEmail: credentials.email,
    };
    response.json(await countFailure(keys, () => signIn(context, credentials)));
  });

  router.post('/refresh', async (request, response) => {
    const { refreshToken } = parseRequest(refreshSchema, request.body);
    response.json(await refreshSession(context, refreshToken));
  });

  router.post('/logout', requireSession(context), async (_request, response) => {
    await endSession(context, getSession(response));
    response.status(204).end();
  });

  router.post('/change-password', requireSession(context), async (request, response) => {
    const change = parseRequest(changePasswordSchema, request.body);
    const session = getSession(response);
    await countFailure({ passwordChangeByUser: session.userId }, () =>
      changePassword(context, session, change),
    );
    response.status(204).end();
  });

  router.post('/forgot-password', async (request, response) => {
    const { email } = parseRequest(resetRequestSchema, request.body);
    await countAttempt({
      resetRequestByEmail: email,
      resetRequestByNetwork: getNetworkKey(request),
    });
    await requestPasswordReset(context, email);
    response.status(204).end();
  });

  router.post('/reset-password', async (request, response) => {
    const reset = parseRequest(resetPasswordSchema, request.body);
    const keys = { resetByNetwork: getNetworkKey(request) };
    response.json(await countFailure(keys, () => resetPassword(context, reset)));
  });

  return router;
}
