// What both recognition workers need to run a model.
import * as ort from 'onnxruntime-web/wasm';
import { Image, type OrtModule } from 'paddleocr';

/** In pixels, as the recogniser was trained. */
export const LINE_HEIGHT = 48;

/** Downloaded once, and handed to every line worker. */
export type LineWorkerFiles = Record<'runtime' | 'recogniser' | 'alphabet', Blob>;

/** The library's own type for it cannot match an overloaded function. */
export const onnx = ort as unknown as OrtModule;

export async function loadModel(runtime: Blob, model: Blob, threads: number) {
  ort.env.wasm.wasmPaths = new URL('.', location.href).href;
  ort.env.wasm.wasmBinary = await runtime.arrayBuffer();
  ort.env.wasm.numThreads = crossOriginIsolated ? threads : 1;
  return onnx.InferenceSession.create(await model.arrayBuffer());
}

export const imageOf = ({ width, height, data }: ImageData) =>
  new Image(width, height, 4, new Uint8Array(data.buffer));

/** The first run of a model is slow, so it is spent on this while the member aims. */
export const blankStrip = () => new ImageData(2 * LINE_HEIGHT, LINE_HEIGHT);
