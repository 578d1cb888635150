import romanian from '@tesseract.js-data/ron';
import { createWorker, OEM, type Page, PSM } from 'tesseract.js';
import { type Picture, toSharp } from '../picture';
import type { Box } from './boxes';
import { loadOnce } from '../loadOnce';

export interface Word extends Box {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

export interface Prose {
  text: string;
  words: Word[];
}

const worker = loadOnce(async () => {
  const started = await createWorker(romanian.code, OEM.LSTM_ONLY, {
    langPath: romanian.langPath,
    // Otherwise it copies the language data into the working directory.
    cacheMethod: 'none',
    // Otherwise a failed job, besides being rejected, ends the process.
    errorHandler: console.error,
  });
  await started.setParameters({
    user_defined_dpi: '300',
    // Removing shadows has already made all print dark on light.
    tessedit_do_invert: '0',
    debug_file: '/dev/null',
  });
  return started;
});

export async function readBlock(picture: Picture): Promise<Prose> {
  const page = await recognise(picture, PSM.AUTO);
  return { text: page.text.replace(/\n\s*\n/g, '\n').trim(), words: wordsOn(page) };
}

export async function readSingleLine(picture: Picture): Promise<Word[]> {
  return wordsOn(await recognise(picture, PSM.SINGLE_LINE));
}

export function textOf(words: Word[]): string {
  return words.map(word => word.text).join(' ');
}

async function recognise(picture: Picture, layout: PSM): Promise<Page> {
  const png = await toSharp(picture).png({ compressionLevel: 0 }).toBuffer();
  const engine = await worker();
  await engine.setParameters({ tessedit_pageseg_mode: layout });
  return (await engine.recognize(png, {}, { blocks: true })).data;
}

function wordsOn({ blocks }: Page): Word[] {
  return (blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .flatMap(line => line.words)
    .map(({ text, confidence, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      confidence: confidence / 100,
      x: (x0 + x1) / 2,
      y: (y0 + y1) / 2,
      width: x1 - x0,
      height: y1 - y0,
      angle: 0,
    }));
}
