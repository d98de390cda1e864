import { checkBatchSchema, type Check } from '@loyalty/domain/api/check';
import { isoInstant } from '../venue-time';

const TIMEOUT_MS = 2000;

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
    throw new Error(`The register answered ${response.status}`);
  }
  return checkBatchSchema.parse(await response.json()).checks;
}
