import { AppError } from '../errors/AppError';
import { MEGABYTE } from './files';
import { type ByteText, type FileType, fileTypeOf } from './fileType';
import { MAX_MEGABYTES, MAX_MEGAPIXELS, MAX_PAGES } from './limits';

/** The segments that start a baseline, an extended and a progressive JPEG's picture. */
const JPEG_FRAMES = ['\xc0', '\xc1', '\xc2'];

export function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_MEGABYTES * MEGABYTE) {
    throw new AppError('documents.tooLarge', { max: MAX_MEGABYTES });
  }
}

/** Refuses an upload by what its headers say. Reading it later checks what they do not. */
export function checkFile(bytes: ByteText): FileType {
  checkSize(bytes.length);
  const type = fileTypeOf(bytes);
  if (type === 'application/pdf') {
    if (statedPages(bytes) > MAX_PAGES) {
      throw new AppError('documents.tooManyPages', { max: MAX_PAGES });
    }
    return type;
  }
  const pixels = type === 'image/png' ? pngPixels(bytes) : jpegPixels(bytes);
  if (pixels > MAX_MEGAPIXELS * 1_000_000) {
    throw new AppError('documents.tooManyPixels', { max: MAX_MEGAPIXELS });
  }
  return type;
}

/** An edited PDF's last page tree is the one that counts. A compressed tree states nothing. */
function statedPages(pdf: ByteText): number {
  const roots = (pdf.match(/<<[^<>]*>>/g) ?? []).filter(
    entries => /\/Type\s*\/Pages\b/.test(entries) && !entries.includes('/Parent'),
  );
  return Number(/\/Count\s+(\d+)\s*[/>]/.exec(roots.pop() ?? '')?.[1] ?? 0);
}

function pngPixels(png: ByteText): number {
  return numberAt(png, 16, 4) * numberAt(png, 20, 4);
}

function jpegPixels(jpeg: ByteText): number {
  for (let at = 2; jpeg[at] === '\xff'; at += 2 + numberAt(jpeg, at + 2, 2)) {
    if (JPEG_FRAMES.includes(jpeg[at + 1])) {
      return numberAt(jpeg, at + 5, 2) * numberAt(jpeg, at + 7, 2);
    }
  }
  return 0;
}

function numberAt(bytes: ByteText, start: number, length: number): number {
  return Array.from(bytes.slice(start, start + length)).reduce(
    (number, byte) => number * 256 + byte.charCodeAt(0),
    0,
  );
}
