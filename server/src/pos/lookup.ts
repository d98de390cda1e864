import { checkSchema, type Check } from '@loyalty/domain/api/check';
import { z } from 'zod';
import { isoInstant } from '../venue-time';

const TIMEOUT_MS = 2000;
const answerSchema = z.object({ checks: z.array(z.unknown()).max(1000) });

/** Its message is safe to log, unlike one that may repeat an address with a key in it. */
export class BadAnswer extends Error {}

/** Asks the register for its checks with a number. Throws if it hangs, errs or answers nonsense. */
export async function askRegister(
  lookupUrl: string,
  number: string,
  since: number,
): Promise<Check[]> {
  const url = new URL(lookupUrl);
  url.searchParams.set('number', number);
  url.searchParams.set('since', isoInstant(since));

  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) {
    await response.body?.cancel();
    throw new BadAnswer(`It answered ${response.status}`);
  }
  const { checks } = answerSchema.parse(await response.json());
  // One odd record from last week must not block today's check with its number.
  const valid = checks.flatMap((check) => checkSchema.safeParse(check).data ?? []);
  if (valid.length === 0 && checks.length > 0) throw new BadAnswer('It sent no valid check');
  return valid;
}
