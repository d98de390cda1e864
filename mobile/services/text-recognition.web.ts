import type { RecognisedLine } from '@loyalty/domain/reader/types';
import { vendorUrl } from '@/constants/vendor';
import { startWorker } from '@/web-vendor/worker-calls';

const startEngine = () => startWorker<null, Blob, RecognisedLine[]>(vendorUrl('worker'), null);

let engine: ReturnType<typeof startEngine> | undefined;

/** Starts the download of the models, which is left until the scan screen opens. */
export function warmUpRecognition(): void {
  engine ??= startEngine();
}

export async function recogniseLines(uri: string): Promise<RecognisedLine[]> {
  const { ask, stop } = (engine ??= startEngine());
  const photo = await (await fetch(uri)).blob();
  try {
    return await ask(photo);
  } catch (error) {
    // A download that failed offline is tried afresh by the next scan.
    stop();
    engine = undefined;
    throw error;
  }
}
