import type { Picture } from './picture';

/** A page of a PDF, or a photo. */
export interface Page {
  /** The text that the file itself holds. */
  ownText: string;
  /** Whether its words have to be recognised from its picture. */
  scanned: boolean;
  /** In grey, at a size fit for recognition. */
  draw: () => Promise<Picture>;
  /** A small JPEG in colour, turned clockwise by so many degrees. */
  thumbnail: (degrees: number) => Promise<Buffer>;
}
