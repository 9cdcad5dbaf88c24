import { randomUUID } from 'node:crypto';
import { ApiError } from '@guidetally/domain/apiErrors';
import type { AuthTokens, Credentials, PasswordChange } from '@guidetally/domain/auth';
import { Not } from 'typeorm';
import type { ServerContext } from '../context';
import { withAccountLock } from '../database/accountLock';
import { PasswordResetEntity, TokenPairEntity, UserEntity } from '../database/entities';
import { hashPassword, verifyPassword } from './secrets';
import { startSession, type Session } from './session.service';

export async function signUp(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<AuthTokens> {
  const { manager } = context.dataSource;
  const user = {
    id: randomUUID(),
    email,
    passwordHash: await hashPassword(password),
    syncStamp: context.getNow().getTime(),
  };
  await manager.createQueryBuilder().insert().into(UserEntity).values(user).orIgnore().execute();
  if (!(await manager.existsBy(UserEntity, { id: user.id }))) throw new ApiError('email_taken');
  return withAccountLock(context, user.id, startSession);
}

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<AuthTokens> {
  const user = await context.dataSource.manager.findOneBy(UserEntity, { email });
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) throw new ApiError('invalid_credentials');
  return withAccountLock(context, user.id, async (account) => {
    // A password change that committed during the hash check must not be outlived by this session.
    const { id, passwordHash } = user;
    const isPasswordCurrent = await account.manager.existsBy(UserEntity, { id, passwordHash });
    if (!isPasswordCurrent) throw new ApiError('invalid_credentials');
    return startSession(account);
  });
}

/** Sets a new password and ends every session but the caller's. */
export async function changePassword(
  context: ServerContext,
  { userId, sessionId }: Session,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  await withAccountLock(context, userId, async ({ manager }) => {
    const user = await manager.findOneByOrFail(UserEntity, { id: userId });
    if (!(await verifyPassword(user.passwordHash, currentPassword)))
      throw new ApiError('wrong_password');
    await manager.update(
      UserEntity,
      { id: userId },
      { passwordHash: await hashPassword(newPassword) },
    );
    await manager.delete(TokenPairEntity, { userId, sessionId: Not(sessionId) });
    await manager.delete(PasswordResetEntity, { userId });
  });
}
