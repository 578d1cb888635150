import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

/** One byte of grey a pixel, row by row. */
export interface Picture extends Size {
  pixels: Uint8Array;
}

/** An A4 page at 250 dots an inch. */
export const READING_PIXELS = 6_000_000;
export const THUMBNAIL_SIDE = 200;

const PAPER_SAMPLE_STEP = 10;
const PAPER_SAMPLE_WINDOW = 9;

/** The factor that gives a rectangle so many pixels. */
export function scaleToArea({ width, height }: Size, area: number): number {
  return Math.sqrt(area / (width * height));
}

export function scaled({ width, height }: Size, scale: number): Size {
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

export function toSharp({ pixels, width, height }: Picture): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace('b-w');
}

export async function toPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function resize(picture: Picture, { width, height }: Size): Promise<Picture> {
  return toPicture(toSharp(picture).resize(width, height, { fit: 'fill', kernel: 'linear' }));
}

export function toThumbnail(image: Sharp, degrees: number): Promise<Buffer> {
  return image
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside' })
    .rotate(degrees)
    .jpeg({ quality: 60 })
    .toBuffer();
}

/** Whatever differs from the paper around it becomes ink, so light print on a dark band does too. */
export async function removeShadows(picture: Picture): Promise<Picture> {
  const samples = await resize(picture, scaled(picture, 1 / PAPER_SAMPLE_STEP));
  const window = Math.min(PAPER_SAMPLE_WINDOW, samples.width, samples.height);
  const paper = await resize(await toPicture(toSharp(samples).median(window)), picture);
  return { ...picture, pixels: likeness(picture.pixels, paper.pixels) };
}

/** White where two pictures agree, and darker the more they differ. */
function likeness(one: Uint8Array, other: Uint8Array): Uint8Array {
  const pixels = new Uint8Array(one.length);
  for (let i = 0; i < pixels.length; i++) {
    pixels[i] = (255 * (Math.min(one[i], other[i]) + 1)) / (Math.max(one[i], other[i]) + 1);
  }
  return pixels;
}
