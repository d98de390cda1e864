import { z } from 'zod';
import { optionalText } from './fields';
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

export const signUpSchema = z.object({
  name: memberName,
  email,
  password: newPassword,
  birthday: birthdaySchema,
  /** An unknown code is ignored: it never blocks a sign-up. */
  referralCode: optionalText(64).optional(),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ email, password: currentPassword });
export type SignIn = z.infer<typeof signInSchema>;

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
  signOut: route({
    method: 'POST',
    path: '/auth/logout',
    access: 'member',
    summary: 'End this sign-in',
  }),
};
