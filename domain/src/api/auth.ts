import { z } from 'zod';
import { optionalText, text } from './fields';
import { birthdaySchema, memberName, memberSchema } from './member';
import { route } from './route';

export const email = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, { message: 'That address is too long.', abort: true })
  .check(z.email('Enter an e-mail address, such as name@example.com.'));

const password = z.string('Enter your password.').max(200, 'Use at most 200 characters.');
export const currentPassword = password.min(1, 'Enter your password.');
export const newPassword = password.min(8, 'Use at least 8 characters.');

export const MAX_CODE_LENGTH = 64;

export const profileSchema = z.object({
  name: memberName,
  birthday: birthdaySchema,
  /** An unknown code is ignored: it never blocks a sign-up. */
  referralCode: optionalText(MAX_CODE_LENGTH).optional(),
});
export type Profile = z.infer<typeof profileSchema>;

export const signUpSchema = profileSchema.extend({ email, password: newPassword });
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ email, password: currentPassword });
export type SignIn = z.infer<typeof signInSchema>;

export const passwordResetSchema = z.object({
  email,
  code: text(MAX_CODE_LENGTH, 'Enter the code from the manager.'),
  password: newPassword,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

const fromApple = text(4096, 'Sign in with Apple again.');

export const appleSignInSchema = z.object({
  identityToken: fromApple,
  authorizationCode: fromApple,
  /** Apple was given its SHA-256, in hex. */
  nonce: fromApple,
  /** Needed only to join. */
  profile: profileSchema.optional(),
});
export type AppleSignIn = z.infer<typeof appleSignInSchema>;

export const PROFILE_NEEDED = 'profile_needed';
export const APPLE_REFUSED = 'apple_refused';

export const sessionSchema = z.object({ accessToken: z.string(), member: memberSchema });
export type Session = z.infer<typeof sessionSchema>;

export const authRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Create a member and sign in',
    body: signUpSchema,
    response: sessionSchema,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in by e-mail',
    body: signInSchema,
    response: sessionSchema,
  }),
  methods: route({
    method: 'GET',
    path: '/auth/methods',
    access: 'public',
    summary: 'Whether this venue has set up Sign in with Apple',
    response: z.object({ apple: z.boolean() }),
  }),
  signInWithApple: route({
    method: 'POST',
    path: '/auth/apple',
    access: 'public',
    summary: `Sign in with Apple; a newcomer without a profile gets 409 ${PROFILE_NEEDED}`,
    body: appleSignInSchema,
    response: sessionSchema,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/auth/reset-password',
    access: 'public',
    summary: "Choose a new password with a manager's one-time code, and sign in",
    body: passwordResetSchema,
    response: sessionSchema,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/logout',
    access: 'member',
    summary: 'End this sign-in',
  }),
};
