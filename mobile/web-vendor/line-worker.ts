// Reads one line of print at a time. Threads barely speed that up, so several of these run instead.
import { RecognitionService } from 'paddleocr';
import { blankStrip, imageOf, LINE_HEIGHT, loadModel, onnx, type LineWorkerFiles } from './models';
import { answerInTurn } from './worker-calls';

const MIN_CONFIDENCE = 0.5;

async function readLine(recogniser: RecognitionService, strip: ImageData): Promise<string> {
  const whole = { x: 0, y: 0, width: strip.width, height: strip.height };
  const [line] = await recogniser.run(imageOf(strip), [whole]);
  // The model also knows Chinese, and now and then answers with full-width digits.
  return line && line.confidence >= MIN_CONFIDENCE ? line.text.normalize('NFKC').trim() : '';
}

async function loadRecogniser({ runtime, recogniser: model, alphabet }: LineWorkerFiles) {
  const recogniser = new RecognitionService(onnx, await loadModel(runtime, model, 1), {
    charactersDictionary: [...(await alphabet.text()).trimEnd().split('\n'), ' '],
    channelOrder: 'bgr',
    imageHeight: LINE_HEIGHT,
    // The least width. By default a short line is padded, and takes as long as a long one.
    imageWidth: LINE_HEIGHT,
  });
  await readLine(recogniser, blankStrip());
  return recogniser;
}

answerInTurn(loadRecogniser, readLine);
