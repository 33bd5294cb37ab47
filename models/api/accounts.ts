import {z} from 'zod';
import {
  accountSchema,
  emailSchema,
  handleSchema,
  passwordSchema,
  profileInputSchema,
} from '../account';
import {text} from '../text';
import {endpoint, nothing} from './contract';

const token = text(1000);
const typedPassword = z.string().min(1).max(200);

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  account: accountSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const getServerInfo = endpoint({
  method: 'GET',
  path: '/server',
  summary: 'Name the product and its operator',
  input: nothing,
  output: z.object({
    product: z.literal('dive-log-social'),
    operatorContact: z.string().nullable(),
  }),
});

export const signUp = endpoint({
  method: 'POST',
  path: '/auth/sign-up',
  summary: 'Create an account and a session',
  input: z.object({
    email: emailSchema,
    password: passwordSchema,
    /** From a link mailed to this address, which it confirms at once. */
    emailToken: token.optional(),
  }),
  output: sessionSchema,
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/sign-in',
  summary: 'Start a session',
  input: z.object({email: emailSchema, password: typedPassword}),
  output: sessionSchema,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Get a new access token; safe to repeat',
  input: z.object({refreshToken: token}),
  output: z.object({accessToken: z.string()}),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End the session of a refresh token',
  input: z.object({refreshToken: token}),
  output: nothing,
});

export const confirmEmail = endpoint({
  method: 'POST',
  path: '/auth/confirm-email',
  summary: 'Confirm the signed-in address with the token mailed to it',
  input: z.object({token}),
  output: accountSchema,
});

export const resendConfirmation = endpoint({
  method: 'POST',
  path: '/auth/resend-confirmation',
  summary: 'Mail the confirmation link again',
  input: nothing,
  output: nothing,
});

export const requestPasswordReset = endpoint({
  method: 'POST',
  path: '/auth/request-reset',
  summary: 'Mail a reset link; the reply is the same for unknown addresses',
  input: z.object({email: emailSchema}),
  output: nothing,
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset-password',
  summary: 'Set a new password, end every session and start a new one',
  input: z.object({token, password: passwordSchema}),
  output: sessionSchema,
});

export const getAccount = endpoint({
  method: 'GET',
  path: '/account',
  summary: 'Read the signed-in account',
  input: nothing,
  output: accountSchema,
});

export const checkHandle = endpoint({
  method: 'GET',
  path: '/handles/:handle',
  summary: 'Ask whether a handle is free',
  input: z.object({handle: handleSchema}),
  output: z.object({available: z.boolean()}),
});

export const saveProfile = endpoint({
  method: 'PUT',
  path: '/account/profile',
  summary: 'Create or change the handle and display name',
  input: profileInputSchema,
  output: accountSchema,
});

export const deleteAccount = endpoint({
  method: 'POST',
  path: '/account/delete',
  summary: 'Delete the account and everything in it, for good',
  input: z.object({password: typedPassword}),
  output: nothing,
});
