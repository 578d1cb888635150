import romanian from '@tesseract.js-data/ron';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { type Picture, toSharp } from '../picture';
import { loadOnce } from './loadOnce';

const worker = loadOnce(async () => {
  const started = await createWorker(romanian.code, OEM.LSTM_ONLY, {
    langPath: romanian.langPath,
    // Otherwise it copies the language data into the working directory.
    cacheMethod: 'none',
    // Otherwise a failed job, besides being rejected, ends the process.
    errorHandler: console.error,
  });
  await started.setParameters({ tessedit_pageseg_mode: PSM.AUTO, user_defined_dpi: '300' });
  return started;
});

export async function readBlock(block: Picture): Promise<string> {
  const png = await toSharp(block).png({ compressionLevel: 0 }).toBuffer();
  const { data } = await (await worker()).recognize(png);
  return data.text.replace(/\n\s*\n/g, '\n').trim();
}
