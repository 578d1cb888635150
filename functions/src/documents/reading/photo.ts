import sharp from 'sharp';
import { AppError } from '../../../../src/domain/errors/AppError';
import { MAX_MEGAPIXELS } from '../../../../src/domain/documents/limits';
import type { Page } from './Page';
import { READING_PIXELS, scaled, scaleToArea, toPicture, toThumbnail } from './picture';

export async function openPhoto(bytes: Buffer): Promise<Page> {
  // Some phones write JPEGs that decode with a warning. The pixel limit is checked below, by name.
  const photo = sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  }).flatten({ background: 'white' });
  const { autoOrient: size } = await photo.metadata().catch(refuseAsDamaged);
  if (size.width * size.height > MAX_MEGAPIXELS * 1_000_000) {
    throw new AppError('documents.tooManyPixels', { max: MAX_MEGAPIXELS });
  }
  const readingSize = scaled(size, Math.min(1, scaleToArea(size, READING_PIXELS)));
  return {
    ownText: '',
    scanned: true,
    draw: () => toPicture(photo.clone().resize(readingSize)).catch(refuseAsDamaged),
    thumbnail: degrees => toThumbnail(photo.clone(), degrees),
  };
}

function refuseAsDamaged(): never {
  throw new AppError('documents.damaged');
}
