// The browser's stand-in for ML Kit: PP-OCRv4 on onnxruntime, off the main thread.
import type { Point, RecognisedLine } from '@loyalty/domain/reader/types';
import { init, warpDet, type detResultType, type resultType } from 'esearch-ocr';
import * as ort from 'onnxruntime-web/wasm';
import { VENDOR_FILES, type RecognitionAnswer } from './protocol';

/** Every photo is scaled to this, up or down, and its lines are cut from it. */
const LONG_SIDE = 1280;
/** Finding the lines takes fewer pixels than reading them. */
const DETECTION_SCALE = 0.75;
const LINE_HEIGHT = 48;
const MAX_THREADS = 4;

async function download(name: string): Promise<Response> {
  const response = await fetch(new URL(name, location.href));
  if (!response.ok) throw new Error(`${name} answered ${response.status}`);
  return response;
}

async function loadEngine() {
  ort.env.wasm.wasmPaths = new URL('.', location.href).href;
  ort.env.wasm.numThreads = crossOriginIsolated
    ? Math.min(MAX_THREADS, navigator.hardwareConcurrency)
    : 1;
  const [detector, recogniser, alphabet] = await Promise.all([
    download(VENDOR_FILES.detector).then((file) => file.arrayBuffer()),
    download(VENDOR_FILES.recogniser).then((file) => file.arrayBuffer()),
    download(VENDOR_FILES.alphabet).then((file) => file.text()),
  ]);
  return init({
    ort,
    det: { input: detector, ratio: DETECTION_SCALE },
    rec: { input: recogniser, decodeDic: alphabet },
  });
}

function resize(image: ImageBitmap, scale: number): ImageData {
  const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser cannot draw in a worker.');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return context.getImageData(0, 0, width, height);
}

/** The library scales a line to the model's height without smoothing, which breaks thin print. */
async function smoothLine(line: detResultType[number]): Promise<detResultType[number]> {
  const scale = LINE_HEIGHT / Math.min(line.img.width, line.img.height);
  return { ...line, img: resize(await createImageBitmap(line.img), scale) };
}

function toLine({ text, box }: resultType[number], scale: number): RecognisedLine {
  const corners: Point[] = box.map(([x, y]) => ({ x: x / scale, y: y / scale }));
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const frame = { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
  // The library reads a tall box downwards. ML Kit says so by starting at the text's own top left.
  const runsDown = frame.height > 2 * frame.width;
  const cornerPoints = runsDown ? [...corners.slice(1), ...corners.slice(0, 1)] : corners;
  // The model also knows Chinese, and now and then answers with full-width digits.
  return { text: text.normalize('NFKC'), frame, cornerPoints };
}

const engine = loadEngine();

async function recognise(photo: Blob): Promise<RecognisedLine[]> {
  const { det, rec } = await engine;
  const image = await createImageBitmap(photo);
  const scale = LONG_SIDE / Math.max(image.width, image.height);
  const boxes = await det(resize(image, scale));
  const lines = await rec(await Promise.all(boxes.map(smoothLine)));
  return lines.filter(({ text }) => text).map((line) => toLine(line, scale));
}

/** The first run of each model is slow, so it is spent on a blank strip while the member aims. */
async function warmUp() {
  const { det, rec } = await engine;
  const strip = new ImageData(8 * LINE_HEIGHT, LINE_HEIGHT);
  await det(strip);
  await rec(warpDet(strip));
}

// A model runs one input at a time, and a retake can arrive before the last photo is done.
// An engine that fails to load is reported by the first photo.
let queue: Promise<unknown> = warmUp().catch(() => undefined);

addEventListener('message', ({ data, ports }: MessageEvent<Blob>) => {
  const answer = (message: RecognitionAnswer) => ports[0]?.postMessage(message);
  queue = queue
    .then(() => recognise(data))
    .then(
      (lines) => answer({ lines }),
      (error: unknown) => answer({ error: String(error) }),
    );
});
