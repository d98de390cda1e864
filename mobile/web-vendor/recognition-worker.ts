// The browser's stand-in for ML Kit: PP-OCRv4 on onnxruntime, off the main thread. This worker
// finds the lines of a photo, and shares them among line workers to be read.
import type { RecognisedLine } from '@loyalty/domain/reader/types';
import { VENDOR_FILES } from './files';
import { cutOut, findLines, frameOf, lengthOf, loadDetector } from './line-finding';
import type { LineWorkerFiles } from './models';
import { answerInTurn, startWorker } from './worker-calls';

const CORES = Math.min(4, navigator.hardwareConcurrency);

const urlOf = (file: keyof typeof VENDOR_FILES) => new URL(VENDOR_FILES[file], location.href);

async function download(file: keyof typeof VENDOR_FILES): Promise<Blob> {
  const response = await fetch(urlOf(file));
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  return response.blob();
}

async function loadEngine() {
  const [runtime, detector, recogniser, alphabet] = await Promise.all([
    download('runtime'),
    download('detector'),
    download('recogniser'),
    download('alphabet'),
  ]);
  const files = { runtime, recogniser, alphabet };
  const lineWorkers = Array.from({ length: CORES }, () =>
    startWorker<LineWorkerFiles, ImageData, string>(urlOf('lineWorker'), files),
  );
  return { lineWorkers, detector: await loadDetector(runtime, detector, CORES) };
}

type Engine = Awaited<ReturnType<typeof loadEngine>>;

async function recognise({ detector, lineWorkers }: Engine, file: Blob): Promise<RecognisedLine[]> {
  const photo = await createImageBitmap(file);
  const found = await findLines(detector, photo);
  // Each worker takes the longest that is left, so that they finish together.
  const unread = found.sort((a, b) => lengthOf(b) - lengthOf(a)).values();
  const lines: RecognisedLine[] = [];
  await Promise.all(
    lineWorkers.map(async ({ ask }) => {
      for (const corners of unread) {
        const text = await ask(cutOut(photo, corners));
        if (text) lines.push({ text, frame: frameOf(corners), cornerPoints: corners });
      }
    }),
  );
  photo.close();
  return lines;
}

answerInTurn(loadEngine, recognise);
