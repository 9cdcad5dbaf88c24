import { hasErrorCode } from '@guidetally/domain/apiErrors';
import { getDayPart, toWallClock } from '@guidetally/domain/calendar';
import { createBackend } from '../src/shared/api/createBackend';
import type { Ports } from '../src/shared/ports';
import { DEMO_LOGIN } from './demoLogin';
import { buildSampleSeason } from './sampleSeason';

/** Creates the demo account if needed, and extends its season to today. Edits made in it stay. */
export async function seedDemoAccount(transport: Ports['transport']): Promise<void> {
  const backend = createBackend(transport);
  const tokens = await backend.signIn(DEMO_LOGIN).catch((error: unknown) => {
    if (!hasErrorCode(error, 'invalid_credentials')) throw error;
    return backend.signUp(DEMO_LOGIN);
  });
  const changes = buildSampleSeason(getDayPart(toWallClock(new Date())));
  await createBackend(transport, {
    getTokens: () => tokens,
    saveTokens: () => Promise.resolve(),
  }).exchangeChanges({ changes, since: null });
}
