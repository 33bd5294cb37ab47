import language from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import core from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerScript from 'tesseract.js/dist/worker.min.js?url';
import type {Worker} from 'tesseract.js';

// A phone's full-size photo takes many times longer and reads no better.
const MAX_SIDE = 1600;
// Sauvola's method; one threshold for the whole photo loses print on colour.
const LOCAL_THRESHOLD = '2';

async function startWorker() {
  const {createWorker, OEM, PSM} = await import('tesseract.js');
  // When the language fails to load, only `errorHandler` hears of it.
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: workerScript,
      workerBlobURL: false,
      corePath: core,
      // The library appends a file name, which "#" turns into a fragment.
      langPath: `${language}#`,
      cacheMethod: 'none',
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    thresholding_method: LOCAL_THRESHOLD,
  });
  return worker;
}

async function shrunk(imageUri: string) {
  const image = new Image();
  image.src = imageUri;
  await image.decode();
  const scale = Math.min(1, MAX_SIDE / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}

export async function recognizeText(imageUri: string) {
  const picture = await shrunk(imageUri);
  const worker = await startWorker();
  try {
    const {data} = await worker.recognize(picture, {rotateAuto: true});
    return data.text;
  } finally {
    await worker.terminate();
  }
}
