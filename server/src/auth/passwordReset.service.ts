import { randomInt } from 'node:crypto';
import { ApiError } from '@guidetally/domain/apiErrors';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MIN,
  type AuthTokens,
  type PasswordReset,
} from '@guidetally/domain/auth';
import { MS_PER_MINUTE } from '@guidetally/domain/calendar';
import { LessThan, MoreThan } from 'typeorm';
import type { ServerContext } from '../context';
import { withAccountLock } from '../database/accountLock';
import { PasswordResetEntity, TokenPairEntity, UserEntity } from '../database/entities';
import type { MailMessage } from './mailer';
import { hashPassword, verifyPassword } from './secrets';
import { startSession } from './session.service';

const MAX_ATTEMPT_COUNT = 5;

function buildResetMessage(to: string, code: string): MailMessage {
  return {
    to,
    subject: 'Your Guidetally code',
    text: [
      `Your code is ${code}.`,
      `Enter it in Guidetally within ${RESET_CODE_LIFETIME_MIN} minutes to choose a new password.`,
      'If you did not ask for it, ignore this message. Your password stays as it is.',
    ].join('\n\n'),
  };
}

/** Mails a code if `email` has an account. The outcome is the same either way. */
export async function requestPasswordReset(context: ServerContext, email: string): Promise<void> {
  const { mailer, logger, dataSource } = context;
  if (!mailer) throw new ApiError('reset_unavailable');
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const codeHash = await hashPassword(code);
  const user = await dataSource.manager.findOneBy(UserEntity, { email });
  if (!user) return;

  const expiresAt = new Date(context.getNow().getTime() + RESET_CODE_LIFETIME_MIN * MS_PER_MINUTE);
  await dataSource.manager.upsert(
    PasswordResetEntity,
    { userId: user.id, codeHash, attemptCount: 0, expiresAt },
    ['userId'],
  );
  // Not awaited: the mail server's latency or failure would reveal that the account exists.
  mailer
    .sendMail(buildResetMessage(email, code))
    .catch((error: unknown) => logger.error({ err: error }, 'reset mail failed'));
}

/** Uses up one attempt on the account's code, and returns the code's row if one was left. */
async function consumeAttempt(context: ServerContext, email: string) {
  const { manager } = context.dataSource;
  const user = await manager.findOneBy(UserEntity, { email });
  if (!user) return null;
  const { affected } = await manager.increment(
    PasswordResetEntity,
    {
      userId: user.id,
      attemptCount: LessThan(MAX_ATTEMPT_COUNT),
      expiresAt: MoreThan(context.getNow()),
    },
    'attemptCount',
    1,
  );
  return affected ? manager.findOneBy(PasswordResetEntity, { userId: user.id }) : null;
}

/** Exchanges a valid code for a new password, ends all sessions and starts a new one. */
export async function resetPassword(
  context: ServerContext,
  { email, code, newPassword }: PasswordReset,
): Promise<AuthTokens> {
  const reset = await consumeAttempt(context, email);
  const isCodeValid = await verifyPassword(reset?.codeHash, code);
  if (!reset || !isCodeValid) throw new ApiError('invalid_code');

  const { userId, codeHash } = reset;
  const passwordHash = await hashPassword(newPassword);
  return withAccountLock(context, userId, async (account) => {
    const { affected } = await account.manager.delete(PasswordResetEntity, { userId, codeHash });
    if (!affected) throw new ApiError('invalid_code');
    await account.manager.update(UserEntity, { id: userId }, { passwordHash });
    await account.manager.delete(TokenPairEntity, { userId });
    return startSession(account);
  });
}
