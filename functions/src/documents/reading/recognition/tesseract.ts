import romanian from '@tesseract.js-data/ron';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { loadOnce } from './loadOnce';

const worker = loadOnce(async () => {
  const started = await createWorker(romanian.code, OEM.LSTM_ONLY, {
    langPath: romanian.langPath,
    // Otherwise it copies the language data into the working directory.
    cacheMethod: 'none',
    // Otherwise a failed job, besides being rejected, ends the process.
    errorHandler: console.error,
  });
  await started.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    user_defined_dpi: '300',
    // Removing shadows has already made all print dark on light.
    tessedit_do_invert: '0',
    debug_file: '/dev/null',
  });
  return started;
});

export async function readBlock(png: Buffer): Promise<string> {
  const { data } = await (await worker()).recognize(png);
  return data.text.replace(/\n\s*\n/g, '\n').trim();
}
