import type { RecognisedLine } from '@loyalty/domain/reader/types';
import { vendorUrl } from '@/constants/vendor';
import type { RecognitionAnswer } from '@/web-vendor/protocol';

let engine: { worker: Worker; crashed: Promise<RecognitionAnswer> } | undefined;

function startEngine() {
  const worker = new Worker(vendorUrl('worker'), { type: 'module' });
  const crashed = new Promise<RecognitionAnswer>((resolve) => {
    worker.onerror = () => resolve({ error: 'The recognition worker stopped.' });
  });
  return { worker, crashed };
}

/** Starts the download of the models, which is left until the scan screen opens. */
export function warmUpRecognition(): void {
  engine ??= startEngine();
}

export async function recogniseLines(uri: string): Promise<RecognisedLine[]> {
  const { worker, crashed } = (engine ??= startEngine());
  const photo = await (await fetch(uri)).blob();
  const { port1, port2 } = new MessageChannel();
  const answered = new Promise<RecognitionAnswer>((resolve) => {
    port1.onmessage = ({ data }) => resolve(data);
  });
  worker.postMessage(photo, [port2]);

  const answer = await Promise.race([answered, crashed]);
  port1.close();
  if ('lines' in answer) return answer.lines;

  // A download that failed offline is tried afresh by the next scan.
  worker.terminate();
  engine = undefined;
  throw new Error(answer.error);
}
