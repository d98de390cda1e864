import type { RecognisedLine } from '@loyalty/domain/reader/types';

/** The files under vendor/, named once for the build, the worker and the app. */
export const VENDOR_FILES = {
  worker: 'recognition-worker.js',
  detector: 'text-detector.onnx',
  recogniser: 'text-recogniser.onnx',
  alphabet: 'alphabet.txt',
  codeScanner: 'zxing_reader.wasm',
} as const;

/** The answer comes back on the port that is sent with the photo. */
export type RecognitionAnswer = { lines: RecognisedLine[] } | { error: string };
