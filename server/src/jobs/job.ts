import type { Context } from '../context';

/** A sweep over whatever is due. Running it early, twice, or on two servers is harmless. */
export interface Job {
  run(ctx: Context): Promise<void>;
  everySeconds: number;
}
