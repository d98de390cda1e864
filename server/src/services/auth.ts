import type { Session, SignIn, SignUp } from '@loyalty/domain/api/auth';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { addMember, getMember } from './member';
import { countAttempt, limitFailures, type Limit } from './rate-limit';
import { startSession } from './session';

interface FromAddress {
  address: string;
}

export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

/** Takes as long without a hash as with one, so timing does not tell who has an account. */
export async function isRightPassword(passwordHash: string | null | undefined, password: string) {
  return passwordHash
    ? verify(passwordHash, password.normalize())
    : hashPassword(password).then(() => false);
}

export async function sessionFor(ctx: Context, memberId: string): Promise<Session> {
  const member = await getMember(ctx, { memberId });
  return { accessToken: await startSession(ctx, member), member };
}

export async function signUp(
  ctx: Context,
  { address, password, ...profile }: SignUp & FromAddress,
) {
  // Generous, since a full room shares the venue's Wi-Fi address.
  await countAttempt(ctx, [{ key: ['sign-up', address], max: 1000, minutes: 60 }]);
  const passwordHash = await hashPassword(password);
  const memberId = await ctx.db.write((tx) => addMember(ctx, tx, { ...profile, passwordHash }));
  return sessionFor(ctx, memberId);
}

/** The tight limit is per address too, so one stranger cannot lock a member out. */
export const guessLimits = (email: string, address: string): Limit[] => [
  { key: ['guess', email, address], max: 10, minutes: 15 },
  { key: ['guess', email], max: 60, minutes: 60 },
  { key: ['guess-from', address], max: 300, minutes: 15 },
];

export async function signIn(ctx: Context, { email, password, address }: SignIn & FromAddress) {
  const memberId = await limitFailures(ctx, guessLimits(email, address), async () => {
    const member = await ctx.db.read
      .selectFrom('members')
      .select(['id', 'passwordHash'])
      .where('email', '=', email)
      .executeTakeFirst();
    if ((await isRightPassword(member?.passwordHash, password)) && member) return member.id;
    throw new Refusal(401, 'wrong_credentials', 'That e-mail and password do not match.');
  });
  return sessionFor(ctx, memberId);
}
