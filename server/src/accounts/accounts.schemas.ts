import { z } from 'zod';
import { createTextSchema } from '../common/schemas.js';

const MAX_PASSWORD_LENGTH = 128;
const HANDLE_LENGTH_MESSAGE = 'Use 3 to 20 characters';

export function normalizeHandle(handle: string): string {
  return handle.trim().toLowerCase();
}

export const signUpSchema = z
  .object({
    handle: z
      .string()
      .trim()
      .min(3, HANDLE_LENGTH_MESSAGE)
      .max(20, HANDLE_LENGTH_MESSAGE)
      .regex(/^[\w.-]*$/, 'Use only letters, digits, dots, dashes and underscores'),
    password: z
      .string()
      .min(8, 'Use at least 8 characters')
      .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`),
  })
  .meta({ id: 'SignUp' });

/** Looser than sign-up, so that any wrong handle or password gets the same response. */
export const signInSchema = z
  .object({ handle: createTextSchema(200), password: z.string().max(1000) })
  .meta({ id: 'Credentials' });
export type Credentials = z.infer<typeof signInSchema>;

export const passwordChangeSchema = z
  .object({ currentPassword: signInSchema.shape.password, newPassword: signUpSchema.shape.password })
  .meta({ id: 'PasswordChange' });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const accountIdSchema = z.uuid();
export const accountStatusSchema = z.object({ isDeleted: z.boolean() });
export type AccountStatus = z.infer<typeof accountStatusSchema>;

export const accountSchema = z.object({ id: z.uuid(), handle: z.string() }).meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const installationTokenSchema = z.object({ token: z.string() });
export type InstallationToken = z.infer<typeof installationTokenSchema>;

export const authSessionSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: 'AuthSession' });
export type AuthSession = z.infer<typeof authSessionSchema>;
