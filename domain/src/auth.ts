import { z } from 'zod';
import { LIMITS } from './limits';
import { isWithinLength } from './records/fieldSchemas';

const EMAIL_MESSAGE = 'Enter a valid e-mail address.';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MIN = 15;

const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const passwordSchema = z
  .string('Enter a password.')
  .refine(
    (password) => isWithinLength(password, LIMITS.maxPasswordLength),
    `Use at most ${LIMITS.maxPasswordLength} characters.`,
  );
const existingPasswordSchema = passwordSchema.min(1, 'Enter your password.');
const newPasswordSchema = passwordSchema.min(
  LIMITS.minPasswordLength,
  `Use at least ${LIMITS.minPasswordLength} characters.`,
);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });
export const refreshSchema = z.object({ refreshToken: z.string() });
export const changePasswordSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), `Enter the ${RESET_CODE_LENGTH}-digit code.`),
  newPassword: newPasswordSchema,
});

export const authTokensSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  userId: z.uuid(),
});

export type Credentials = z.output<typeof signInSchema>;
export type PasswordChange = z.output<typeof changePasswordSchema>;
export type PasswordReset = z.output<typeof resetPasswordSchema>;
export type AuthTokens = z.output<typeof authTokensSchema>;
